import type * as fr from '../fr';

export const help: typeof fr.help = {
  title: 'Help',
  heading: 'How can we help?',
  contact: 'Write to the Katouri team',
  noMailApp: 'No email app opened. Write to {{email}}.',
  topics: [
    {
      title: 'Surplus baskets',
      entries: [
        {
          question: 'What is in a basket?',
          answer:
            'A shop’s unsold food of the day, at least 30% cheaper. The contents vary, but the category and the possible allergens are shown before payment.',
        },
        {
          question: 'How do I collect my basket?',
          answer:
            'Go to the shop during the slot and show your pickup code, from the Orders tab. The code shows even without a connection.',
        },
        {
          question: 'Can I cancel?',
          answer:
            'Yes, from the order, until 2 hours before the slot starts. You are refunded in full, service fee included.',
        },
        {
          question: 'What if I cannot come?',
          answer:
            'Someone else can collect the basket with your code. A basket that is not collected is not refunded.',
        },
      ],
    },
    {
      title: 'Farm orders',
      entries: [
        {
          question: 'How do I order from a farm?',
          answer:
            'Pick your products and send the request. The farm answers in the conversation within 48 hours. You then choose the handover, and pay only for what it accepted.',
        },
        {
          question: 'Where do I get my order?',
          answer:
            'At the farm for free, at a relay point or by delivery, depending on what the farm offers. The fee of each option is shown before payment.',
        },
        {
          question: 'Why is delivery not offered?',
          answer:
            'Each farm chooses the municipalities it delivers to. The municipality of your profile is the one that counts: check it in the Account tab.',
        },
      ],
    },
    {
      title: 'Payment',
      entries: [
        {
          question: 'What is the service fee?',
          answer:
            '5% of the price of the goods, with a minimum of 0.50 € per order. It keeps Katouri running: all the rest goes to the shop or the farm.',
        },
        {
          question: 'My payment is being checked',
          answer:
            'The bank did not answer in time. The order updates by itself, and you are never charged twice.',
        },
        {
          question: 'Where is my receipt?',
          answer: 'Open the order, then tap “See the receipt”. It also shows any refund.',
        },
        {
          question: 'I have a problem with an order',
          answer:
            'Report it from the order, until 48 hours after the handover or the end of the slot. We look into it with the seller, and can refund you in full or in part.',
        },
      ],
    },
    {
      title: 'Account',
      entries: [
        {
          question: 'My code does not arrive',
          answer:
            'Check the number or the address, your signal and your spam folder. You can ask for another code after a minute, up to 5 a day. Only the latest one is valid.',
        },
        {
          question: 'I lost my phone',
          answer:
            'Sign in on another device, then change your password or your mobile number. All your other devices are then signed out. If your account has no email address, first get your number back from your carrier.',
        },
      ],
    },
  ],
};
