import type { TextInputProps } from 'react-native';

export const phoneInputProps = {
  inputMode: 'tel',
  autoComplete: 'tel',
  placeholder: '06 94 00 00 00',
} satisfies TextInputProps;

export const currentPasswordInputProps = {
  secureTextEntry: true,
  autoComplete: 'current-password',
  autoCapitalize: 'none',
  // A revealed password is ordinary text, which the keyboard would correct and learn.
  autoCorrect: false,
} satisfies TextInputProps;

export const newPasswordInputProps = {
  ...currentPasswordInputProps,
  autoComplete: 'new-password',
} satisfies TextInputProps;
