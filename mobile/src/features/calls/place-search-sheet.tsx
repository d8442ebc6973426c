import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '../../ui/layout';
import { ModalSheet } from '../../ui/modal-sheet';
import { SearchField } from '../../ui/search-field';
import { Text } from '../../ui/text';
import type { PinSearchProps } from '../location/pin-picker';
import { LocationResults } from './location-results';

/** Room for a full list, so that the search field does not move as results arrive. */
const RESULTS_HEIGHT = 404;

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
      <Column style={{ minHeight: RESULTS_HEIGHT }}>
        {text === '' && <Text variant="secondary">{t('calls.locationHint')}</Text>}
        <LocationResults text={text} onSelect={({ lat, lng }) => onSelect({ lat, lng })} />
      </Column>
    </ModalSheet>
  );
}
