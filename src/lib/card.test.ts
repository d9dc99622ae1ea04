import { createCardSchema, formatCardExpiry, formatCardNumber } from './card';

describe('formatCardNumber', () => {
  it.each([
    ['4242', '4242'],
    ['42424', '4242 4'],
    ['4242-4242-4242-4242', '4242 4242 4242 4242'],
  ])('formats "%s" as "%s"', (text, expectedText) => {
    expect(formatCardNumber(text)).toBe(expectedText);
  });
});

describe('formatCardExpiry', () => {
  it.each([
    ['1', '1'],
    ['8', '08'],
    ['0829', '08 / 29'],
    ['1/29', '01 / 29'],
    ['08/2029', '08 / 29'],
    ['08 / ', '08'],
  ])('formats "%s" as "%s"', (text, expectedText) => {
    expect(formatCardExpiry(text)).toBe(expectedText);
  });
});

describe('createCardSchema', () => {
  // 31 January, 23:00 in Cayenne.
  const schema = createCardSchema(new Date('2027-02-01T02:00:00Z'));
  const card = { number: '4242 4242 4242 4242', expiry: '08 / 29', securityCode: '123' };

  it('returns the details that a tokenizer takes', () => {
    expect(schema.parse(card)).toEqual({
      number: '4242424242424242',
      expiryMonth: 8,
      expiryYear: 2029,
      securityCode: '123',
    });
  });

  it('accepts a card on the last day of its month', () => {
    expect(schema.safeParse({ ...card, expiry: '01 / 27' }).success).toBe(true);
  });

  it.each([
    [{ number: '4242 4242' }, 'Enter the full card number.'],
    [{ expiry: '13 / 29' }, 'Enter the month and the year.'],
    [{ expiry: '12 / 26' }, 'This card has expired.'],
    [{ securityCode: '12' }, 'Enter the 3 or 4 digits.'],
  ])('rejects %j', (overrides, expectedMessage) => {
    const { error } = schema.safeParse({ ...card, ...overrides });

    expect(error?.issues[0]?.message).toBe(expectedMessage);
  });
});
