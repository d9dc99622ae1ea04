import type * as fr from '../fr';

export const pickups: typeof fr.pickups = {
  title: 'Pickups',
  codeLabel: 'Or type the code',
  validated: 'Pickup validated',
  handOver: 'Hand over {{item}}',
  alreadyPaid: 'Already paid · {{amount}}',
  invalidScan: 'This QR code is not a Katouri pickup code.',
  offline:
    'Validating a code needs a connection. Check your Wi-Fi or mobile data: the scanner resumes by itself.',
  footerLabels: { pending: 'Checking…', success: 'Next customer', error: 'Try another code' },
  camera: {
    instruction: 'Aim at the customer’s QR code',
    requestable: 'Scan your customers’ QR codes with the camera.',
    allow: 'Turn on the camera',
    blocked: 'Katouri has no access to the camera. Allow it in Settings, or type the code.',
  },
  rejections: {
    code_not_found:
      'Check the six digits with the customer, and that the order was placed with you.',
    already_collected: 'This code has been validated before. Do not hand the order over twice.',
    order_refunded: 'This order was cancelled and paid back. There is nothing to hand over.',
    pickup_time_over: 'The slot ended more than 30 minutes ago. This code is no longer valid.',
  },
};
