import type { ManagedAlert } from '@dispatch/common/api/alerts';
import { router } from 'expo-router';
import type { Feature } from 'geojson';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../ui/layout';
import { useIsTablet } from '../../ui/use-is-tablet';
import { useTheme } from '../../ui/use-theme';
import { createAlertOverlay } from '../alerts/alert-appearance';
import { ProvinceMap } from '../map/province-map';

interface AlertDeskLayoutProps {
  publishedAlerts: ManagedAlert[];
  children: ReactNode;
}

function openPressedAlert([feature]: Feature[]): void {
  const alertId = feature?.properties?.alertId;
  if (alertId) router.navigate(`/managed-alerts/${alertId}`);
}

/** A tablet shows the areas that residents see on a map beside `children`. */
export function AlertDeskLayout({ publishedAlerts, children }: AlertDeskLayoutProps): ReactNode {
  const theme = useTheme();
  const isTablet = useIsTablet();
  return (
    <Row flex={1} gap={1} align="stretch" style={{ backgroundColor: theme.colors.border }}>
      <View style={isTablet ? styles.sidePane : styles.fullPane}>{children}</View>
      {isTablet && (
        <ProvinceMap
          overlays={[createAlertOverlay(publishedAlerts, theme)]}
          onPress={(_coordinates, features) => openPressedAlert(features)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  sidePane: { width: 440 },
  fullPane: { flex: 1 },
});
