import { fireEvent, screen } from '@testing-library/react-native';

import { Button } from '@/components/design-system';
import { createUser } from '@/dev/test-utilities/fixtures/common';
import { renderScreen } from '@/dev/test-utilities/render-screen';

import { useRequireAccount } from './use-require-account';

const action = jest.fn();

function ActionButton() {
  const requireAccount = useRequireAccount();
  return <Button label="Reserve" onPress={() => requireAccount(action)} />;
}

it('runs the action when signed in', async () => {
  await renderScreen(ActionButton, { user: createUser() });

  fireEvent.press(screen.getByRole('button', { name: 'Reserve' }));

  expect(action).toHaveBeenCalledTimes(1);
});

it('opens sign-in instead of running the action when signed out', async () => {
  const { onNavigate } = await renderScreen(ActionButton);

  fireEvent.press(screen.getByRole('button', { name: 'Reserve' }));

  expect(onNavigate).toHaveBeenCalledWith('SignIn');
  expect(action).not.toHaveBeenCalled();
});
