import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ModalSheet } from '../../ui/modal-sheet';
import { SearchField } from '../../ui/search-field';
import type { PinSearchProps } from '../location/pin-picker';
import { LocationResults } from './location-results';

export function PlaceSearchSheet({ onSelect, onClose }: PinSearchProps): ReactNode {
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
