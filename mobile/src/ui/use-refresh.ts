import { useState } from 'react';

/** Pull-to-refresh props. The spinner shows for a pull only, not for a background refetch. */
export function useRefresh(refetch?: () => Promise<unknown>): {
  refreshing: boolean;
  onRefresh: () => void;
} {
  const [refreshing, setRefreshing] = useState(false);
  return {
    refreshing,
    onRefresh() {
      setRefreshing(true);
      void refetch?.().finally(() => setRefreshing(false));
    },
  };
}
