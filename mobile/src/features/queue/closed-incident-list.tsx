import { isClosedStatus } from '@dispatch/common/domain/incident-status';
import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useClosedIncidents } from '../../queries/dispatch-queries';
import { Button } from '../../ui/button';
import { ErrorBanner } from '../../ui/error-banner';
import { Column } from '../../ui/layout';
import { QueryFallback } from '../../ui/query-state';
import { SCREEN_MARGIN } from '../../ui/tokens';
import { useDebouncedValue } from '../../ui/use-debounced-value';
import { useRefresh } from '../../ui/use-refresh';
import { NoMatchesState } from './no-matches-state';
import type { QueueFilterProps, QueueSelectionProps } from './queue-props';
import { QueueRow } from './queue-row';

export function ClosedIncidentList({
  filters,
  onChangeFilters,
  selectedId,
  onOpenIncident,
}: QueueFilterProps & QueueSelectionProps): ReactNode {
  const { t } = useTranslation();
  const { status, type, municipality } = filters;
  const search = useDebouncedValue(filters.search);
  const query = useClosedIncidents({
    search,
    type,
    municipality,
    status: isClosedStatus(status) ? status : undefined,
  });
  const refresh = useRefresh(query.refetch);
  const incidents = query.data ?? [];
  return (
    <FlashList
      {...refresh}
      data={incidents}
      renderItem={({ item, index }) => (
        <QueueRow
          incident={item}
          reportCount={1}
          isFirst={index === 0}
          isLast={index === incidents.length - 1}
          isSelected={item.id === selectedId}
          onOpen={onOpenIncident}
        />
      )}
      keyExtractor={(incident) => incident.id}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.list}
      ListEmptyComponent={
        query.data ? (
          <NoMatchesState filters={filters} onChangeFilters={onChangeFilters} />
        ) : (
          <QueryFallback query={query} />
        )
      }
      ListFooterComponent={
        <Column gap={8} style={styles.footer}>
          <ErrorBanner error={query.data && query.error} />
          {query.hasNextPage && (
            <Button
              label={t('queue.loadOlder')}
              variant="outline"
              isLoading={query.isFetchingNextPage}
              onPress={query.fetchNextPage}
            />
          )}
        </Column>
      }
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 4 },
  footer: { paddingVertical: 12 },
});
