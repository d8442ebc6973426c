import type { Preferences } from '@dispatch/common/api/users';
import { savePreferences } from '../api/account-endpoints';
import type { AccountDependencies } from './account-dependencies';
import { startRetryingTask } from './retrying-task';

/** A change applies to the phone at once, and reaches the server when there is a connection. */
export function createPreferenceUpdater(
  dependencies: AccountDependencies,
): (changes: Partial<Preferences>) => void {
  const { api, session, i18n } = dependencies;
  const unsentChanges = session.createAccountStore<Partial<Preferences>>('preferences', {});

  const sendChanges = startRetryingTask(dependencies, async () => {
    const changes = unsentChanges.getState();
    if (Object.keys(changes).length === 0) return;
    const user = await savePreferences(api, changes);
    // A change made during the request is sent by the next run.
    if (unsentChanges.getState() !== changes) return;
    unsentChanges.setState({}, true);
    session.updateUser(user);
  });
  session.onTokenChange(sendChanges);

  return (changes) => {
    if (changes.language) void i18n.changeLanguage(changes.language);
    const user = session.store.getState()?.user;
    if (!user) return;
    session.updateUser({ ...user, ...changes });
    unsentChanges.setState(changes);
    sendChanges();
  };
}
