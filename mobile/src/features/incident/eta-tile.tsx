import type { TravelEstimate } from '@dispatch/common/api/routes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import { RADII } from '../../ui/tokens';
import { useTheme } from '../../ui/use-theme';
import { formatEtaMinutes } from './incident-text';

interface EtaTileProps {
  estimate: TravelEstimate;
  /** True when the unit's last position is old. */
  isStale?: boolean;
}

export function EtaTile({ estimate, isStale }: EtaTileProps): ReactNode {
  const { t } = useTranslation();
  const isMinimum = estimate.etaSource === 'straight_line';
  const tone = isMinimum || isStale ? 'warning' : 'progress';
  return (
    <Column
      accessible
      aria-label={t(isMinimum ? 'incident.minimumEtaLabel' : 'incident.etaLabel', {
        minutes: estimate.etaMinutes,
      })}
      align="center"
      style={[styles.tile, { backgroundColor: useTheme().tints[tone] }]}
    >
      <Text variant="display" color={tone} isTabular>
        {formatEtaMinutes(estimate)}
      </Text>
      <Text variant="caption" color={tone}>
        {t('common.minutesUnit')}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: 60,
    paddingHorizontal: 12,
    paddingTop: 4,
    paddingBottom: 8,
    borderRadius: RADII.button,
  },
});
