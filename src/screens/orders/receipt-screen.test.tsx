import { screen } from '@testing-library/react-native';

import { createUser } from '@/dev/test-utilities/fixtures/common';
import { mockApi } from '@/dev/test-utilities/mock-api';
import { renderScreen } from '@/dev/test-utilities/render-screen';
import type { Receipt } from '@/services/api/generated';

import { ReceiptScreen } from './receipt-screen';

async function renderReceipt(overrides: Partial<Receipt> = {}) {
  const receipt: Receipt = {
    number: '2027-000042',
    paidAt: '2027-01-13T00:30:00Z',
    customerName: 'Maëlys',
    seller: {
      name: 'Les Jardins de Cacao',
      legalName: 'Jardins de Cacao EARL',
      siret: '73282932000074',
      address: 'Bourg de Cacao',
      municipalityCode: '97310',
    },
    lines: [
      {
        name: 'Aubergine',
        quantityThousandths: 1250,
        unit: 'kg',
        unitPriceCents: 360,
        totalCents: 450,
      },
    ],
    handoverMode: 'relay',
    quote: { subtotalCents: 450, handoverFeeCents: 200, serviceFeeCents: 50, totalCents: 700 },
    refunds: [],
    legalLine: 'No VAT applies.',
    ...overrides,
  };
  mockApi('GET /orders/order-1/receipt', receipt);
  await renderScreen(ReceiptScreen, { params: { orderId: 'order-1' }, user: createUser() });
  await screen.findByText('Receipt no. 2027-000042');
}

it('shows every amount of a farm order', async () => {
  await renderReceipt();

  expect(screen.getByText('1.25 kg × 3.60 €')).toBeOnTheScreen();
  expect(screen.getByLabelText('Relay point, 2.00 €')).toBeOnTheScreen();
  expect(screen.getByLabelText('Total, 7.00 €')).toBeOnTheScreen();
});

it('counts baskets without a unit', async () => {
  await renderReceipt({
    lines: [{ name: 'Panier', quantityThousandths: 2000, unitPriceCents: 600, totalCents: 1200 }],
  });

  expect(screen.getByText('2 × 6.00 €')).toBeOnTheScreen();
});

it('dates the payment in Cayenne', async () => {
  await renderReceipt();

  expect(screen.getByText('Paid by card on 12 January 2027, 21:30')).toBeOnTheScreen();
});

it('shows a refund as a negative amount', async () => {
  await renderReceipt({
    refunds: [{ amountCents: 200, createdAt: '2027-01-14T15:00:00Z', isPending: false }],
  });

  expect(screen.getByLabelText('Refunded on 14 January, −2.00 €')).toBeOnTheScreen();
});
