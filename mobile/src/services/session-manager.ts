import type { Session } from '@dispatch/common/api/auth';
import type { User } from '@dispatch/common/api/users';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Device, Unsubscribe } from './device';
import { createEmitter } from './emitter';
import { readStoredValue, writeStoredValue } from './stored-value';

const USER_KEY = 'user';

interface SessionExpiry {
  user: User;
  /** False for a deletion on another phone, which the server's 401 does not reveal. */
  isAccountDeleted: boolean;
}

export interface SessionManager {
  store: StoreApi<Session | null>;
  startSession(session: Session): void;
  updateUser(user: User): void;
  /** For a token that the server rejects. The `onExpiry` listeners decide what data stays. */
  expireSession(): Promise<void>;
  /** Also deletes the account's data. */
  endSession(): Promise<void>;
  /** Deletes every value and file that the account has stored on this phone. */
  deleteAccountData(userId: string): void;
  /** While true, a rejected token means that the account is deleted. */
  setDeletionPending(isPending: boolean): void;
  /** Called on sign-in, sign-out and expiry, and when the token's user gets another role. */
  onTokenChange(listener: () => void): Unsubscribe;
  /** Called before an expired session ends, while the account's stores can still be read. */
  onExpiry(listener: (expiry: SessionExpiry) => void): Unsubscribe;
  /** A store that is saved on every change, encrypted, and separate for each account. */
  createAccountStore<State>(name: string, initialState: State): StoreApi<State>;
}

export function getAccountKey(userId: string, name: string): string {
  return `account/${userId}/${name}`;
}

export function createSessionManager({
  privateStorage,
  tokenStorage,
  mediaFiles,
}: Device): SessionManager {
  const store = createStore<Session | null>(() => {
    // The iOS keychain outlives an uninstall, so a token without a stored user is not a session.
    const user = readStoredValue<User | null>(privateStorage, USER_KEY, null);
    const token = tokenStorage.readToken();
    return user && token ? { user, token } : null;
  });

  const expiries = createEmitter<SessionExpiry>();
  let isDeletionPending = false;

  function onTokenChange(listener: () => void): Unsubscribe {
    return store.subscribe((session, previous) => {
      const hasRoleChanged = session?.user.role !== previous?.user.role;
      if (session?.token !== previous?.token || hasRoleChanged) listener();
    });
  }

  function deleteAccountData(userId: string): void {
    mediaFiles.deleteDirectory(userId);
    const prefix = getAccountKey(userId, '');
    for (const key of privateStorage.getAllKeys()) {
      if (key.startsWith(prefix)) privateStorage.remove(key);
    }
  }

  /** The role has its own key, because it can also change between an expiry and a sign-in. */
  function storeUser(user: User): void {
    const roleKey = getAccountKey(user.id, 'role');
    const previousRole = readStoredValue(privateStorage, roleKey, user.role);
    if (previousRole !== 'citizen' && previousRole !== user.role) deleteAccountData(user.id);
    writeStoredValue(privateStorage, roleKey, user.role);
    writeStoredValue(privateStorage, USER_KEY, user);
  }

  async function deleteCredentials(): Promise<void> {
    privateStorage.remove(USER_KEY);
    store.setState(null, true);
    await tokenStorage.deleteToken();
  }

  async function endSession(): Promise<void> {
    const user = store.getState()?.user;
    if (!user) return;
    deleteAccountData(user.id);
    await deleteCredentials();
  }

  function createAccountStore<State>(name: string, initialState: State): StoreApi<State> {
    function readState(): State {
      const session = store.getState();
      if (!session) return initialState;
      return readStoredValue(privateStorage, getAccountKey(session.user.id, name), initialState);
    }
    const accountStore = createStore<State>(readState);
    accountStore.subscribe((state) => {
      const session = store.getState();
      if (session) writeStoredValue(privateStorage, getAccountKey(session.user.id, name), state);
    });
    onTokenChange(() => accountStore.setState(readState(), true));
    return accountStore;
  }

  return {
    store,
    startSession(session) {
      tokenStorage.writeToken(session.token);
      isDeletionPending = false;
      storeUser(session.user);
      store.setState(session, true);
    },
    updateUser(user) {
      if (store.getState()?.user.id !== user.id) return;
      storeUser(user);
      store.setState({ user });
    },
    async expireSession() {
      const user = store.getState()?.user;
      if (!user) return;
      const isAccountDeleted = isDeletionPending || Boolean(user.deletionRequestedAt);
      expiries.emit({ user, isAccountDeleted });
      await deleteCredentials();
    },
    endSession,
    deleteAccountData,
    setDeletionPending(isPending) {
      isDeletionPending = isPending;
    },
    onTokenChange,
    onExpiry: expiries.subscribe,
    createAccountStore,
  };
}
