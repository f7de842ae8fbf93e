import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import type { Language } from '../types/common';
import * as da from './da';
import * as en from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

/** A phone in any language but Danish gets English. */
export function phoneLanguage(): Language {
  return getLocales()[0]?.languageCode === 'da' ? 'da' : 'en';
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { da: { ...da }, en: { ...en } },
  lng: phoneLanguage(),
  defaultNS: 'common',
  initAsync: false,
  // React shows text as text, so escaping it here would show the entities.
  interpolation: { escapeValue: false },
});
