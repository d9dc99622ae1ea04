import { screen } from '@testing-library/react-native';

import { createShopProfile } from '@/dev/test-utilities/fixtures/baskets';
import { createPhoto } from '@/dev/test-utilities/fixtures/common';
import { createOccurrence } from '@/dev/test-utilities/fixtures/schedules';
import { mockApi } from '@/dev/test-utilities/mock-api';
import { renderScreen } from '@/dev/test-utilities/render-screen';
import type { PartnerProfile } from '@/services/api/generated';

import { PartnerScreen } from './partner-screen';

async function renderPartner(overrides: Partial<PartnerProfile>) {
  const profile = { ...createShopProfile(), ...overrides };
  mockApi(`GET /partners/${profile.id}`, profile);
  await renderScreen(PartnerScreen, { params: { partnerId: profile.id } });
  await screen.findByRole('heading', { name: profile.name });
}

function renderShopWithNextBasket(day: string) {
  const { publishesAt, slot } = createOccurrence({ day });
  const nextBasket = {
    title: 'Panier du soir',
    photo: createPhoto(),
    priceCents: 600,
    publishesAt,
    slot,
  };
  return renderPartner({ nextBasket });
}

it('says when a closed partner reopens', async () => {
  await renderPartner({ closure: { firstDay: '2027-01-11', lastDay: '2027-01-17' } });

  expect(screen.getByText('Reopens Monday 18 January')).toBeOnTheScreen();
});

it('hides a closure that has ended since the page was cached', async () => {
  await renderPartner({ closure: { firstDay: '2027-01-04', lastDay: '2027-01-11' } });

  expect(screen.queryByText(/^Reopens/)).toBeNull();
});

it('says when the next basket is due', async () => {
  await renderShopWithNextBasket('2027-01-13');

  expect(screen.getByText('Next basket: tomorrow at 16:00')).toBeOnTheScreen();
});

it('hides a next basket whose slot has begun since the page was cached', async () => {
  await renderShopWithNextBasket('2027-01-11');

  expect(screen.queryByText(/^Next basket/)).toBeNull();
});
