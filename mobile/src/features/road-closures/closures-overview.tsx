import type { RoadClosure } from '@dispatch/common/api/road-closures';
import type { UseQueryResult } from '@tanstack/react-query';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../ui/banner';
import { ModalSheet } from '../../ui/modal-sheet';
import { QueryFallback } from '../../ui/query-state';
import { ListSkeleton } from '../../ui/skeleton';
import { useIsLargeText } from '../../ui/use-is-large-text';
import { ClosureList } from './closure-list';

interface ClosuresOverviewProps {
  query: UseQueryResult;
  closures: RoadClosure[];
  onSelect: (closure: RoadClosure) => void;
}

export function ClosuresOverview({ query, closures, onSelect }: ClosuresOverviewProps): ReactNode {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const [isListOpen, setIsListOpen] = useState(false);
  if (!query.data) return <QueryFallback query={query} skeleton={<ListSkeleton rowCount={1} />} />;
  if (closures.length === 0) {
    return (
      <Banner
        tone="success"
        icon={CircleCheck}
        title={t('roadClosures.emptyTitle')}
        message={isLargeText ? undefined : t('roadClosures.emptyMessage')}
      />
    );
  }
  const title = t('roadClosures.closedCount', { count: closures.length });
  return (
    <>
      <Banner
        tone="danger"
        icon={CircleMinus}
        title={title}
        message={t('roadClosures.listHint')}
        onPress={() => setIsListOpen(true)}
      />
      {isListOpen && (
        <ModalSheet title={title} onClose={() => setIsListOpen(false)}>
          <ClosureList closures={closures} onSelect={onSelect} />
        </ModalSheet>
      )}
    </>
  );
}
