import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createConversation } from '@/dev/test-utilities/fixtures/chat';
import { createUser } from '@/dev/test-utilities/fixtures/common';
import { mockApi } from '@/dev/test-utilities/mock-api';
import { renderScreen } from '@/dev/test-utilities/render-screen';

import { WriteToPartnerButton } from './write-to-partner-button';

const FarmButton = () => <WriteToPartnerButton partnerId="farm-1" label="Write" />;

it('opens the conversation with the partner', async () => {
  mockApi('POST /conversations', createConversation());
  const { onNavigate } = await renderScreen(FarmButton, { user: createUser() });

  fireEvent.press(screen.getByRole('button', { name: 'Write' }));

  await waitFor(() =>
    expect(onNavigate).toHaveBeenCalledWith('Conversation', { conversationId: 'conversation-1' }),
  );
});

it('leads to sign-in without an account', async () => {
  const { onNavigate } = await renderScreen(FarmButton);

  fireEvent.press(screen.getByRole('button', { name: 'Write' }));

  expect(onNavigate).toHaveBeenCalledWith('SignIn');
});

it("is hidden from the partner's owner", async () => {
  const partner = { id: 'farm-1', type: 'farm', name: 'Ferme', status: 'approved' } as const;

  await renderScreen(FarmButton, { user: createUser({ partner }) });

  expect(screen.queryByRole('button', { name: 'Write' })).not.toBeOnTheScreen();
});
