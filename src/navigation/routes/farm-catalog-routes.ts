import { createNativeStackScreen } from '@react-navigation/native-stack';

import { i18n } from '@/lib/i18n';
import { requireAccount } from '@/navigation/require-account';
import {
  DeliveryFormScreen,
  FarmPickupFormScreen,
  RelayPointFormScreen,
} from '@/screens/farm-catalog/handover-form-screens';
import { HandoverSettingsScreen } from '@/screens/farm-catalog/handover-settings-screen';
import { EditProductScreen, NewProductScreen } from '@/screens/farm-catalog/product-form-screens';
import { ProductsScreen } from '@/screens/farm-catalog/products-screen';
import { RelayPointsScreen } from '@/screens/farm-catalog/relay-points-screen';

export const farmCatalogRoutes = {
  Products: createNativeStackScreen({
    screen: ProductsScreen,
    layout: requireAccount,
    linking: 'pro/products',
    options: () => ({ title: i18n.t('farmCatalog.products.title') }),
  }),
  NewProduct: createNativeStackScreen({
    screen: NewProductScreen,
    layout: requireAccount,
    linking: 'pro/products/new',
    options: () => ({ title: i18n.t('farmCatalog.productForm.newTitle') }),
  }),
  EditProduct: createNativeStackScreen({
    screen: EditProductScreen,
    getId: ({ params }) => params.productId,
    layout: requireAccount,
    linking: 'pro/products/:productId',
    options: () => ({ title: i18n.t('farmCatalog.productForm.editTitle') }),
  }),
  HandoverSettings: createNativeStackScreen({
    screen: HandoverSettingsScreen,
    layout: requireAccount,
    linking: 'pro/handover',
    options: () => ({ title: i18n.t('farmCatalog.handover.title') }),
  }),
  FarmPickupForm: createNativeStackScreen({
    screen: FarmPickupFormScreen,
    layout: requireAccount,
    linking: 'pro/handover/farm',
    options: () => ({ title: i18n.t('farm.handoverModes.farm') }),
  }),
  DeliveryForm: createNativeStackScreen({
    screen: DeliveryFormScreen,
    layout: requireAccount,
    linking: 'pro/handover/delivery',
    options: () => ({ title: i18n.t('farm.handoverModes.delivery') }),
  }),
  RelayPoints: createNativeStackScreen({
    screen: RelayPointsScreen,
    layout: requireAccount,
    linking: 'pro/relay-points',
    options: () => ({ title: i18n.t('farmCatalog.relayPoints.title') }),
  }),
  RelayPointForm: createNativeStackScreen({
    screen: RelayPointFormScreen,
    getId: ({ params }) => params.relayPointId,
    layout: requireAccount,
    linking: 'pro/relay-points/:relayPointId',
    options: () => ({ title: i18n.t('farm.handoverModes.relay') }),
  }),
};
