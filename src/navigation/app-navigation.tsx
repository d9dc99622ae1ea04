import { createStaticNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useIsSessionExpired } from '@/stores/session-store';

import { createLinkingOptions } from './linking';
import { navigationRef } from './navigation-ref';
import { RootStack } from './root-stack';
import { useNavigationTheme } from './use-navigation-theme';

const Navigation = createStaticNavigation(RootStack);

export function AppNavigation() {
  const [linking] = useState(createLinkingOptions);
  const theme = useNavigationTheme();
  const isSessionExpired = useIsSessionExpired();

  useEffect(() => {
    if (isSessionExpired && navigationRef.isReady()) navigationRef.navigate('SignIn');
  }, [isSessionExpired]);

  return <Navigation ref={navigationRef} linking={linking} theme={theme} />;
}
