import { createNativeStackScreen } from '@react-navigation/native-stack';

import { i18n } from '@/lib/i18n';
import { requireAccount } from '@/navigation/require-account';
import { PickupsScreen } from '@/screens/pro/pickups-screen';

export const pickupRoutes = {
  Pickups: createNativeStackScreen({
    screen: PickupsScreen,
    layout: requireAccount,
    linking: 'pro/pickups',
    options: () => ({ title: i18n.t('pickups.title') }),
  }),
};
