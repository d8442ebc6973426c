import type { Coordinates } from '@dispatch/common/domain/coordinates';
import type { ReportType } from '@dispatch/common/domain/incident-type';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useProvince } from '../../queries/province-queries';
import { Card } from '../../ui/card';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { Touchable } from '../../ui/touchable';
import { useIsLargeText } from '../../ui/use-is-large-text';
import { useTheme } from '../../ui/use-theme';
import { createIncidentMarker } from '../incident/incident-appearance';
import { PinPicker } from '../location/pin-picker';
import { useLocationName } from '../location/use-location-name';
import { getBounds } from '../map/map-bounds';
import { ProvinceMap } from '../map/province-map';
import { useMapCamera } from '../map/use-map-camera';

/** The map's default padding would leave a map this short no room for streets. */
const NO_PADDING = { top: 0, right: 0, bottom: 0, left: 0 };

interface SceneCardProps {
  type: ReportType;
  /** Null shows the whole province. */
  coordinates: Coordinates | null;
  /** Where `coordinates` come from. */
  sourceText: string;
  isUncertain?: boolean;
  isVillageCentroid?: boolean;
  /** True after an attempt to send the report without a required pin. */
  isInvalid: boolean;
  canUseOwnLocation: boolean;
  onChange: (pin: Coordinates) => void;
}

/** Where help will be sent. A tap opens the pin picker. */
export function SceneCard({
  type,
  coordinates,
  sourceText,
  isUncertain,
  isVillageCentroid,
  isInvalid,
  canUseOwnLocation,
  onChange,
}: SceneCardProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const locationName = useLocationName(coordinates);
  const [isPicking, setIsPicking] = useState(false);
  const markers = coordinates ? [createIncidentMarker({ ...coordinates, id: 'scene', type })] : [];
  const provinceBounds = useProvince().data?.bounds;
  const { camera } = useMapCamera(getBounds(markers) ?? provinceBounds, NO_PADDING);
  return (
    <Card isPadded={false} style={isInvalid && { borderWidth: 1.5, borderColor: colors.danger }}>
      <Touchable onPress={() => setIsPicking(true)}>
        <View aria-hidden style={styles.map}>
          <ProvinceMap camera={camera} markers={markers} isInteractive={false} />
        </View>
        <Row gap={12} isWrapping style={styles.summary}>
          <Column style={{ flexGrow: 1, flexBasis: isLargeText ? '100%' : 160 }}>
            <Text variant="label">{(coordinates && locationName) ?? t('report.sceneTitle')}</Text>
            <Text variant="secondary" color={isUncertain ? 'warning' : 'textSecondary'}>
              {sourceText}
            </Text>
          </Column>
          <Text variant="secondaryStrong" color="progress">
            {coordinates ? t('report.movePin') : t('report.setPin')}
          </Text>
        </Row>
      </Touchable>
      {isPicking && (
        <PinPicker
          initialCoordinates={coordinates}
          isMoveRequired={isVillageCentroid}
          canUseOwnLocation={canUseOwnLocation}
          onConfirm={onChange}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  map: { height: 140 },
  summary: { paddingHorizontal: 16, paddingVertical: 10 },
});
