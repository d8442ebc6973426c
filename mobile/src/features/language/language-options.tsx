import { type Language, LANGUAGES } from '@dispatch/common/domain/language';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useServices } from '../../app-context';
import { useLanguage } from '../../i18n/use-language';
import { ChoiceList } from '../../ui/choice-list';

/** Each in its own language, so that a speaker finds it whatever the app shows. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  fil: 'Filipino (Tagalog)',
  ceb: 'Cebuano (Bisaya)',
};

/** A choice applies at once. */
export function LanguageOptions({ onSelect }: { onSelect?: () => void }): ReactNode {
  const { account } = useServices();
  const currentLanguage = useLanguage();
  return (
    <View role="radiogroup">
      <ChoiceList
        options={LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }))}
        value={currentLanguage}
        onSelect={(language) => {
          account.updatePreferences({ language });
          onSelect?.();
        }}
      />
    </View>
  );
}
