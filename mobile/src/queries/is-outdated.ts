import { MINUTE_MS } from '@dispatch/common/domain/durations';
import type { UseQueryResult } from '@tanstack/react-query';

const MAX_CURRENT_DATA_AGE_MS = 2 * MINUTE_MS;

export type QueryFreshness = Pick<UseQueryResult, 'dataUpdatedAt' | 'error' | 'isFetching'>;

/**
 * True when the data must not read as current. On weak signal a refetch takes half a minute to
 * fail, and the stored result that shows meanwhile can be days old.
 */
export function isOutdated({ dataUpdatedAt, error, isFetching }: QueryFreshness): boolean {
  return error !== null || (isFetching && Date.now() - dataUpdatedAt > MAX_CURRENT_DATA_AGE_MS);
}
