import { type ComponentProps, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ModalSheet } from '../../ui/modal-sheet';
import { SearchField } from '../../ui/search-field';
import { PinPicker, type PinSearchProps } from '../location/pin-picker';
import { LocationResults } from './location-results';

function PlaceSearchSheet({ onSelect, onClose }: PinSearchProps): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  return (
    <ModalSheet title={t('calls.findPlace')} onClose={onClose}>
      <SearchField
        label={t('calls.locationPlaceholder')}
        value={text}
        onChangeText={setText}
        autoFocus
      />
      <LocationResults text={text} onSelect={({ lat, lng }) => onSelect({ lat, lng })} />
    </ModalSheet>
  );
}

/** The pin picker with a search for landmarks and pasted coordinates. */
export function StaffPinPicker(
  props: Omit<ComponentProps<typeof PinPicker>, 'search' | 'canUseOwnLocation'>,
): ReactNode {
  const { t } = useTranslation();
  return (
    <PinPicker
      {...props}
      canUseOwnLocation={false}
      search={{ label: t('calls.findPlace'), Sheet: PlaceSearchSheet }}
    />
  );
}
