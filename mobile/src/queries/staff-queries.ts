import type { AddStaffRequest, StaffMember } from '@dispatch/common/api/staff';
import type { Role, User } from '@dispatch/common/api/users';
import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useServices } from '../app-context';
import { addStaffMember, changeRole, listStaff } from '../services/api/user-admin-endpoints';
import { STAFF_KEY } from '../services/query-keys';

export function useStaff(): UseQueryResult<StaffMember[]> {
  const { api } = useServices();
  return useQuery({ queryKey: [STAFF_KEY], queryFn: async () => (await listStaff(api)).items });
}

function useStaffMutation<Request>(
  mutationFn: (request: Request) => Promise<User>,
): UseMutationResult<User, Error, Request> {
  const { queryClient, session } = useServices();
  return useMutation({
    mutationFn,
    onSuccess(user) {
      // This has an effect only when dispatchers change their own role.
      session.updateUser(user);
      void queryClient.invalidateQueries({ queryKey: [STAFF_KEY] });
    },
  });
}

export function useAddStaffMember(): UseMutationResult<User, Error, AddStaffRequest> {
  const { api } = useServices();
  return useStaffMutation((request: AddStaffRequest) => addStaffMember(api, request));
}

export function useChangeRole(userId: string): UseMutationResult<User, Error, Role> {
  const { api } = useServices();
  return useStaffMutation((role: Role) => changeRole(api, userId, role));
}
