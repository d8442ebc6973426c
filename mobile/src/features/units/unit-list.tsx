import type { Incident } from '@dispatch/common/api/incidents';
import type { Unit } from '@dispatch/common/api/units';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { CardSegment } from '../../ui/card';
import { SCREEN_MARGIN } from '../../ui/tokens';
import { useRefresh } from '../../ui/use-refresh';
import { UnitRow } from './unit-row';

interface UnitListProps {
  units: Unit[];
  incidents: Incident[];
  header: ReactElement;
  emptyState: ReactElement;
  onSelect: (unitId: string) => void;
  onRefresh: () => Promise<unknown>;
}

export function UnitList({
  units,
  incidents,
  header,
  emptyState,
  onSelect,
  onRefresh,
}: UnitListProps): ReactNode {
  return (
    <FlashList
      {...useRefresh(onRefresh)}
      data={units}
      keyExtractor={(unit) => unit.id}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: SCREEN_MARGIN, paddingBottom: SCREEN_MARGIN }}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      renderItem={({ item: unit, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === units.length - 1}>
          <UnitRow
            unit={unit}
            incident={incidents.find(({ id }) => id === unit.activeIncidentId)}
            onSelect={onSelect}
          />
        </CardSegment>
      )}
    />
  );
}
