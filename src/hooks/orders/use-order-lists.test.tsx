import { focusManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';

import { InlinePickupCode } from '@/components/orders/pickup-code';
import { setOnline } from '@/dev/test-utilities/app-state';
import { createPage, createUser } from '@/dev/test-utilities/fixtures/common';
import { createPaidOrder } from '@/dev/test-utilities/fixtures/orders';
import { mockApi } from '@/dev/test-utilities/mock-api';
import { renderScreen } from '@/dev/test-utilities/render-screen';

import { usePickupCodeSync } from './use-order-lists';

const firstOrder = createPaidOrder({ id: 'order-1', pickupCode: '111111' });
const secondOrder = createPaidOrder({ id: 'order-2', pickupCode: '222222' });

function SynchronizedCodes() {
  usePickupCodeSync();
  return [firstOrder, secondOrder].map(({ id }) => <InlinePickupCode key={id} orderId={id} />);
}

const setForeground = (isForeground: boolean) => act(() => focusManager.setFocused(isForeground));

it('saves the codes of every page of active orders', async () => {
  mockApi('GET /orders', ({ query }) =>
    query.cursor ? createPage([secondOrder]) : createPage([firstOrder], 'next'),
  );

  await renderScreen(SynchronizedCodes, { user: createUser() });

  expect(await screen.findAllByRole('img', { name: /^Pickup code/ })).toHaveLength(2);
});

it.each([
  ['on reconnect', setOnline],
  ['in the foreground', setForeground],
])('replaces the saved codes %s', async (_name, setCondition) => {
  mockApi('GET /orders', createPage([firstOrder]));
  await renderScreen(SynchronizedCodes, { user: createUser() });
  await screen.findByText('111 111');
  mockApi('GET /orders', createPage([secondOrder]));

  setCondition(false);
  setCondition(true);
  await screen.findByText('222 222');

  expect(screen.queryByText('111 111')).toBeNull();
});
