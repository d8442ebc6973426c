import type { Incident } from '@dispatch/common/api/incidents';
import { isClosedStatus } from '@dispatch/common/domain/incident-status';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDateFormat } from '../../i18n/use-date-format';
import { IconTile } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { Touchable } from '../../ui/touchable';
import { INCIDENT_APPEARANCES } from '../incident/incident-appearance';
import { formatIncidentVillage } from '../incident/incident-text';
import { ProgressBadge } from './progress-badge';

export function HistoryRow({ incident }: { incident: Incident }): ReactNode {
  const { t } = useTranslation();
  const { formatListTime } = useDateFormat();
  const { id, type, status, requestedAt } = incident;
  const { icon, tone } = INCIDENT_APPEARANCES[type];
  const path = isClosedStatus(status) ? `/history/${id}` : `/tracking/${id}`;
  return (
    <Touchable onPress={() => router.navigate(path)}>
      <Row gap={12} align="flex-start" style={{ padding: 16 }}>
        <IconTile icon={icon} tone={tone} />
        <Column flex={1} gap={2}>
          <Row gap={4} justify="space-between" isWrapping>
            <Text variant="label">{t(`incident.type.${type}`)}</Text>
            <ProgressBadge incident={incident} />
          </Row>
          <Text variant="secondary" color="text">
            {formatIncidentVillage(t, incident)}
          </Text>
          <Text variant="secondary">{formatListTime(requestedAt)}</Text>
        </Column>
      </Row>
    </Touchable>
  );
}
