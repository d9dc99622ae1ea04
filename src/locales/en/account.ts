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
  security: 'Sign-in and security',
  information: 'Help and information',
  profile: {
    title: 'My profile',
    edit: 'Edit my profile',
    save: 'Save',
    saved: 'Profile saved',
  },
  password: {
    change: 'Change password',
    title: 'Choose a new password',
    message: 'You stay signed in on this phone. Your other devices will be signed out.',
    save: 'Save the password',
    confirmation: 'Confirm your identity to change your password.',
    changed: 'Password changed',
  },
  phone: {
    notLinked: 'Add it to sign in by SMS',
    title: 'Sign in by SMS',
    message: 'With a number linked to your account, a code is all you need to sign in.',
    current: 'Current number',
    newNumber: 'New mobile number',
    replacementHint:
      'It will replace the current number, and your other devices will be signed out.',
    confirmation: 'Confirm your identity to link a number to your account.',
    link: 'Link this number',
    editNumber: 'Correct the number',
    linked: 'Number linked to your account',
    remove: 'Remove',
    removalWarning:
      'You will no longer be able to sign in by SMS, and your other devices will be signed out.',
    confirmRemoval: 'Remove the number',
    removed: 'Number removed',
  },
  legal: {
    title: 'Legal information',
    terms: 'Terms of use',
    privacy: 'Privacy policy',
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message:
      'Your pickup codes will be erased from this phone. They come back when you sign in again.',
    confirm: 'Yes, sign me out',
  },
};
