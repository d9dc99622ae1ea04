import Ionicons from '@expo/vector-icons/Ionicons';
import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useThemeColors } from '@/components/design-system';
import { UnseenCountBadge } from '@/components/notifications/unseen-count-badge';
import { MIN_TOUCH_TARGET, spacing, typography } from '@/constants/theme';
import { i18n } from '@/lib/i18n';
import { AccountScreen } from '@/screens/account/account-screen';
import { FavouritesScreen } from '@/screens/favourites/favourites-screen';
import { HomeScreen } from '@/screens/home/home-screen';
import { OrdersScreen } from '@/screens/orders/orders-screen';
import { ProScreen } from '@/screens/pro/pro-screen';
import { useCurrentUser } from '@/stores/session-store';

import { requireAccount } from './require-account';

const TAB_BAR_HEIGHT = 60;

const tabIcons = {
  home: 'home',
  orders: 'receipt',
  favourites: 'heart',
  pro: 'storefront',
  account: 'person',
} as const;

function getTabOptions(tab: keyof typeof tabIcons): BottomTabNavigationOptions {
  const icon = tabIcons[tab];
  return {
    title: i18n.t(`shell.tabs.${tab}`),
    tabBarIcon: ({ focused, color }) => (
      <>
        <Ionicons name={focused ? icon : `${icon}-outline`} size={24} color={color} aria-hidden />
        {tab === 'account' && <UnseenCountBadge />}
      </>
    ),
  };
}

function useHasProAccess(): boolean {
  const partnerStatus = useCurrentUser()?.partner?.status;
  return partnerStatus === 'approved' || partnerStatus === 'suspended';
}

export const Tabs = createBottomTabNavigator({
  screens: {
    Home: { screen: HomeScreen, linking: 'home', options: () => getTabOptions('home') },
    Orders: { screen: OrdersScreen, linking: 'orders', options: () => getTabOptions('orders') },
    Favourites: {
      screen: FavouritesScreen,
      linking: 'favourites',
      options: () => getTabOptions('favourites'),
    },
    Pro: {
      screen: ProScreen,
      if: useHasProAccess,
      layout: requireAccount,
      linking: 'pro',
      options: () => getTabOptions('pro'),
    },
    Account: { screen: AccountScreen, linking: 'account', options: () => getTabOptions('account') },
  },
}).with(function TabNavigator({ Navigator }) {
  // A render on each language change re-evaluates the labels.
  useTranslation();
  const colors = useThemeColors();
  const insets = useSafeAreaInsets();

  return (
    <Navigator
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.secondaryText,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: typography.badge,
        tabBarAllowFontScaling: false,
        // Widths follow the labels, so that the longest one fits on a narrow phone.
        tabBarItemStyle: {
          flex: undefined,
          flexGrow: 1,
          flexBasis: 'auto',
          minWidth: MIN_TOUCH_TARGET,
        },
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, paddingTop: spacing.xs / 2 },
      }}
    />
  );
});
