import { createNativeStackScreen } from '@react-navigation/native-stack';

import { i18n } from '@/lib/i18n';
import { requireAccount } from '@/navigation/require-account';
import { FarmAnswerScreen } from '@/screens/pro/farm-answer-screen';
import { FarmOrdersScreen } from '@/screens/pro/farm-orders-screen';
import { HarvestListScreen } from '@/screens/pro/harvest-list-screen';

export const farmOrderRoutes = {
  FarmOrders: createNativeStackScreen({
    screen: FarmOrdersScreen,
    layout: requireAccount,
    linking: 'pro/orders',
    options: () => ({ title: i18n.t('farmOrders.list.title') }),
  }),
  HarvestList: createNativeStackScreen({
    screen: HarvestListScreen,
    layout: requireAccount,
    linking: 'pro/harvest',
    options: () => ({ title: i18n.t('harvest.title') }),
  }),
  FarmAnswer: createNativeStackScreen({
    screen: FarmAnswerScreen,
    getId: ({ params }) => params.orderId,
    layout: requireAccount,
    linking: 'pro/orders/:orderId/answer',
    options: () => ({ title: i18n.t('farmOrders.answer.title') }),
  }),
};
