import type { DeletionResult } from '@dispatch/common/api/users';
import { deleteAccount, getCurrentUser } from '../api/account-endpoints';
import { hasErrorCode } from '../api/request-error';
import type { AccountDependencies } from './account-dependencies';

export async function requestAccountDeletion({
  api,
  session,
}: Pick<AccountDependencies, 'api' | 'session'>): Promise<DeletionResult> {
  // Another request can get its 401 before this one gets its response.
  session.setDeletionPending(true);
  const result = await deleteAccount(api).catch((error: unknown) => {
    // Without a response, the account may have been deleted all the same.
    session.setDeletionPending(hasErrorCode(error, 'unreachable'));
    throw error;
  });
  if (result.isDeleted) await session.endSession();
  else session.updateUser(await getCurrentUser(api));
  session.setDeletionPending(false);
  return result;
}
