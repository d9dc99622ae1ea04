import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';

import { usePreferencesStore } from '@/stores/preferences-store';
import { useIsSessionExpired, useIsSignedIn } from '@/stores/session-store';

import { NotificationListener } from './notification-listener';
import { routes } from './routes';
import { renderStackHeader } from './stack-header';
import { Tabs } from './tabs';

export const RootStack = createNativeStackNavigator({
  screenOptions: { header: renderStackHeader },
  screens: { Tabs: { screen: Tabs, options: { headerShown: false } }, ...routes },
}).with(function RootNavigator({ Navigator }) {
  // A render on each language change re-evaluates the titles in the routes' options.
  useTranslation();
  const isSignedIn = useIsSignedIn();
  const isSessionExpired = useIsSessionExpired();
  const isFirstLaunch = usePreferencesStore((preferences) => preferences.isFirstLaunch);
  const startsWithSignIn = isSessionExpired || (isFirstLaunch && !isSignedIn);

  return (
    <>
      <Navigator initialRouteName={startsWithSignIn ? 'SignIn' : 'Tabs'} />
      <NotificationListener />
    </>
  );
});

type RootStackType = typeof RootStack;

declare module '@react-navigation/core' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Types `useNavigation`.
  interface RootNavigator extends RootStackType {}
}
