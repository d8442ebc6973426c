import { useQuery } from '@tanstack/react-query';
import { useServices, useUser } from '../app-context';
import { getCurrentUser } from '../services/api/account-endpoints';
import { CURRENT_USER_KEY } from '../services/query-keys';

/** Keeps the session's user current, so that a new role or verification takes effect. */
export function useUserRefresh(): void {
  const { api, session } = useServices();
  const userId = useUser()?.id;
  useQuery({
    queryKey: [CURRENT_USER_KEY, userId],
    enabled: userId !== undefined,
    async queryFn() {
      const user = await getCurrentUser(api);
      session.updateUser(user);
      return user;
    },
  });
}
