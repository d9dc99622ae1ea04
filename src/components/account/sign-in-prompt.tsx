import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState } from '@/components/design-system';
import { useIsSessionExpired } from '@/stores/session-store';

/** Replaces content that needs an account. `message` says what signing in gives access to. */
export function SignInPrompt({ message }: { message?: string }) {
  const { t } = useTranslation();
  const prompt = useIsSessionExpired() ? 'expiredSessionPrompt' : 'prompt';
  return (
    <EmptyState
      icon="person-outline"
      title={t(`auth.${prompt}.title`)}
      message={message ?? t(`auth.${prompt}.message`)}
    >
      <SignInButtons />
    </EmptyState>
  );
}

export function SignInButtons() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSessionExpired = useIsSessionExpired();
  return (
    <>
      <Button label={t('auth.signIn')} onPress={() => navigation.navigate('SignIn')} />
      {!isSessionExpired && (
        <Button
          variant="outline"
          label={t('auth.createAccount')}
          onPress={() => navigation.navigate('SignUp')}
        />
      )}
    </>
  );
}
