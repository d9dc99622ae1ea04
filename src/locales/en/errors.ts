import type * as fr from '../fr';

const codes: typeof fr.errors.codes = {
  already_collected: 'Already collected',
  basket_locked: 'The price and the slot cannot change while orders are active.',
  basket_unavailable: 'This basket is no longer on sale.',
  body_too_large: 'This file or text is too large.',
  cancellation_closed: 'It is too late to cancel this order.',
  code_not_found: 'Code not found',
  email_taken: 'An account already exists with this email address.',
  forbidden: 'Your account does not allow this action.',
  internal_error: 'Something went wrong on our side. Try again in a moment.',
  invalid_credentials: 'Incorrect email address or password.',
  invalid_input: 'Some details are incorrect. Check them and try again.',
  invalid_transition: 'This is no longer possible, because the status has changed.',
  network_error: 'Could not connect. Check your network and try again.',
  not_found: 'This page does not exist or is no longer available.',
  order_expired: 'The time to pay for this order has run out.',
  order_refunded: 'Refunded',
  own_offer: 'You cannot order your own offers.',
  partner_suspended: 'This partner account is suspended.',
  payment_pending: 'Your payment is being checked. Please wait a moment.',
  payments_unavailable: 'Payment is unavailable at the moment.',
  pickup_time_over: 'Pickup time is over',
  rate_limited: 'Too many attempts. Try again in a few minutes.',
  sold_out: 'Just sold out',
  timeout: 'This is taking too long. Try again.',
  too_many_holds: 'You already have three unpaid reservations. Pay for one or cancel it.',
  too_many_products: 'You already have 200 products. Remove one to add another.',
  total_mismatch: 'The total has changed. Check it before you pay.',
  unauthorized: 'Your session has expired. Sign in again.',
  unsupported_media_type: 'Choose a JPEG, PNG or WebP photo.',
};

const fields: typeof fr.errors.fields = {
  before_start: 'The end must be after the start.',
  discount_too_small: 'The discount must be at least 30 %.',
  in_past: 'This time has already passed.',
  invalid: 'This value is not valid.',
  required: 'This field is required.',
  too_large: 'At most {{limit}}.',
  too_long: 'At most {{limit}} characters.',
  too_short: 'At least {{limit}} characters.',
  too_small: 'At least {{limit}}.',
};

export const errors = { codes, fields };
