import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmailSignInForm } from '@/components/account/email-sign-in-form';
import { PhoneSignInForm } from '@/components/account/phone-sign-in-form';
import { SignInMethodToggle, type SignInMethod } from '@/components/account/sign-in-method-toggle';
import { WelcomeLayout } from '@/components/account/welcome-layout';
import { Button, Notice } from '@/components/design-system';
import { spacing } from '@/constants/theme';
import { useCapabilities } from '@/hooks/use-capabilities';
import { setPreferences } from '@/stores/preferences-store';
import { useCurrentUser, useIsSessionExpired } from '@/stores/session-store';

export function SignInScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSessionExpired = useIsSessionExpired();
  const expiredUser = useCurrentUser();
  const isPhoneAvailable = useCapabilities()?.phoneSignInAvailable;
  const [method, setMethod] = useState<SignInMethod>(
    expiredUser && !expiredUser.email ? 'phone' : 'email',
  );
  const isPhoneShown = isPhoneAvailable && method === 'phone';

  function skipSignIn() {
    setPreferences({ isFirstLaunch: false });
    navigation.dispatch(
      StackActions.popTo('Tabs', { screen: isSessionExpired ? 'Orders' : 'Home' }),
    );
  }

  return (
    <WelcomeLayout>
      {isSessionExpired && <Notice tone="warning" message={t('errors.codes.unauthorized')} />}
      {isPhoneAvailable && <SignInMethodToggle value={method} onChange={setMethod} />}
      {/* A hidden form keeps what was typed. */}
      <View style={isPhoneShown ? styles.hidden : styles.form}>
        <EmailSignInForm />
      </View>
      <View style={isPhoneShown ? styles.form : styles.hidden}>
        <PhoneSignInForm />
      </View>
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

const styles = StyleSheet.create({
  form: { gap: spacing.md },
  hidden: { display: 'none' },
});
