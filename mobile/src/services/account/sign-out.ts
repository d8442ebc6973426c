import { revokeToken } from '../api/account-endpoints';
import { hasErrorCode } from '../api/request-error';
import { readStoredValue, writeStoredValue } from '../stored-value';
import type { AccountDependencies } from './account-dependencies';
import { startRetryingTask } from './retrying-task';

const TOKENS_KEY = 'tokens-to-revoke';

/** Signing out needs no network: the token is stored until the server has revoked it. */
export function createSignOut(dependencies: AccountDependencies): () => Promise<void> {
  const { api, session } = dependencies;
  const storage = dependencies.device.privateStorage;
  const readTokens = (): string[] => readStoredValue(storage, TOKENS_KEY, []);

  const revokeStoredTokens = startRetryingTask(dependencies, async () => {
    for (const token of readTokens()) {
      await revokeToken(api, token).catch((error: unknown) => {
        if (!hasErrorCode(error, 'unauthenticated')) throw error;
      });
      writeStoredValue(
        storage,
        TOKENS_KEY,
        readTokens().filter((other) => other !== token),
      );
    }
  });

  return async () => {
    const token = session.store.getState()?.token;
    if (!token) return;
    writeStoredValue(storage, TOKENS_KEY, [...readTokens(), token]);
    await session.endSession();
    revokeStoredTokens();
  };
}
