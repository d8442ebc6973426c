import type { Language } from '@dispatch/common/domain/language';
import { useTranslation } from 'react-i18next';
import { getLanguage } from './get-language';

export function useLanguage(): Language {
  return getLanguage(useTranslation().i18n);
}
