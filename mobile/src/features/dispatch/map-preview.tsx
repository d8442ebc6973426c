import type { Incident } from '@dispatch/common/api/incidents';
import { router } from 'expo-router';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../ui/badge';
import { Card } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { MaxFontScaleContext } from '../../ui/text';
import { BAR_MAX_FONT_SCALES, RADII } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { useIsShortScreen } from '../../ui/use-is-short-screen';
import { useTheme } from '../../ui/use-theme';
import { IncidentMap } from '../incident/incident-map';
import { formatLocationSource } from '../incident/incident-text';
import { useStreetCamera } from '../incident/use-street-camera';
import type { MapMarker } from '../map/map-overlays';

export function MapPreview({
  incident,
  markers,
}: {
  incident: Incident;
  markers?: MapMarker[];
}): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  // On a short screen the first Assign button must stay in view.
  const height = useIsShortScreen() ? 124 : 168;
  const streetCamera = useStreetCamera(incident);
  const needsWiderView = incident.assignments.length > 0 || incident.isLowAccuracy;
  return (
    <Touchable
      aria-label={t('dispatch.expandMap')}
      onPress={() => router.navigate(`/incident-map/${incident.id}`)}
    >
      <Card isPadded={false} style={{ height }}>
        <IncidentMap
          incident={incident}
          markers={markers}
          camera={needsWiderView ? undefined : streetCamera}
          isInteractive={false}
          topInset={16}
        />
        <Row gap={8} align="flex-start" justify="space-between" style={styles.overlay}>
          <View style={styles.badge}>
            <MaxFontScaleContext value={BAR_MAX_FONT_SCALES.header}>
              <Badge
                tone={incident.isLowAccuracy ? 'warning' : 'success'}
                icon={LocateFixed}
                label={formatLocationSource(t, incident)}
              />
            </MaxFontScaleContext>
          </View>
          <View style={[styles.expandIcon, { backgroundColor: colors.surface }]}>
            <Icon icon={Maximize2} size={16} />
          </View>
        </Row>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', top: 10, left: 10, right: 10 },
  badge: { flexShrink: 1 },
  expandIcon: { padding: 8, borderRadius: RADII.pill },
});
