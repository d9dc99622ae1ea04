import { fireEvent, screen } from '@testing-library/react-native';

import { createBusiness, createBusinessOwner } from '@/dev/test-utilities/fixtures/business';
import { createUser } from '@/dev/test-utilities/fixtures/common';
import { mockApi } from '@/dev/test-utilities/mock-api';
import { renderScreen } from '@/dev/test-utilities/render-screen';
import type { PartnerStatus } from '@/services/api/generated';

import { PartnerStatusScreen } from './partner-status-screen';

function renderStatus(status: PartnerStatus, rejectionReason?: string) {
  mockApi('GET /me/business', createBusiness({ status, rejectionReason }));
  return renderScreen(PartnerStatusScreen, { user: createBusinessOwner(status) });
}

it('leads a customer to the application', async () => {
  const { onNavigate } = await renderScreen(PartnerStatusScreen, { user: createUser() });

  fireEvent.press(screen.getByRole('button', { name: 'Start my application' }));

  expect(onNavigate).toHaveBeenCalledWith('PartnerApplication');
});

it('shows a pending application as under review', async () => {
  await renderStatus('pending');

  expect(await screen.findByRole('img', { name: 'Step 2 of 3: Review' })).toBeVisible();
});

it('shows the reason for a rejection', async () => {
  await renderStatus('rejected', 'The photo is blurred.');

  expect(await screen.findByText('The photo is blurred.')).toBeVisible();
});

it('leads an approved partner to the Pro tab', async () => {
  const { onNavigate } = await renderStatus('approved');

  fireEvent.press(await screen.findByRole('button', { name: 'Open the Pro area' }));

  expect(onNavigate).toHaveBeenCalledWith('Tabs', { screen: 'Pro' });
});
