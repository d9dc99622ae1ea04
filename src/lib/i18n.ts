// Hermes has no Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';

import { createInstance, type ParseKeys } from 'i18next';
import { initReactI18next } from 'react-i18next';

import * as en from '@/locales/en';
import * as fr from '@/locales/fr';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof fr };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'fr',
  fallbackLng: 'fr',
  resources: { fr: { translation: fr }, en: { translation: en satisfies typeof fr } },
  initAsync: false,
  // React renders interpolated values as text, so HTML escaping would show entities.
  interpolation: { escapeValue: false },
});

export function getLanguage(): 'fr' | 'en' {
  return i18n.language === 'en' ? 'en' : 'fr';
}

/** A zod error option that translates at validation time, since the language can change. */
export function translateError(key: ParseKeys, limit?: number) {
  return { error: () => i18n.t(key, { limit }) };
}
