import type * as fr from '../fr';

export const orders: typeof fr.orders = {
  title: 'My orders',
  detailTitle: 'My order',
  active: 'Active',
  past: 'Past',
  sessionExpired: 'Your session has expired. Your pickup codes are still available.',
  paymentPending: 'Checking payment',
  partnerNote: '“{{note}}”',
  statuses: {
    held: 'To pay',
    requested: 'Awaiting answer',
    accepted: 'Accepted',
    partial: 'Partly accepted',
    declined: 'Declined',
    paid: 'Paid',
    handedOver: 'Handed over',
    collected: 'Collected',
    noShow: 'Not collected',
    cancelled: 'Cancelled',
    refunded: 'Refunded',
  },
  statusReasons: {
    customerCancelled: 'You cancelled this order',
    partnerCancelled: 'The seller cancelled this order',
    paymentExpired: 'The time to pay has run out',
    noAnswer: 'The farm did not answer within 48 hours',
    offerWithdrawn: 'This offer was withdrawn',
    partnerUnavailable: 'This seller is not available at the moment',
    supportRefund: 'Katouri refunded this order',
    disputeRefund: 'Refunded after your report',
  },
  outcomes: {
    cancelled: 'You were not charged.',
    refunded: '{{total}} refunded to your card. This can take a few days.',
    noShow: 'This order was not collected during its slot. It is not refunded.',
    completed: 'Order handed over. Enjoy!',
  },
  quote: {
    subtotal: 'Subtotal',
    handoverFee: 'Handover fee',
    serviceFee: 'Service fee',
    total: 'Total',
    refunded: 'Refunded to your card',
  },
  code: {
    label: 'Code',
    title: 'Your pickup code',
    spoken: 'Pickup code: {{digits}}',
    qrCode: 'QR code to show at pickup',
    availableOffline: 'Available offline',
  },
  window: {
    upcoming: 'In {{duration}}',
    open: 'Open now, {{duration}} left',
    ended: 'The slot has ended',
  },
  cancellation: {
    hold: {
      action: 'Cancel the reservation',
      question: 'Cancel the reservation?',
    },
    order: {
      action: 'Cancel the order',
      question: 'Cancel the order?',
    },
    refund: '{{total}} will be refunded to your card and your pickup code will stop working.',
    noCharge: 'You will not be charged.',
    confirm: 'Yes, cancel',
    keep: 'No, keep it',
  },
  empty: {
    title: 'No orders yet',
    surplus: {
      message: 'Reserve a surplus basket and its pickup code will be waiting here.',
      action: 'See the baskets',
    },
    farm: {
      message: 'Send a request to a farm and follow it here.',
      action: 'See the farms',
    },
  },
};
