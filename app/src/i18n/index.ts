import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import * as en from './locales/en';
import { plainName } from './plainName';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

/** Ready as soon as it is imported, so tasks and prints can use it without React. */
export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  defaultNS: 'common',
  resources: { en: { ...en } },
  parseMissingKeyHandler: (key, given?: string) => given ?? plainName(key),
  initAsync: false,
  // React shows text as text. Whatever builds HTML escapes the finished sentence.
  interpolation: { escapeValue: false },
});
