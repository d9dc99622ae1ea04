import type * as fr from '../fr';

export const auth: typeof fr.auth = {
  welcome: 'Welcome to Katouri',
  tagline: 'Surplus and harvests of French Guiana, near you.',
  displayName: 'Name',
  email: 'Email address',
  password: 'Password',
  newPassword: 'New password',
  signIn: 'Sign in',
  createAccount: 'Create an account',
  browse: 'See offers without an account',
  expiredSessionPrompt: {
    title: 'Your session has expired',
    message: 'Sign in again to get back to your orders and messages.',
  },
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
  methods: { label: 'Sign-in method', email: 'Email', phone: 'Phone' },
  phone: {
    title: 'Sign in by phone',
    number: 'Mobile number',
    hint: 'A code by SMS is all it takes to sign in or create your account.',
    profileTitle: 'Number verified. Welcome!',
  },
  reset: {
    link: 'Forgot your password?',
    title: 'Forgotten password',
    requestTitle: 'Get your account back',
    requestMessage: 'We will email you a code to choose a new password.',
    codeTitle: 'Check your email',
    codeMessage:
      'If an account uses {{email}}, a code valid for 10 minutes has just been sent there.',
    submit: 'Save and sign in',
  },
  errors: {
    displayName: 'Enter your name.',
    email: 'Enter a valid email address.',
    municipality: 'Choose your municipality.',
    password: 'Enter your password.',
    passwordTooLong: 'At most {{limit}} characters. An accented letter counts as two.',
  },
};
