import {
  createInstance,
  type KeyPrefix,
  type Namespace,
  type TFunction,
  type TOptions,
} from 'i18next';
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

type Lookup = (key: string, values?: TOptions) => string;

/**
 * The `t` of some namespaces, for everything below a screen: `useTranslation` copies the whole
 * instance for each component that mounts. The language is fixed at start, so words that take no
 * values are looked up once.
 */
export function wordsOf<const Names extends Namespace, Prefix extends KeyPrefix<Names> = undefined>(
  names: Names,
  prefix?: Prefix,
) {
  const lookUp = i18n.getFixedT(null, names, prefix as never) as Lookup;
  const known = new Map<string, string>();
  function t(key: string, values?: TOptions) {
    if (values) return lookUp(key, values);
    if (!known.has(key)) known.set(key, lookUp(key));
    return known.get(key);
  }
  return t as TFunction<Names, Prefix>;
}
