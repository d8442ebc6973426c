import type { UseQueryResult } from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatAge, formatError } from '../i18n/format';
import { isOutdated, type QueryFreshness } from '../queries/is-outdated';
import { hasErrorCode } from '../services/api/request-error';
import { Banner } from './banner';
import { Button } from './button';
import { ConnectionBanner } from './connection-state';
import { MessageState } from './message-state';
import { ListSkeleton } from './skeleton';
import { useNowMs } from './use-now';

type QueryStatus = Pick<UseQueryResult, 'error' | 'dataUpdatedAt'> & { refetch(): unknown };

/** What a screen shows in place of its content until `query` has data. */
export function QueryFallback({
  query,
  skeleton = <ListSkeleton />,
}: {
  query: QueryStatus;
  skeleton?: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  if (!query.error) return skeleton;
  const isOffline = hasErrorCode(query.error, 'unreachable');
  return (
    <MessageState
      icon={isOffline ? CloudOff : TriangleAlert}
      tone={isOffline ? 'warning' : 'danger'}
      title={t(isOffline ? 'common.offlineTitle' : 'common.errorTitle')}
      message={formatError(t, query.error)}
    >
      <Button
        label={t('common.retry')}
        icon={RefreshCw}
        variant="outline"
        onPress={query.refetch}
      />
    </MessageState>
  );
}

function DataAgeBanner({ query }: { query: Omit<QueryStatus, 'refetch'> }): ReactNode {
  const { t } = useTranslation();
  useNowMs();
  // dataUpdatedAt comes from the phone's clock, so it is compared with that clock.
  const age = formatAge(t, Math.max(0, Date.now() - query.dataUpdatedAt));
  if (!query.error)
    return <Banner tone="warning" icon={RefreshCw} title={t('common.staleFetching', { age })} />;
  const key = hasErrorCode(query.error, 'unreachable')
    ? 'common.staleOffline'
    : 'common.staleError';
  return <Banner tone="warning" icon={CloudOff} title={t(key, { age })} />;
}

/** Stands above content whose last refetch failed, and says how old the content is. */
export function StaleDataBanner({ query }: { query: QueryStatus }): ReactNode {
  return query.error && query.dataUpdatedAt > 0 ? <DataAgeBanner query={query} /> : null;
}

/** For content that must be live: says how old it is, or else that live updates are down. */
export function LiveDataBanner({ query }: { query: QueryFreshness }): ReactNode {
  if (query.dataUpdatedAt === 0) return null;
  return isOutdated(query) ? <DataAgeBanner query={query} /> : <ConnectionBanner />;
}
