import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmailSignInForm } from '@/components/account/email-sign-in-form';
import { WelcomeLayout } from '@/components/account/welcome-layout';
import { Button, Notice } from '@/components/design-system';
import { setPreferences } from '@/stores/preferences-store';
import { useIsSessionExpired } from '@/stores/session-store';

export function SignInScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSessionExpired = useIsSessionExpired();

  function skipSignIn() {
    setPreferences({ isFirstLaunch: false });
    navigation.dispatch(
      StackActions.popTo('Tabs', { screen: isSessionExpired ? 'Orders' : 'Home' }),
    );
  }

  return (
    <WelcomeLayout>
      {isSessionExpired && <Notice tone="warning" message={t('errors.codes.unauthorized')} />}
      <EmailSignInForm />
      <Button
        variant="outline"
        label={t('auth.createAccount')}
        onPress={() => navigation.navigate('SignUp')}
      />
      <Button
        variant="text"
        label={t(isSessionExpired ? 'auth.showPickupCodes' : 'auth.browse')}
        onPress={skipSignIn}
      />
    </WelcomeLayout>
  );
}
