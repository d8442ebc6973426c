import { router } from 'expo-router';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useReviewQueue } from '../../queries/review-queries';
import { Button } from '../../ui/button';
import { ListScreen } from '../../ui/list-screen';
import { MessageState } from '../../ui/message-state';
import { QueryFallback, StaleDataBanner } from '../../ui/query-state';
import { useRefresh } from '../../ui/use-refresh';
import { CitizenList } from './citizen-list';

export function ReviewQueueScreen(): ReactNode {
  const { t } = useTranslation();
  const queue = useReviewQueue();
  const refresh = useRefresh(queue.refetch);
  const count = queue.data?.totalCount;

  function renderContent(): ReactNode {
    if (!queue.data) return <QueryFallback query={queue} />;
    const { items, totalCount } = queue.data;
    if (items.length === 0) {
      return (
        <MessageState
          icon={ShieldCheck}
          tone="success"
          title={t('admin.review.emptyTitle')}
          message={t('admin.review.emptyMessage')}
        >
          <Button
            label={t('admin.search.title')}
            variant="outline"
            onPress={() => router.navigate('/citizens')}
          />
        </MessageState>
      );
    }
    const footnote = totalCount > items.length ? t('admin.review.truncated') : undefined;
    return <CitizenList users={items} footnote={footnote} {...refresh} />;
  }

  return (
    <ListScreen
      title={t('admin.review.title')}
      subtitle={count ? t('admin.review.waiting', { total: count }) : undefined}
    >
      <StaleDataBanner query={queue} />
      {renderContent()}
    </ListScreen>
  );
}
