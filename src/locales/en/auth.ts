import type * as fr from '../fr';

export const auth: typeof fr.auth = {
  welcome: 'Welcome to Katouri',
  tagline: 'Surplus and harvests of French Guiana, near you.',
  displayName: 'Name',
  email: 'Email address',
  password: 'Password',
  signIn: 'Sign in',
  createAccount: 'Create an account',
  browse: 'See offers without an account',
  sessionExpired: 'Your session has expired',
  showPickupCodes: 'See my pickup codes',
  prompt: {
    title: 'Sign in to continue',
    message: 'One account to reserve baskets and order from farms.',
  },
  signUp: {
    title: 'One account for surplus and farm orders',
    displayNameHint: 'The shop or farm sees it on your orders.',
    municipalityHint: 'To show you the offers near you.',
    terms: 'By creating an account, you accept Katouri’s terms of use and privacy policy.',
    submit: 'Create my account',
  },
  errors: {
    displayName: 'Enter your name.',
    email: 'Enter a valid email address.',
    municipality: 'Choose your municipality.',
    password: 'Enter your password.',
    passwordTooLong: 'At most {{limit}} characters. An accented letter counts as two.',
  },
};
