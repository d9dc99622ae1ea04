import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';

import { setAppServices, type AppServices } from '@/services/app-services';

import { App } from './app';
import { runBackgroundSync } from './background-sync';
import { startApp } from './start-app';

export function registerApp(services: AppServices): void {
  setAppServices(services);
  void SplashScreen.preventAutoHideAsync();
  const startup = startApp();
  void services.backgroundTask.registerTask(() => startup.then(runBackgroundSync));
  registerRootComponent(() => <App startup={startup} />);
}
