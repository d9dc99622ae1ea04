import { getActionFromState } from '@react-navigation/native';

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

export function createLinkingOptions() {
  return {
    enabled: true,
    prefixes: ['katouri://', resolveServerUrl('/')],
    // A page opened by a link has the tabs below it to go back to.
    config: { initialRouteName: 'Tabs' },
    getActionFromState: getLinkAction,
  };
}
