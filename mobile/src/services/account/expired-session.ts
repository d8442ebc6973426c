import { isUnacknowledgedRejection } from '../outbox/outbox-state';
import type { OutboxWrite } from '../outbox/outbox-writes';
import { hasDraftContent } from '../report/report-draft';
import { openAccountQueries } from '../stored-queries';
import { readStoredValue, writeStoredValue } from '../stored-value';
import type { AccountDependencies } from './account-dependencies';

const EXPIRED_SESSION_KEY = 'expired-session';

export interface ExpiredSession {
  /** Absent when the phone has kept nothing of the account. */
  phone?: string;
  /** An SOS or report waits in the outbox until this number signs in again. */
  hasUnsentRequest: boolean;
}

interface StoredExpiry {
  /** Null when nothing was unsent. */
  account: { userId: string; phone: string; unsentRequests: OutboxWrite[] } | null;
}

function hasUnsentData({ outbox, reportDraft, uploadQueue }: AccountDependencies): boolean {
  return (
    outbox.store.getState().entries.length > 0 ||
    uploadQueue.store.getState().uploads.length > 0 ||
    hasDraftContent(reportDraft.store.getState())
  );
}

function deleteServerResponses({ device, outbox }: AccountDependencies, userId: string): void {
  openAccountQueries(device, userId).deleteResults();
  outbox.store.setState(({ outcomes }) => ({
    outcomes: outcomes.filter(isUnacknowledgedRejection),
  }));
}

/**
 * A rejected token can mean that the account was deleted on another phone, so only unsent data
 * stays. Returns a function that reads the session that expired since the last sign-in, if any.
 */
export function trackExpiredSession(
  dependencies: AccountDependencies,
): () => ExpiredSession | null {
  const { outbox, session } = dependencies;
  const storage = dependencies.device.privateStorage;
  const readExpiry = (): StoredExpiry | null => readStoredValue(storage, EXPIRED_SESSION_KEY, null);
  const writeExpiry = (expiry: StoredExpiry): void =>
    writeStoredValue(storage, EXPIRED_SESSION_KEY, expiry);

  session.onExpiry(({ user, isAccountDeleted }) => {
    const { entries } = outbox.store.getState();
    const unsentRequests = entries.filter(({ kind }) => kind === 'incident');
    const shouldKeepData = isAccountDeleted
      ? unsentRequests.length > 0
      : hasUnsentData(dependencies);
    if (shouldKeepData) {
      deleteServerResponses(dependencies, user.id);
      writeExpiry({ account: { userId: user.id, phone: user.phone, unsentRequests } });
    } else {
      session.deleteAccountData(user.id);
      if (!isAccountDeleted) writeExpiry({ account: null });
    }
  });

  session.onTokenChange(() => {
    const user = session.store.getState()?.user;
    if (!user) return;
    const account = readExpiry()?.account;
    // The number of a deleted account gets a new user id, which takes over its requests.
    if (account?.phone === user.phone && account.userId !== user.id) {
      for (const request of account.unsentRequests) outbox.enqueue(request);
      session.deleteAccountData(account.userId);
    }
    storage.remove(EXPIRED_SESSION_KEY);
  });

  return () => {
    const expiry = readExpiry();
    if (!expiry) return null;
    const { phone, unsentRequests = [] } = expiry.account ?? {};
    return { phone, hasUnsentRequest: unsentRequests.length > 0 };
  };
}
