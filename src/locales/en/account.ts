import type * as fr from '../fr';

export const account: typeof fr.account = {
  title: 'My account',
  signedOut: 'Join Katouri',
  preferences: 'Preferences',
  language: 'Language',
  theme: 'Theme',
  followPhone: 'Same as the phone',
  lightTheme: 'Light',
  darkTheme: 'Dark',
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message:
      'Your pickup codes will be erased from this phone. They come back when you sign in again.',
    confirm: 'Yes, sign me out',
  },
};
