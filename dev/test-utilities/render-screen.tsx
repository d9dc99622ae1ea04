import { NavigationContainer, type NavigationAction } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { renderAsync } from '@testing-library/react-native';
import type { ComponentType } from 'react';

import { AppProviders } from '@/application/app-providers';
import { renderStackHeader } from '@/navigation/stack-header';

import { setUpAppState, type AppStateOptions } from './app-state';

const Stack = createNativeStackNavigator();
const PreviousScreen = () => null;

/**
 * Renders one screen, or any component, in the app's providers. No other screen is loaded:
 * navigation calls `onNavigate` with the route's name and parameters, or `onGoBack`.
 */
export async function renderScreen<Params extends object | undefined>(
  Screen: ComponentType<{ route: { params: Params } }>,
  { params, ...appState }: AppStateOptions & { params?: Params } = {},
) {
  setUpAppState(appState);
  const onNavigate = jest.fn();
  const onGoBack = jest.fn();

  function recordNavigation({ payload }: NavigationAction) {
    const route = payload as { name: string; params?: object };
    if (route.params) onNavigate(route.name, route.params);
    else onNavigate(route.name);
  }

  await renderAsync(
    <AppProviders>
      <NavigationContainer
        initialState={{ routes: [{ name: 'Previous' }, { name: 'Current', params }] }}
        onUnhandledAction={recordNavigation}
      >
        <Stack.Navigator screenOptions={{ header: renderStackHeader }}>
          <Stack.Screen
            name="Previous"
            component={PreviousScreen}
            listeners={{ focus: onGoBack }}
          />
          <Stack.Screen name="Current" component={Screen as ComponentType} />
        </Stack.Navigator>
      </NavigationContainer>
    </AppProviders>,
  );
  return { onNavigate, onGoBack };
}
