import { MAX_NAME_LENGTH } from '@dispatch/common/api/fields';
import { MAX_USER_SEARCH_RESULTS } from '@dispatch/common/api/verification';
import SearchX from 'lucide-react-native/icons/search-x';
import UserSearch from 'lucide-react-native/icons/user-search';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCitizenSearch } from '../../queries/review-queries';
import { ListScreen } from '../../ui/list-screen';
import { MessageState } from '../../ui/message-state';
import { QueryFallback } from '../../ui/query-state';
import { SearchField } from '../../ui/search-field';
import { useDebouncedValue } from '../../ui/use-debounced-value';
import { CitizenList } from './citizen-list';

function SearchResults({ query }: { query: string }): ReactNode {
  const { t } = useTranslation();
  const search = useCitizenSearch(useDebouncedValue(query));
  if (!search.isEnabled) {
    return (
      <MessageState
        icon={UserSearch}
        tone="success"
        title={t('admin.search.subtitle')}
        message={t('admin.search.message')}
      />
    );
  }
  if (!search.data) return <QueryFallback query={search} />;
  if (search.data.length === 0) {
    return (
      <MessageState
        icon={SearchX}
        title={t('admin.search.emptyTitle')}
        message={t('admin.search.emptyMessage')}
      />
    );
  }
  const isTruncated = search.data.length === MAX_USER_SEARCH_RESULTS;
  return (
    <CitizenList
      users={search.data}
      footnote={isTruncated ? t('admin.search.truncated') : undefined}
    />
  );
}

export function CitizenSearchScreen(): ReactNode {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  return (
    <ListScreen title={t('admin.search.title')}>
      <SearchField
        label={t('admin.search.label')}
        onChangeText={setQuery}
        maxLength={MAX_NAME_LENGTH}
        autoFocus
      />
      <SearchResults query={query.trim()} />
    </ListScreen>
  );
}
