import { FlashList } from '@shopify/flash-list';
import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import * as offerCard from '@/components/home/offer-card';
import { FakeLocation } from '@/dev/stand-ins/fake-location';
import { createBasket } from '@/dev/test-utilities/fixtures/baskets';
import { createPage, createUser } from '@/dev/test-utilities/fixtures/common';
import { createFarmSummary } from '@/dev/test-utilities/fixtures/farms';
import { mockApi } from '@/dev/test-utilities/mock-api';
import { renderScreen } from '@/dev/test-utilities/render-screen';
import type { Area } from '@/services/api/generated';
import { queryClient } from '@/services/api/query-client';

import { HomeScreen } from './home-screen';

jest.useFakeTimers();

const names = Array.from({ length: 500 }, (_, index) => `Offer ${index}`);
const baskets = names.map((title) => createBasket({ id: title, title }));
const farms = names.map((name) => createFarmSummary({ id: name, name }));

const renderCard = jest.spyOn(offerCard, 'OfferCard');
const getPosition = jest.spyOn(FakeLocation.prototype, 'getPosition');
const listRenderedTitles = () => renderCard.mock.calls.map(([{ title }]) => title);

async function openHome(lastArea: Area) {
  mockApi('GET /baskets', createPage(baskets));
  mockApi('GET /farms', createPage(farms));
  await renderScreen(HomeScreen, { user: createUser({ lastArea }) });
  await screen.findByText('Offer 0');
  // In Jest, the cards below the viewport mount only on the first scroll event.
  await scrollList([1]);
  await act(() => jest.advanceTimersByTimeAsync(1000));
  jest.clearAllMocks();
}

async function scrollList(offsets: number[]) {
  for (const y of offsets) {
    await fireEventAsync.scroll(screen.UNSAFE_getByType(FlashList).findByType(ScrollView), {
      nativeEvent: {
        contentOffset: { x: 0, y },
        contentSize: { width: 390, height: 50_000 },
        layoutMeasurement: { width: 390, height: 844 },
      },
    });
  }
}

describe.each(['surplus', 'farm'] as const)('500 offers in the %s area', (area) => {
  it('renders each card once as it scrolls into view', async () => {
    await openHome(area);

    await scrollList([500, 1000, 1500, 2000]);

    expect(listRenderedTitles()).toContain('Offer 25');
    expect(listRenderedTitles()).toEqual([...new Set(listRenderedTitles())]);
  });

  it('reads no position while scrolling', async () => {
    await openHome(area);

    await scrollList([550, 1050]);

    expect(getPosition).not.toHaveBeenCalled();
  });

  it('renders no card while time passes', async () => {
    await openHome(area);

    await act(() => jest.advanceTimersByTimeAsync(60_000));

    expect(listRenderedTitles()).toEqual([]);
  });
});

it('renders only the card whose stock changed after a refetch', async () => {
  await openHome('surplus');
  const refetchedBaskets = names.map((title, index) =>
    createBasket({ id: title, title, remaining: index === 3 ? 1 : 2 }),
  );
  mockApi('GET /baskets', createPage(refetchedBaskets));

  await act(() => queryClient.invalidateQueries());
  await screen.findByText('Only 1 left');

  expect(listRenderedTitles()).toEqual(['Offer 3']);
});
