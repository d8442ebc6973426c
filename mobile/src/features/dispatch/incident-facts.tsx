import { formatCoordinates } from '@dispatch/common/domain/coordinates';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDateFormat } from '../../i18n/use-date-format';
import { CardList, Section } from '../../ui/card';
import { Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { CallRow } from '../incident/caller-card';
import { formatLocationSource } from '../incident/incident-text';
import { ReporterPositionBadge } from '../incident/reporter-position';
import type { IncidentProps } from './incident-props';

export function IncidentFacts({ incident }: IncidentProps): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime, formatTime } = useDateFormat();
  const { triage, reporter, reporterPosition, locatedAt, requestedAt } = incident;
  return (
    <Section title={t('dispatch.details')}>
      <CardList>
        <ListRow
          title={formatCoordinates(incident)}
          subtitle={`${formatLocationSource(t, incident)} · ${formatTime(locatedAt)}`}
        >
          {reporterPosition && (
            <Row>
              <ReporterPositionBadge position={reporterPosition} pin={incident} />
            </Row>
          )}
        </ListRow>
        {triage?.isDelayed && (
          <ListRow title={formatDateTime(requestedAt)} subtitle={t('dispatch.delayedHint')} />
        )}
        {reporter?.emergencyContactPhone ? (
          <CallRow title={t('incident.emergencyContact')} phone={reporter.emergencyContactPhone} />
        ) : null}
        {triage?.handlerName ? (
          <ListRow title={triage.handlerName} subtitle={t('dispatch.handler')} />
        ) : null}
        {triage?.isHidden && <ListRow title={t('dispatch.hiddenFromMap')} />}
      </CardList>
    </Section>
  );
}
