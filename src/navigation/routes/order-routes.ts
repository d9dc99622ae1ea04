import { createNativeStackScreen } from '@react-navigation/native-stack';

import { i18n } from '@/lib/i18n';
import { requireAccount } from '@/navigation/require-account';
import { OrderDetailScreen } from '@/screens/orders/order-detail-screen';
import { BasketDetailScreen } from '@/screens/surplus/basket-detail-screen';
import { CheckoutScreen } from '@/screens/surplus/checkout-screen';

// With `getId`, a link to another basket or order opens a new screen, without this one's state.
export const orderRoutes = {
  BasketDetail: createNativeStackScreen({
    screen: BasketDetailScreen,
    getId: ({ params }) => params.basketId,
    linking: 'baskets/:basketId',
    options: { headerShown: false },
  }),
  Checkout: createNativeStackScreen({
    screen: CheckoutScreen,
    getId: ({ params }) => params.orderId,
    layout: requireAccount,
    linking: 'checkout/:orderId',
    options: () => ({ title: i18n.t('checkout.title') }),
  }),
  // Without `requireAccount`: a saved pickup code stays readable after the session has expired.
  OrderDetail: createNativeStackScreen({
    screen: OrderDetailScreen,
    getId: ({ params }) => params.orderId,
    linking: 'orders/:orderId',
    options: () => ({ title: i18n.t('orders.detailTitle') }),
  }),
};
