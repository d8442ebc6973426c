import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppModal } from '../../ui/app-modal';
import { IconButton } from '../../ui/icon-button';
import { Screen } from '../../ui/screen';
import { LargeHeader } from '../../ui/screen-header';
import { VillageList, type VillageListProps } from './village-list';

/** A full-screen VillageList that is open while it is mounted. */
export function VillagePicker({
  onClose,
  ...listProps
}: VillageListProps & { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const closeButton = (
    <IconButton icon={X} accessibilityLabel={t('common.close')} onPress={onClose} />
  );
  return (
    <AppModal onRequestClose={onClose}>
      <Screen
        isScrollable={false}
        header={<LargeHeader title={t('profile.village.label')} trailing={closeButton} />}
      >
        <KeyboardAvoidingView behavior="padding" style={{ flex: 1, marginBottom: insets.bottom }}>
          <VillageList {...listProps} />
        </KeyboardAvoidingView>
      </Screen>
    </AppModal>
  );
}
