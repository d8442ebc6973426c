// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';
import { LANGUAGES } from '@dispatch/common/domain/language';
import { createInstance, type i18n as I18n } from 'i18next';
import type { KeyValueStorage } from '../services/device';
import { readStoredValue, writeStoredValue } from '../services/stored-value';
import { CATALOGS } from './catalogs';

export const LANGUAGE_KEY = 'language';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: { [Name in keyof typeof CATALOGS]: (typeof CATALOGS)[Name]['en'] } };
  }
}

export function createI18n(storage: KeyValueStorage): I18n {
  const i18n = createInstance();
  void i18n.init({
    lng: readStoredValue(storage, LANGUAGE_KEY, 'en'),
    fallbackLng: 'en',
    resources: {},
    interpolation: { escapeValue: false },
  });
  for (const [name, catalog] of Object.entries(CATALOGS)) {
    for (const language of LANGUAGES) {
      i18n.addResourceBundle(language, 'translation', { [name]: catalog[language] });
    }
  }
  i18n.on('languageChanged', (language) => writeStoredValue(storage, LANGUAGE_KEY, language));
  return i18n;
}
