import type { Incident } from '@dispatch/common/api/incidents';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactElement, type ReactNode, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../ui/button';
import { ConnectionBadge } from '../../ui/connection-state';
import { Column } from '../../ui/layout';
import { MessageState } from '../../ui/message-state';
import { FLOATING_SHADOW, RADII, SCREEN_MARGIN } from '../../ui/tokens';
import { useRefresh } from '../../ui/use-refresh';
import { NoMatchesState } from './no-matches-state';
import { listFilteredEntries } from './queue-filters';
import type { QueueFilterProps, QueueSelectionProps } from './queue-props';
import { QueueRow } from './queue-row';
import { QueueSectionHeader } from './queue-section-header';
import { buildQueueItems, type QueueItem, type QueueSection } from './queue-sections';
import { useTouchHold } from './use-touch-hold';

const TOP_OFFSET_THRESHOLD = 40;

interface OpenIncidentListProps extends QueueFilterProps, QueueSelectionProps {
  incidents: Incident[];
  onRefresh: () => Promise<unknown>;
}

export function OpenIncidentList({
  incidents,
  onRefresh,
  filters,
  onChangeFilters,
  selectedId,
  onOpenIncident,
}: OpenIncidentListProps): ReactNode {
  const { t } = useTranslation();
  const refresh = useRefresh(onRefresh);
  const listRef = useRef<FlashListRef<QueueItem>>(null);
  const [isAtTop, setIsAtTop] = useState(true);
  const [isPastNewSection, setIsPastNewSection] = useState(false);
  const [collapsedSections, setCollapsedSections] = useState<QueueSection[]>([]);
  const { value: heldIncidents, startHold, endHold } = useTouchHold(incidents);
  const entries = useMemo(
    () => listFilteredEntries(heldIncidents, filters),
    [heldIncidents, filters],
  );
  const items = useMemo(
    () => buildQueueItems(entries, collapsedSections),
    [entries, collapsedSections],
  );
  const newCount = entries.filter(({ section }) => section === 'new').length;

  function toggleSection(section: QueueSection): void {
    setCollapsedSections((sections) =>
      sections.includes(section)
        ? sections.filter((other) => other !== section)
        : [...sections, section],
    );
  }

  function renderItem({ item }: { item: QueueItem }): ReactElement {
    if (item.type === 'header') {
      return (
        <QueueSectionHeader
          section={item.key}
          rowCount={item.rowCount}
          isCollapsed={item.isCollapsed}
          onToggle={toggleSection}
        />
      );
    }
    return (
      <QueueRow
        incident={item.incident}
        reportCount={item.reportCount}
        isFirst={item.isFirst}
        isLast={item.isLast}
        isSelected={item.incident.id === selectedId}
        onOpen={onOpenIncident}
      />
    );
  }

  return (
    <Column flex={1} onTouchStart={startHold} onTouchEnd={endHold} onTouchCancel={endHold}>
      <FlashList
        {...refresh}
        ref={listRef}
        data={items}
        renderItem={renderItem}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        // At the top, keeping the visible rows in place would put a new request above the screen.
        maintainVisibleContentPosition={{ disabled: isAtTop }}
        onScroll={({ nativeEvent }) => {
          setIsAtTop(nativeEvent.contentOffset.y < TOP_OFFSET_THRESHOLD);
          setIsPastNewSection((listRef.current?.getFirstVisibleIndex() ?? 0) > newCount);
        }}
        onScrollBeginDrag={startHold}
        onScrollEndDrag={endHold}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.list}
        ListEmptyComponent={
          heldIncidents.length === 0 && !filters.search ? (
            <MessageState
              icon={CircleCheck}
              tone="success"
              title={t('queue.emptyTitle')}
              message={t('queue.emptyMessage')}
            >
              <ConnectionBadge />
            </MessageState>
          ) : (
            <NoMatchesState filters={filters} onChangeFilters={onChangeFilters} />
          )
        }
      />
      {isPastNewSection && newCount > 0 && (
        <Button
          label={t('queue.newCount', { newCount })}
          icon={ArrowUp}
          variant="danger"
          size="small"
          onPress={() => listRef.current?.scrollToOffset({ offset: 0 })}
          style={styles.jumpButton}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, paddingHorizontal: SCREEN_MARGIN, paddingBottom: SCREEN_MARGIN },
  jumpButton: {
    position: 'absolute',
    top: 8,
    alignSelf: 'center',
    borderRadius: RADII.pill,
    boxShadow: FLOATING_SHADOW,
  },
});
