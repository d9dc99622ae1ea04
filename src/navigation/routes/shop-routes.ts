import { createNativeStackScreen } from '@react-navigation/native-stack';

import { i18n } from '@/lib/i18n';
import { requireAccount } from '@/navigation/require-account';
import {
  CopyBasketScreen,
  EditBasketScreen,
  NewBasketScreen,
} from '@/screens/pro/basket-form-screens';
import { ShopOffersScreen } from '@/screens/pro/shop-offers-screen';

export const shopRoutes = {
  ShopOffers: createNativeStackScreen({
    screen: ShopOffersScreen,
    layout: requireAccount,
    linking: 'pro/baskets',
    options: () => ({ title: i18n.t('shop.offers.title') }),
  }),
  NewBasket: createNativeStackScreen({
    screen: NewBasketScreen,
    layout: requireAccount,
    linking: 'pro/baskets/new',
    options: () => ({ title: i18n.t('basketForm.newTitle') }),
  }),
  EditBasket: createNativeStackScreen({
    screen: EditBasketScreen,
    layout: requireAccount,
    linking: 'pro/baskets/:basketId/edit',
    options: () => ({ title: i18n.t('basketForm.editTitle') }),
  }),
  CopyBasket: createNativeStackScreen({
    screen: CopyBasketScreen,
    layout: requireAccount,
    linking: 'pro/baskets/:basketId/copy',
    options: () => ({ title: i18n.t('basketForm.newTitle') }),
  }),
};
