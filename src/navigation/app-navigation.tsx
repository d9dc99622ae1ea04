import { createStaticNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useIsSessionExpired } from '@/stores/session-store';

import { navigationRef } from './navigation-ref';
import { RootStack } from './root-stack';
import { useNavigationTheme } from './use-navigation-theme';

const Navigation = createStaticNavigation(RootStack);

const linking = {
  enabled: true,
  prefixes: ['katouri://'],
  // A page opened by a link has the tabs below it to go back to.
  config: { initialRouteName: 'Tabs' },
};

export function AppNavigation() {
  const theme = useNavigationTheme();
  const isSessionExpired = useIsSessionExpired();

  useEffect(() => {
    if (isSessionExpired && navigationRef.isReady()) navigationRef.navigate('SignIn');
  }, [isSessionExpired]);

  return <Navigation ref={navigationRef} linking={linking} theme={theme} />;
}
