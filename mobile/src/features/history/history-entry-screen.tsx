import type { Incident, IncidentDetail } from '@dispatch/common/api/incidents';
import { MINUTE_MS } from '@dispatch/common/domain/durations';
import { useLocalSearchParams } from 'expo-router';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDateFormat } from '../../i18n/use-date-format';
import { useIncidentHistory } from '../../queries/history-queries';
import { useIncident } from '../../queries/incident-queries';
import { Card, Section } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { QueryFallback, StaleDataBanner } from '../../ui/query-state';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { ListSkeleton } from '../../ui/skeleton';
import { CitizenTimeline } from '../incident/citizen-timeline';
import { createIncidentMarker } from '../incident/incident-appearance';
import { IncidentSkeleton } from '../incident/incident-skeleton';
import {
  formatIncidentTitle,
  formatIncidentVillage,
  formatLocationSource,
} from '../incident/incident-text';
import { getBounds } from '../map/map-bounds';
import { ProvinceMap } from '../map/province-map';
import { IncidentMedia } from '../media/incident-media';
import { ProgressBadge } from './progress-badge';

const MAP_HEIGHT = 160;

/** Undefined when no unit arrived. */
function formatResponseTime(t: TFunction, incident: IncidentDetail): string | undefined {
  const arrival = incident.updates.find(({ status }) => status === 'on_scene');
  if (!arrival) return undefined;
  const durationMs = Date.parse(arrival.createdAt) - Date.parse(incident.requestedAt);
  return t('history.responseTime', { count: Math.max(1, Math.round(durationMs / MINUTE_MS)) });
}

function EntryHeader({ incident }: { incident: Incident }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const { type, requestedAt } = incident;
  return (
    <ScreenHeader
      title={t(`incident.type.${type}`)}
      subtitle={formatDate(requestedAt)}
      trailing={<ProgressBadge incident={incident} />}
    />
  );
}

interface EntrySummaryProps {
  incident: Incident;
  responseTime: string | undefined;
}

function EntrySummary({ incident, responseTime }: EntrySummaryProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Card isPadded={false}>
        <View style={{ height: MAP_HEIGHT }}>
          <ProvinceMap
            bounds={getBounds([incident])}
            markers={[createIncidentMarker(incident)]}
            isInteractive={false}
          />
        </View>
        <ListRow
          title={formatIncidentVillage(t, incident)}
          subtitle={responseTime ?? formatLocationSource(t, incident)}
        />
      </Card>
      {incident.description !== null && (
        <Card isPadded={false}>
          <ListRow title={formatIncidentTitle(t, incident)} subtitle={incident.description} />
        </Card>
      )}
    </>
  );
}

/** Without the detail, as on a first visit offline, it shows what the stored list holds. */
export function HistoryEntryScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useIncident(id);
  const { incidents } = useIncidentHistory({ isVisible: false });
  const detail = query.data;
  const incident = detail ?? incidents?.find((candidate) => candidate.id === id);
  return (
    <Screen
      header={incident ? <EntryHeader incident={incident} /> : <ScreenHeader />}
      onRefresh={query.refetch}
    >
      <StaleDataBanner query={query} />
      {incident && (
        <EntrySummary incident={incident} responseTime={detail && formatResponseTime(t, detail)} />
      )}
      {detail ? (
        <>
          <Section title={t('tracking.requestNumber', { number: detail.number })}>
            <Card>
              <CitizenTimeline incident={detail} />
            </Card>
          </Section>
          <IncidentMedia incident={detail} />
        </>
      ) : (
        <QueryFallback
          query={query}
          skeleton={incident ? <ListSkeleton /> : <IncidentSkeleton />}
        />
      )}
    </Screen>
  );
}
