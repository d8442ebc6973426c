import type { Incident } from '@dispatch/common/api/incidents';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useOpenIncidents } from '../../queries/incident-queries';
import { Banner } from '../../ui/banner';
import { Column } from '../../ui/layout';
import { LiveDataBanner, QueryFallback } from '../../ui/query-state';
import { Screen } from '../../ui/screen';
import { MaxFontScaleContext } from '../../ui/text';
import { BAR_MAX_FONT_SCALES, SCREEN_MARGIN } from '../../ui/tokens';
import { ClosedIncidentList } from './closed-incident-list';
import { OpenIncidentList } from './open-incident-list';
import { QueueFilterBar } from './queue-filter-bar';
import {
  DEFAULT_FILTERS,
  filterIncidents,
  isClosedFilter,
  type QueueFilters,
} from './queue-filters';
import { QueueHeader } from './queue-header';
import type { QueueSelectionProps } from './queue-props';
import { isUnacknowledged } from './queue-sections';

function countHiddenNewIncidents(incidents: Incident[], filters: QueueFilters): number {
  const newIncidents = incidents.filter(isUnacknowledged);
  const showsNewSection = filters.status === 'open' || filters.status === 'new';
  return (
    newIncidents.length - (showsNewSection ? filterIncidents(newIncidents, filters).length : 0)
  );
}

export function QueuePane(selection: QueueSelectionProps): ReactNode {
  const { t } = useTranslation();
  const query = useOpenIncidents();
  const [filters, setFilters] = useState(DEFAULT_FILTERS);
  const filterProps = { filters, onChangeFilters: setFilters };
  const hiddenCount = countHiddenNewIncidents(query.data ?? [], filters);

  function renderList(): ReactNode {
    if (isClosedFilter(filters.status))
      return <ClosedIncidentList {...filterProps} {...selection} />;
    if (!query.data) {
      return (
        <ScrollView contentContainerStyle={styles.fallback}>
          <QueryFallback query={query} />
        </ScrollView>
      );
    }
    // The key returns the list to its top whenever a filter changes.
    return (
      <OpenIncidentList
        key={JSON.stringify(filters)}
        {...filterProps}
        {...selection}
        incidents={query.data}
        onRefresh={query.refetch}
      />
    );
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <Column gap={4}>
          <MaxFontScaleContext value={BAR_MAX_FONT_SCALES.header}>
            <QueueHeader {...filterProps} />
            <QueueFilterBar {...filterProps} incidents={query.data} />
          </MaxFontScaleContext>
          <Column gap={8} style={styles.banners}>
            <LiveDataBanner query={query} />
            {hiddenCount > 0 && (
              <Banner
                tone="danger"
                icon={BellRing}
                title={t('queue.hiddenNew', { count: hiddenCount })}
                onPress={() => setFilters(DEFAULT_FILTERS)}
              />
            )}
          </Column>
        </Column>
      }
    >
      {renderList()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  banners: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: 4 },
  fallback: { flexGrow: 1, paddingHorizontal: SCREEN_MARGIN },
});
