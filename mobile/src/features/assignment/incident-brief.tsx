import type { IncidentDetail } from '@dispatch/common/api/incidents';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { INCIDENT_APPEARANCES } from '../incident/incident-appearance';
import { formatIncidentTitle } from '../incident/incident-text';

interface IncidentBriefProps {
  incident: IncidentDetail;
  maxLineCount: number;
}

export function IncidentBrief({ incident, maxLineCount }: IncidentBriefProps): ReactNode {
  const { t } = useTranslation();
  const { icon, tone } = INCIDENT_APPEARANCES[incident.type];
  return (
    <Row gap={12} align="flex-start">
      <IconTile icon={icon} tone={tone} />
      <Column flex={1}>
        <Text variant="label">{formatIncidentTitle(t, incident)}</Text>
        {incident.description === null ? (
          <Text variant="secondary">{t('assignment.noDescription')}</Text>
        ) : (
          <Text numberOfLines={maxLineCount}>{incident.description}</Text>
        )}
      </Column>
    </Row>
  );
}
