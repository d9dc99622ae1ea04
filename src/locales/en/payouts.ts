import type * as fr from '../fr';

export const payouts: typeof fr.payouts = {
  title: 'Payouts',
  menuHint: 'History and statements',
  history: 'History',
  schedule:
    'Orders handed over from Monday to Sunday are paid out from the following Wednesday. The customer pays the service fee.',
  orderCount_one: '{{count}} order',
  orderCount_other: '{{count}} orders',
  summary: {
    next: 'Next payout, {{day}}',
    paused: 'Payout paused',
    week: 'Sales this week',
    weekAmount: 'This week: {{amount}}',
    unavailable: 'Next payout unavailable',
  },
  notices: {
    paused: 'Your payouts are paused during the suspension. You are still owed your sales.',
    disputed: '{{amount}} is on hold while we look into a reported problem.',
    debt: '{{amount}} of refunds will be deducted from your next sales.',
  },
  empty: {
    title: 'No payouts yet',
    message: 'Validate each order when you hand it over, and it counts towards your first payout.',
  },
  statuses: { pending: 'Pending', sent: 'Sent', failed: 'Failed' },
  detail: {
    title: 'Payout',
    reference: 'Reference {{reference}}',
    refunds: 'Refunds deducted',
    total: 'Amount',
    shareStatement: 'Share the CSV statement',
  },
  transfer: {
    account: 'Account {{maskedIban}}',
    checkBankAccount: 'Check my IBAN',
    pending: { title: 'Transfer being prepared', message: 'We will tell you when it is sent.' },
    sent: { title: 'Transfer sent on {{date}}', message: 'Allow 1 to 2 working days.' },
    failed: {
      title: 'Transfer failed on {{date}}',
      message: 'You are still owed this amount. We will send it again.',
    },
  },
  items: {
    title: 'Orders',
    refundedSale: '{{sale}} less a refund of {{refund}}',
    deduction: 'Refund of an order already paid out',
  },
};
