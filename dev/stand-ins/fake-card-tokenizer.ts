import type { CardDetails, CardTokenizer } from '@/services/device/card-tokenizer';

/** The dev server's payment gateway decides the outcome from the token's last four digits. */
export class FakeCardTokenizer implements CardTokenizer {
  async createToken(card: CardDetails) {
    return `dev_${card.number.slice(-4)}`;
  }
}
