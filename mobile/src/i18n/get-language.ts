import { type Language, LANGUAGES } from '@dispatch/common/domain/language';
import type { i18n as I18n } from 'i18next';

export function getLanguage(i18n: I18n): Language {
  return LANGUAGES.find((language) => language === i18n.language) ?? 'en';
}
