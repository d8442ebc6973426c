import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { MessageState } from '../../ui/message-state';
import { DEFAULT_FILTERS, isClosedFilter } from './queue-filters';
import type { QueueFilterProps } from './queue-props';

export function NoMatchesState({ filters, onChangeFilters }: QueueFilterProps): ReactNode {
  const { t } = useTranslation();
  const isClosed = isClosedFilter(filters.status);
  return (
    <MessageState
      icon={SearchX}
      title={t('queue.noMatchesTitle')}
      message={t('queue.noMatchesMessage')}
    >
      {!isClosed && Boolean(filters.search) && (
        <Button
          label={t('queue.searchClosed')}
          onPress={() => onChangeFilters({ ...filters, status: 'closed' })}
        />
      )}
      <Button
        label={t('queue.clearFilters')}
        variant="outline"
        onPress={() => onChangeFilters(DEFAULT_FILTERS)}
      />
    </MessageState>
  );
}
