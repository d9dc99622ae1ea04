import { useTranslation } from 'react-i18next';

import { SignInPrompt } from '@/components/account/sign-in-prompt';
import { TabScreen } from '@/components/design-system';
import { useCurrentUser } from '@/stores/session-store';

export function OrdersScreen() {
  const { t } = useTranslation();
  const user = useCurrentUser();
  return <TabScreen title={t('shell.tabs.orders')}>{!user && <SignInPrompt />}</TabScreen>;
}
