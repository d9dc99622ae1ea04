import './fake-web-socket';

import { renderAsync } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { App } from '@/application/app';

import { setUpAppState, type AppStateOptions } from './app-state';

// The tab navigator updates from a timer. Fake timers advance only inside `act`.
jest.useFakeTimers();

/** Renders the whole app, as launched by the link `url` if there is one. */
export async function renderApp({ url, ...appState }: AppStateOptions & { url?: string } = {}) {
  setUpAppState(appState);
  jest.mocked(Linking.getInitialURL).mockResolvedValue(url ?? null);
  await renderAsync(<App startup={Promise.resolve()} />);
}
