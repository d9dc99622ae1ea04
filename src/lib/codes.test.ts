import { formatPickupCode } from './codes';

describe('formatPickupCode', () => {
  it('keeps leading zeros', () => {
    expect(formatPickupCode('004213')).toBe('004 213');
  });
});
