import type * as fr from '../fr';

export const fields: typeof fr.fields = {
  confirm: 'Confirm',
  chooseDate: 'Choose a date',
  startTime: 'From',
  endTime: 'To',
  startTimeTitle: 'Start time',
  endTimeTitle: 'End time',
  errors: { price: 'Enter an amount, such as 6.50.', zeroPrice: 'The amount must be above 0 €.' },
};
