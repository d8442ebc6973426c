import type { Incident } from '@dispatch/common/api/incidents';
import { formatCoordinates } from '@dispatch/common/domain/coordinates';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { QueryFallback } from '../../ui/query-state';
import { ListSkeleton } from '../../ui/skeleton';
import { CallRow } from '../incident/caller-card';
import { formatLocationSource } from '../incident/incident-text';

interface IncidentFallbackProps {
  query: UseQueryResult;
  /** The queue's copy of the incident, which lacks the details. */
  incident: Incident | undefined;
}

/** Until the details load, what the queue holds lets a dispatcher call back or radio a crew. */
export function IncidentFallback({ query, incident }: IncidentFallbackProps): ReactNode {
  const { t } = useTranslation();
  const { callerName, callerPhone } = incident?.triage ?? {};
  return (
    <>
      {incident && (
        <CardList>
          {callerPhone ? (
            <CallRow title={callerName ?? t('dispatch.unnamedCaller')} phone={callerPhone} />
          ) : null}
          <ListRow
            title={formatCoordinates(incident)}
            subtitle={formatLocationSource(t, incident)}
          />
        </CardList>
      )}
      <QueryFallback query={query} skeleton={<ListSkeleton rowCount={3} />} />
    </>
  );
}
