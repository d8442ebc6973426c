import type { UseQueryResult } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MessageState } from '../../ui/message-state';
import { QueryFallback } from '../../ui/query-state';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';

interface EditedItemLoaderProps<Item> {
  query: UseQueryResult<Item[]>;
  /** Gets no item when the route's id is `new`. */
  renderEditor: (item?: Item) => ReactNode;
}

/** Finds the item that the route's id names. It keeps the item after a removal drops it from `query`. */
export function EditedItemLoader<Item extends { id: string }>({
  query,
  renderEditor,
}: EditedItemLoaderProps<Item>): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const listedItem = query.data?.find((item) => item.id === id);
  const [item, setItem] = useState(listedItem);
  if (listedItem && listedItem !== item) setItem(listedItem);
  if (item || id === 'new') return renderEditor(item);
  return (
    <Screen header={<ScreenHeader />}>
      {query.isSuccess && !query.isFetching ? (
        <MessageState
          icon={SearchX}
          title={t('common.errorTitle')}
          message={t('errors.not_found')}
        />
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}
