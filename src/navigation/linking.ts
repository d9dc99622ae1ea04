import { getActionFromState } from '@react-navigation/native';
import * as Linking from 'expo-linking';

import { resolveServerUrl } from '@/services/api/server-url';

import { navigationRef } from './navigation-ref';

/**
 * The app can start on sign-in, with no tabs below it. Without an action, the link's own state then
 * replaces the stack.
 */
const getLinkAction: typeof getActionFromState = (state, config) => {
  const hasTabs = navigationRef.getRootState()?.routes[0]?.name === 'Tabs';
  return hasTabs ? getActionFromState(state, config) : undefined;
};

function subscribeToLinks(listener: (url: string) => void): () => void {
  const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
  return () => subscription.remove();
}

export function createLinkingOptions() {
  return {
    enabled: true,
    prefixes: ['katouri://', resolveServerUrl('/')],
    // A page opened by a link has the tabs below it to go back to.
    config: { initialRouteName: 'Tabs' },
    getActionFromState: getLinkAction,
    getInitialURL: Linking.getInitialURL,
    subscribe: subscribeToLinks,
  };
}
