import { useLocales } from 'expo-localization';

import type { Area, Language } from '@/services/api/generated';
import { usePreferencesStore } from '@/stores/preferences-store';
import { useSessionStore } from '@/stores/session-store';

export function useSelectedArea(): Area {
  const chosenArea = usePreferencesStore((preferences) => preferences.area);
  const profileArea = useSessionStore((session) => session.user?.lastArea);
  return chosenArea ?? profileArea ?? 'surplus';
}

/** The municipality that filters the offers, or undefined for all of French Guiana. */
export function useSelectedMunicipalityCode(): string | undefined {
  const chosenCode = usePreferencesStore((preferences) => preferences.municipalityCode);
  const profileCode = useSessionStore((session) => session.user?.municipalityCode);
  return chosenCode === null ? undefined : (chosenCode ?? profileCode);
}

export function useSelectedLanguage(): Language {
  const chosenLanguage = usePreferencesStore((preferences) => preferences.language);
  const [phoneLocale] = useLocales();
  if (chosenLanguage !== 'system') return chosenLanguage;
  return phoneLocale.languageCode === 'en' ? 'en' : 'fr';
}
