import { hasValidIbanChecksum, isValidSiret } from './business-identifiers';

it.each(['73282932000074', ' 732 829 320\u00a000074 '])('accepts the SIRET %p', (text) => {
  expect(isValidSiret(text)).toBe(true);
});

it.each(['', '73282932000079', '732829320', '00000000000000', '7328293200007A'])(
  'refuses the SIRET %p',
  (text) => {
    expect(isValidSiret(text)).toBe(false);
  },
);

it.each([
  'FR7630006000011234567890189',
  'fr14 2004 1010 0505 0001 3m02 606',
  'BE68-5390-0754-7034',
])('accepts the IBAN %p', (text) => {
  expect(hasValidIbanChecksum(text)).toBe(true);
});

it.each(['', 'FR76', 'FR7630006000011234567890188', '30006000011234567890189'])(
  'refuses the IBAN %p',
  (text) => {
    expect(hasValidIbanChecksum(text)).toBe(false);
  },
);
