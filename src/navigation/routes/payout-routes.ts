import { createNativeStackScreen } from '@react-navigation/native-stack';

import { i18n } from '@/lib/i18n';
import { requireAccount } from '@/navigation/require-account';
import { PayoutDetailScreen } from '@/screens/payouts/payout-detail-screen';
import { PayoutsScreen } from '@/screens/payouts/payouts-screen';

export const payoutRoutes = {
  Payouts: createNativeStackScreen({
    screen: PayoutsScreen,
    layout: requireAccount,
    linking: 'pro/payouts',
    options: () => ({ title: i18n.t('payouts.title') }),
  }),
  PayoutDetail: createNativeStackScreen({
    screen: PayoutDetailScreen,
    layout: requireAccount,
    linking: 'pro/payouts/:payoutId',
    options: () => ({ title: i18n.t('payouts.detail.title') }),
  }),
};
