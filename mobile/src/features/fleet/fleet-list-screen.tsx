import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { CardList } from '../../ui/card';
import { QueryFallback, StaleDataBanner } from '../../ui/query-state';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';

interface FleetListScreenProps<Item> {
  title: string;
  query: UseQueryResult<Item[]>;
  addButton: ReactNode;
  emptyState: ReactNode;
  renderRow: (item: Item) => ReactNode;
}

export function FleetListScreen<Item>({
  title,
  query,
  addButton,
  emptyState,
  renderRow,
}: FleetListScreenProps<Item>): ReactNode {
  const items = query.data;
  return (
    <Screen header={<ScreenHeader title={title} />} footer={addButton} onRefresh={query.refetch}>
      <StaleDataBanner query={query} />
      {!items && <QueryFallback query={query} />}
      {items && (items.length > 0 ? <CardList>{items.map(renderRow)}</CardList> : emptyState)}
    </Screen>
  );
}
