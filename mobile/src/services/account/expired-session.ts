import { hasQueuedRequest } from '../outbox/outbox-entries';
import { readStoredValue, writeStoredValue } from '../stored-value';
import type { AccountDependencies } from './account-dependencies';

const EXPIRED_SESSION_KEY = 'expired-session';

export interface ExpiredSession {
  phone: string;
  /** An SOS or report waits in the outbox until this number signs in again. */
  hasUnsentRequest: boolean;
}

/** Returns a function that reads the session that expired since the last sign-in, if any. */
export function trackExpiredSession({
  device: { privateStorage },
  outbox,
  session,
}: AccountDependencies): () => ExpiredSession | null {
  session.onExpiry(({ phone }) => {
    const hasUnsentRequest = hasQueuedRequest(outbox.store.getState());
    writeStoredValue(privateStorage, EXPIRED_SESSION_KEY, { phone, hasUnsentRequest });
  });
  session.onTokenChange(() => {
    if (session.store.getState()) privateStorage.remove(EXPIRED_SESSION_KEY);
  });
  return () => readStoredValue(privateStorage, EXPIRED_SESSION_KEY, null);
}
