import { render, screen, userEvent } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { TextField } from './text-field';

it('announces an error with the label of its field', () => {
  render(<TextField label="Email" error="This field is required" />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Email, This field is required',
  );
});

it('reveals a password on request', async () => {
  render(<TextField label="Password" secureTextEntry />);

  await userEvent.press(screen.getByRole('button', { name: 'Show what I typed' }));

  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});
