import type { Village } from '@dispatch/common/api/province';
import { FlashList } from '@shopify/flash-list';
import Check from 'lucide-react-native/icons/check';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useVillages } from '../../queries/province-queries';
import { CardSegment } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { MessageState } from '../../ui/message-state';
import { QueryFallback } from '../../ui/query-state';
import { SearchField } from '../../ui/search-field';
import { SCREEN_MARGIN } from '../../ui/tokens';
import { createVillageSearch } from './search-villages';

export interface VillageListProps {
  selectedCode?: string;
  onSelect: (village: Village) => void;
}

/** A search field above the stored villages. It fills its parent and works offline. */
export function VillageList({ selectedCode, onSelect }: VillageListProps): ReactNode {
  const { t } = useTranslation();
  const villages = useVillages();
  const [query, setQuery] = useState('');
  const searchVillages = useMemo(() => createVillageSearch(villages.data ?? []), [villages.data]);
  const matches = searchVillages(query);
  return (
    <Column flex={1} gap={12} style={{ paddingHorizontal: SCREEN_MARGIN }}>
      <SearchField label={t('profile.village.search')} onChangeText={setQuery} autoFocus />
      {villages.data ? (
        <FlashList
          data={matches}
          keyExtractor={(village) => village.code}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{ paddingBottom: SCREEN_MARGIN }}
          renderItem={({ item, index }) => (
            <CardSegment isFirst={index === 0} isLast={index === matches.length - 1}>
              <ListRow
                title={item.name}
                subtitle={item.municipality}
                trailing={item.code === selectedCode && <Icon icon={Check} color="success" />}
                onPress={() => onSelect(item)}
              />
            </CardSegment>
          )}
          ListEmptyComponent={
            <MessageState
              icon={SearchX}
              title={t('profile.village.emptyTitle')}
              message={t('profile.village.emptyMessage')}
            />
          }
        />
      ) : (
        <QueryFallback query={villages} />
      )}
    </Column>
  );
}
