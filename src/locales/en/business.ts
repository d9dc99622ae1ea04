import type * as fr from '../fr';

export const business: typeof fr.business = {
  becomePartner: 'Become a partner',
  progress: 'Step {{number}} of {{total}}: {{label}}',
  types: {
    shop: {
      title: 'Shop',
      subtitle: 'I sell unsold goods as baskets',
    },
    farm: {
      title: 'Farm',
      subtitle: 'I sell my harvests to order',
    },
  },
  introduction: {
    title: 'Sell on Katouri',
    summary: 'Sell your surplus or your harvests',
    surplus: {
      title: 'Your surplus finds a home',
      subtitle: 'Paid in the app, collected in store',
    },
    harvests: {
      title: 'Your harvests sell in advance',
      subtitle: 'At the farm, at a relay point or delivered',
    },
    payouts: {
      title: 'A payout every week',
      subtitle: 'No subscription, no commission on your prices',
    },
    requirements: 'Have your SIRET, a photo of your business and your bank details at hand.',
    start: 'Start my application',
    resume: 'Resume my application',
  },
  application: {
    steps: {
      business: {
        label: 'Business',
        title: 'Your business',
      },
      location: {
        label: 'Location',
        title: 'Where to find you',
      },
      bank: {
        label: 'Bank',
        title: 'Your payouts',
      },
    },
    continue: 'Continue',
    submit: 'Send my application',
    draftNote: 'Your draft stays on this phone, without the bank details.',
  },
  fields: {
    type: 'Business type',
    name: 'Business name',
    nameHint: 'The one that customers see.',
    legalName: 'Legal name',
    legalNameHint: 'For a sole trader, your full name.',
    siret: 'SIRET',
    siretHint: '14 digits. It shows on your page and on receipts.',
    alertEmail: 'Email for order alerts',
    alertEmailHint: 'Customers do not see it.',
    address: 'Address',
    addressHint: 'Number and street, or road and kilometre marker.',
    pin: 'Location pin',
    photoHint: 'Your shop front, your stall or your fields.',
    description: 'Description (optional)',
    descriptionPlaceholder: 'Your specialities, your story…',
    holderName: 'Account holder',
    holderNameHint: 'As it appears on your bank statement.',
    iban: 'IBAN',
    ibanHint: 'A French account, or one in the SEPA area.',
  },
  errors: {
    type: 'Choose shop or farm.',
    siret: 'This SIRET is not valid. Check its 14 digits.',
    pin: 'Place the pin on the map.',
    iban: 'This IBAN is not valid. Check each character.',
  },
  status: {
    title: 'Partner account',
    pending: {
      label: 'Pending',
      title: 'Application sent',
      message: 'Our team is checking your details. We will let you know as soon as that is done.',
    },
    rejected: {
      label: 'Rejected',
      title: 'Changes needed',
      message: 'We cannot approve your application as it is. Correct it, then send it again.',
    },
    approved: {
      label: 'Active',
      title: 'You are a partner',
      message: 'Your offers, orders and payouts are in the Pro tab.',
    },
    suspended: {
      label: 'Suspended',
      title: 'Account suspended',
      message:
        'Your offers are hidden and your payouts are paused. You can still hand over paid orders.',
    },
    stages: {
      sent: 'Sent',
      review: 'Review',
      decision: 'Decision',
    },
    reason: 'Reason',
    submittedOn: 'Applied on {{date}}',
    correct: 'Correct my application',
    openPro: 'Open the Pro area',
  },
  profile: {
    title: 'Business profile',
    summary: 'Name, photo, address and email',
    location: 'Where to find you',
    existingOrders: 'Orders already placed keep the old address. Send those customers a message.',
    legalIdentity: 'Legal identity',
    legalIdentityNote: 'Our team has checked it, so it can no longer be changed.',
    saved: 'Business profile saved',
  },
  bank: {
    title: 'Bank details',
    summary: 'The account that receives your sales',
    current: 'Current account',
    change: 'Change account',
    encryption:
      'Your IBAN is encrypted and only used to pay you. Only its last 4 characters stay visible.',
    save: 'Save this account',
    confirmation: 'Your next payouts will go to this new account.',
    saved: 'Bank details saved',
  },
};
