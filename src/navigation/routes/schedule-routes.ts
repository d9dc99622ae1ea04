import { createNativeStackScreen } from '@react-navigation/native-stack';

import { i18n } from '@/lib/i18n';
import { requireAccount } from '@/navigation/require-account';
import { ClosuresScreen } from '@/screens/schedules/closures-screen';
import { NewClosureScreen } from '@/screens/schedules/new-closure-screen';
import {
  EditRecurringBasketScreen,
  NewRecurringBasketScreen,
} from '@/screens/schedules/recurring-basket-form-screens';
import { RecurringBasketsScreen } from '@/screens/schedules/recurring-baskets-screen';

export const scheduleRoutes = {
  RecurringBaskets: createNativeStackScreen({
    screen: RecurringBasketsScreen,
    layout: requireAccount,
    linking: 'pro/recurring-baskets',
    options: () => ({ title: i18n.t('recurring.title') }),
  }),
  NewRecurringBasket: createNativeStackScreen({
    screen: NewRecurringBasketScreen,
    layout: requireAccount,
    linking: 'pro/recurring-baskets/new',
    options: () => ({ title: i18n.t('recurring.newTitle') }),
  }),
  EditRecurringBasket: createNativeStackScreen({
    screen: EditRecurringBasketScreen,
    layout: requireAccount,
    linking: 'pro/recurring-baskets/:recurringBasketId/edit',
    options: () => ({ title: i18n.t('recurring.editTitle') }),
  }),
  Closures: createNativeStackScreen({
    screen: ClosuresScreen,
    layout: requireAccount,
    linking: 'pro/closures',
    options: () => ({ title: i18n.t('closures.title') }),
  }),
  NewClosure: createNativeStackScreen({
    screen: NewClosureScreen,
    layout: requireAccount,
    linking: 'pro/closures/new',
    options: () => ({ title: i18n.t('closures.add') }),
  }),
};
