import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { OfflineBannerLayout } from '@/components/common/offline-banner-layout';
import { useSelectedLanguage } from '@/hooks/use-preferences';
import { i18n } from '@/lib/i18n';
import { AppNavigation } from '@/navigation/app-navigation';

import { AppEffects } from './app-effects';
import { AppProviders } from './app-providers';
import { ErrorBoundary } from './error-boundary';

export function App({ startup }: { startup: Promise<void> }) {
  const [isReady, setIsReady] = useState(false);
  const language = useSelectedLanguage();

  useEffect(() => {
    void i18n.changeLanguage(language);
  }, [language]);

  useEffect(() => {
    void startup.then(() => setIsReady(true));
  }, [startup]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <AppProviders>
      <ErrorBoundary>
        <OfflineBannerLayout>
          <AppNavigation />
        </OfflineBannerLayout>
        <AppEffects />
      </ErrorBoundary>
    </AppProviders>
  );
}
