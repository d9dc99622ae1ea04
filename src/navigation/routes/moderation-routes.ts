import { createNativeStackScreen } from '@react-navigation/native-stack';

import { i18n } from '@/lib/i18n';
import { BlockedContactsScreen } from '@/screens/account/blocked-contacts-screen';
import { requireAccount } from '@/navigation/require-account';

export const moderationRoutes = {
  BlockedContacts: createNativeStackScreen({
    screen: BlockedContactsScreen,
    layout: requireAccount,
    linking: 'account/blocked-contacts',
    options: () => ({ title: i18n.t('moderation.blocked.title') }),
  }),
};
