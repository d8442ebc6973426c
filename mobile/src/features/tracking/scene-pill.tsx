import type { Incident } from '@dispatch/common/api/incidents';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { FLOATING_SHADOW, RADII } from '../../ui/tokens';
import { useTheme } from '../../ui/use-theme';
import { formatIncidentVillage } from '../incident/incident-text';

/** Names the village that dispatch has, which a map without tiles does not show. */
export function ScenePill({ incident }: { incident: Incident }): ReactNode {
  const { t } = useTranslation();
  return (
    <Row gap={6} style={[styles.pill, { backgroundColor: useTheme().colors.surface }]}>
      <Icon icon={MapPin} color="textSecondary" size={16} />
      <Text variant="secondaryStrong">{formatIncidentVillage(t, incident)}</Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexShrink: 1,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: RADII.card,
    boxShadow: FLOATING_SHADOW,
  },
});
