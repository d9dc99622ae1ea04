import { fireEvent, screen } from '@testing-library/react-native';

import { createPage } from '@/dev/test-utilities/fixtures/common';
import { createDispute } from '@/dev/test-utilities/fixtures/feedback';
import { createShopUser } from '@/dev/test-utilities/fixtures/shop';
import { mockApi } from '@/dev/test-utilities/mock-api';
import { renderScreen } from '@/dev/test-utilities/render-screen';
import type { Dispute } from '@/services/api/generated';

import { ReceivedDisputesScreen } from './received-disputes-screen';

function renderDisputes(disputes: Dispute[]) {
  mockApi('GET /pro/disputes', createPage(disputes));
  return renderScreen(ReceivedDisputesScreen, { user: createShopUser() });
}

it('opens a dispute that awaits a reply', async () => {
  const { onNavigate } = await renderDisputes([createDispute({ canReply: true })]);

  fireEvent.press(await screen.findByRole('button', { name: /To answer/ }));

  expect(onNavigate).toHaveBeenCalledWith('Dispute', { orderId: 'order-1' });
});

it('says that no problem is reported', async () => {
  await renderDisputes([]);

  expect(await screen.findByText('No problems reported')).toBeOnTheScreen();
});
