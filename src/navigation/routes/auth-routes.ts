import { createNativeStackScreen } from '@react-navigation/native-stack';

import { i18n } from '@/lib/i18n';
import { ForgotPasswordScreen } from '@/screens/auth/forgot-password-screen';
import { PhoneCodeScreen } from '@/screens/auth/phone-code-screen';
import { ResetPasswordScreen } from '@/screens/auth/reset-password-screen';
import { SignInScreen } from '@/screens/auth/sign-in-screen';
import { SignUpScreen } from '@/screens/auth/sign-up-screen';
import { useIsSignedIn } from '@/stores/session-store';

// Signing in removes these screens from the stack, which reveals the page that opened them.
const useIsSignedOut = () => !useIsSignedIn();

export const authRoutes = {
  SignIn: createNativeStackScreen({
    screen: SignInScreen,
    if: useIsSignedOut,
    linking: 'sign-in',
    options: { headerShown: false },
  }),
  SignUp: createNativeStackScreen({
    screen: SignUpScreen,
    if: useIsSignedOut,
    linking: 'sign-up',
    options: () => ({ title: i18n.t('auth.createAccount') }),
  }),
  PhoneCode: createNativeStackScreen({
    screen: PhoneCodeScreen,
    if: useIsSignedOut,
    options: () => ({ title: i18n.t('auth.phone.title') }),
  }),
  ForgotPassword: createNativeStackScreen({
    screen: ForgotPasswordScreen,
    if: useIsSignedOut,
    options: () => ({ title: i18n.t('auth.reset.title') }),
  }),
  ResetPassword: createNativeStackScreen({
    screen: ResetPasswordScreen,
    if: useIsSignedOut,
    options: () => ({ title: i18n.t('auth.reset.title') }),
  }),
};
