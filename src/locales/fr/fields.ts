export const fields = {
  confirm: 'Valider',
  chooseDate: 'Choisir une date',
  startTime: 'De',
  endTime: 'À',
  startTimeTitle: 'Heure de début',
  endTimeTitle: 'Heure de fin',
  errors: {
    price: 'Saisissez un montant, par exemple 6,50.',
    zeroPrice: 'Le montant doit être supérieur à 0 €.',
  },
};
