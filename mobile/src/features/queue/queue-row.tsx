import { ACKNOWLEDGEMENT_TIMEOUT_MS, type Incident } from '@dispatch/common/api/incidents';
import { isClosedStatus } from '@dispatch/common/domain/incident-status';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatTimer } from '../../i18n/format';
import { useDateFormat } from '../../i18n/use-date-format';
import { Badge } from '../../ui/badge';
import { CardSegment } from '../../ui/card';
import { IconTile } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import type { ColorName } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { useHasElapsed } from '../../ui/use-has-elapsed';
import { useIsLargeText } from '../../ui/use-is-large-text';
import { useAgeMs } from '../../ui/use-now';
import { useTheme } from '../../ui/use-theme';
import { INCIDENT_APPEARANCES } from '../incident/incident-appearance';
import { formatIncidentTitle, formatIncidentVillage } from '../incident/incident-text';
import { HandlerInitials } from './incident-handler';
import { QueueRowBadges } from './queue-row-badges';
import { getQueueSection, getWaitingSince } from './queue-sections';

const TIMER_COLORS = {
  new: 'text',
  receiptOverdue: 'danger',
  confirm: 'warning',
  waiting: 'warning',
  inProgress: 'textSecondary',
} as const;

function AgeTimer({ since, color }: { since: string; color: ColorName }): ReactNode {
  return (
    <Text variant="label" color={color} isTabular>
      {formatTimer(useAgeMs(since))}
    </Text>
  );
}

function ClosureSummary({
  incident: { status, outcome, createdAt },
}: {
  incident: Incident;
}): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useDateFormat();
  return (
    <Row gap={8} isWrapping>
      <Badge
        tone={outcome === 'assisted' ? 'success' : 'neutral'}
        label={outcome ? t(`dispatch.outcome.${outcome}`) : t(`incident.progress.${status}`)}
      />
      <Text variant="secondary">{formatDateTime(createdAt)}</Text>
    </Row>
  );
}

interface QueueRowProps {
  incident: Incident;
  reportCount: number;
  isFirst: boolean;
  isLast: boolean;
  isSelected: boolean;
  onOpen: (incidentId: string) => void;
}

export const QueueRow = memo(function QueueRow({
  incident,
  reportCount,
  isFirst,
  isLast,
  isSelected,
  onOpen,
}: QueueRowProps): ReactNode {
  const { t } = useTranslation();
  const { colors, tints } = useTheme();
  const { icon, tone } = INCIDENT_APPEARANCES[incident.type];
  const isOverdue = useHasElapsed(incident.triage?.unacknowledgedSince, ACKNOWLEDGEMENT_TIMEOUT_MS);
  const isLargeText = useIsLargeText();
  const isClosed = isClosedStatus(incident.status);
  const timerColor = isOverdue ? 'danger' : TIMER_COLORS[getQueueSection(incident)];
  return (
    <CardSegment
      isFirst={isFirst}
      isLast={isLast}
      style={[
        isOverdue && { backgroundColor: tints.danger },
        isSelected && { backgroundColor: tints.progress },
      ]}
    >
      {isOverdue && <View style={[styles.stripe, { backgroundColor: colors.danger }]} />}
      <Touchable aria-selected={isSelected} onPress={() => onOpen(incident.id)} style={styles.row}>
        {!isLargeText && <IconTile icon={icon} tone={tone} />}
        <Column flex={1} gap={6}>
          <Row gap={8} align="flex-start">
            <Column flex={1}>
              <Text variant="label">{formatIncidentTitle(t, incident)}</Text>
              <Text variant="secondary">{formatIncidentVillage(t, incident)}</Text>
            </Column>
            <Column align="flex-end">
              {!isClosed && <AgeTimer since={getWaitingSince(incident)} color={timerColor} />}
              <Text variant="secondary" isTabular>
                #{incident.number}
              </Text>
            </Column>
          </Row>
          {incident.description !== null && (
            <Text variant="secondary" color="text" numberOfLines={1} style={styles.description}>
              {incident.description}
            </Text>
          )}
          {isClosed ? (
            <ClosureSummary incident={incident} />
          ) : (
            <QueueRowBadges incident={incident} reportCount={reportCount} isOverdue={isOverdue} />
          )}
        </Column>
        {!isLargeText && !isClosed && <HandlerInitials incident={incident} />}
      </Touchable>
    </CardSegment>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 12, paddingHorizontal: 14, paddingVertical: 12 },
  stripe: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 4 },
  description: { marginTop: -4 },
});
