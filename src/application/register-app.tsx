import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { Fragment, type ComponentType, type PropsWithChildren } from 'react';

import { setAppServices, type AppServices } from '@/services/app-services';

import { App } from './app';
import { runBackgroundSync } from './background-sync';
import { startApp } from './start-app';

export function registerApp(
  services: AppServices,
  Wrapper: ComponentType<PropsWithChildren> = Fragment,
): void {
  setAppServices(services);
  void SplashScreen.preventAutoHideAsync();
  const startup = startApp();
  void services.backgroundTask.registerTask(() => startup.then(runBackgroundSync));
  registerRootComponent(() => (
    <Wrapper>
      <App startup={startup} />
    </Wrapper>
  ));
}
