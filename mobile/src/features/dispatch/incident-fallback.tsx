import type { Incident } from '@dispatch/common/api/incidents';
import { formatCoordinates } from '@dispatch/common/domain/coordinates';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { QueryFallback } from '../../ui/query-state';
import { ListSkeleton } from '../../ui/skeleton';
import { Text } from '../../ui/text';
import { useIsTablet } from '../../ui/use-is-tablet';
import { CallRow } from '../incident/caller-card';
import { formatLocationSource } from '../incident/incident-text';
import { MapPreview } from './map-preview';

interface IncidentFallbackProps {
  query: UseQueryResult;
  /** The queue's copy of the incident, which lacks the details. */
  summary: Incident | undefined;
}

/** Until the details load, what the queue holds lets a dispatcher call back or radio a crew. */
export function IncidentFallback({ query, summary }: IncidentFallbackProps): ReactNode {
  const { t } = useTranslation();
  const isTablet = useIsTablet();
  if (!summary) return <QueryFallback query={query} />;
  const { description, triage } = summary;
  return (
    <>
      {!isTablet && <MapPreview incident={summary} />}
      {description !== null && <Text selectable>{description}</Text>}
      <CardList>
        {triage?.callerPhone ? (
          <CallRow
            title={triage.callerName ?? t('dispatch.unnamedCaller')}
            phone={triage.callerPhone}
          />
        ) : null}
        <ListRow title={formatCoordinates(summary)} subtitle={formatLocationSource(t, summary)} />
      </CardList>
      <QueryFallback query={query} skeleton={<ListSkeleton rowCount={3} />} />
    </>
  );
}
