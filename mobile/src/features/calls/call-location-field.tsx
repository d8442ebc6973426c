import type { CallLocation } from '@dispatch/common/api/dispatch';
import { formatCoordinates } from '@dispatch/common/domain/coordinates';
import type { IncidentType } from '@dispatch/common/domain/incident-type';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, type Ref, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput, View } from 'react-native';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { IconButton } from '../../ui/icon-button';
import { Column, Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Text } from '../../ui/text';
import { TextField } from '../../ui/text-field';
import { Touchable } from '../../ui/touchable';
import { useIsTablet } from '../../ui/use-is-tablet';
import { createIncidentMarker } from '../incident/incident-appearance';
import { useStreetCamera } from '../incident/use-street-camera';
import { useLocationName } from '../location/use-location-name';
import { ProvinceMap } from '../map/province-map';
import { LocationResults } from './location-results';
import { StaffPinPicker } from './staff-pin-picker';

const MAP_HEIGHTS = { phone: 120, tablet: 380 };

interface LocationCardProps {
  location: CallLocation;
  type: IncidentType;
  onClear: () => void;
}

function LocationCard({ location, type, onClear }: LocationCardProps): ReactNode {
  const { t } = useTranslation();
  const coordinates = formatCoordinates(location);
  const camera = useStreetCamera(location);
  const height = MAP_HEIGHTS[useIsTablet() ? 'tablet' : 'phone'];
  const isCentroid = location.locationSource === 'village_centroid';
  return (
    <Card isPadded={false}>
      <View style={{ height }}>
        <ProvinceMap
          camera={camera}
          markers={[createIncidentMarker({ ...location, id: 'call', type })]}
          isInteractive={false}
        />
      </View>
      <ListRow
        title={useLocationName(location) ?? coordinates}
        subtitle={isCentroid ? t('incident.locationSource.village_centroid') : coordinates}
        trailing={
          <IconButton
            icon={X}
            tone="neutral"
            accessibilityLabel={t('calls.clearLocation')}
            onPress={onClear}
          />
        }
      />
    </Card>
  );
}

interface CallLocationFieldProps {
  text: string;
  onChangeText: (text: string) => void;
  location: CallLocation | null;
  onChangeLocation: (location: CallLocation | null, landmark?: string) => void;
  type: IncidentType;
  isInvalid: boolean;
  inputRef: Ref<TextInput>;
}

export function CallLocationField({
  text,
  onChangeText,
  location,
  onChangeLocation,
  type,
  isInvalid,
  inputRef,
}: CallLocationFieldProps): ReactNode {
  const { t } = useTranslation();
  const isTablet = useIsTablet();
  const [isPicking, setIsPicking] = useState(false);
  return (
    <Column gap={8}>
      <Row isWrapping justify="space-between" style={styles.header}>
        <Text variant="secondaryStrong">{t('calls.location')}</Text>
        <Button
          label={t(location ? 'dispatch.action.pin' : 'calls.setPin')}
          icon={MapPinned}
          variant="link"
          size="small"
          onPress={() => setIsPicking(true)}
          style={styles.pinButton}
        />
      </Row>
      {location ? (
        <LocationCard location={location} type={type} onClear={() => onChangeLocation(null)} />
      ) : (
        <>
          <TextField
            ref={inputRef}
            label={t('calls.location')}
            isLabelHidden
            placeholder={t('calls.locationPlaceholder')}
            hint={text === '' ? t('calls.locationHint') : undefined}
            error={isInvalid ? t('calls.locationRequired') : undefined}
            leading={<Icon icon={Search} color="textSecondary" size={20} />}
            value={text}
            onChangeText={onChangeText}
            autoCorrect={false}
            autoFocus
          />
          <LocationResults text={text} onSelect={onChangeLocation} />
          {isTablet && text === '' && (
            <Touchable aria-label={t('calls.setPin')} onPress={() => setIsPicking(true)}>
              <Card isPadded={false} style={{ height: MAP_HEIGHTS.tablet }}>
                <ProvinceMap isInteractive={false} />
              </Card>
            </Touchable>
          )}
        </>
      )}
      {isPicking && (
        <StaffPinPicker
          initialCoordinates={location}
          onConfirm={(pin) => onChangeLocation({ ...pin, locationSource: 'manual' })}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { marginVertical: -8 },
  pinButton: { paddingHorizontal: 4 },
});
