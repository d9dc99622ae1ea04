import { createNativeStackScreen } from '@react-navigation/native-stack';

import { i18n } from '@/lib/i18n';
import { requireAccount } from '@/navigation/require-account';
import { DeleteAccountScreen } from '@/screens/account/delete-account-screen';

export const privacyRoutes = {
  DeleteAccount: createNativeStackScreen({
    screen: DeleteAccountScreen,
    layout: requireAccount,
    linking: 'account/deletion',
    options: () => ({ title: i18n.t('privacy.deletion.title') }),
  }),
};
