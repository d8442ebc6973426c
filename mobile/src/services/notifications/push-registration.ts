import { savePushToken } from '../api/notification-endpoints';
import type { Services } from '../create-services';

/** Sends the phone's push token once per launch and session, and retries until that succeeds. */
export function startPushRegistration({
  api,
  session,
  realtime,
  device: { notifications },
}: Pick<Services, 'api' | 'session' | 'realtime' | 'device'>): void {
  let registeredSessionToken: string | undefined;

  // A token needs no permission, so one that the user grants later takes effect at once.
  async function registerPushToken(): Promise<void> {
    const sessionToken = session.store.getState()?.token;
    if (!sessionToken || sessionToken === registeredSessionToken) return;
    const pushToken = await notifications.getPushToken();
    if (pushToken) await savePushToken(api, pushToken);
    registeredSessionToken = sessionToken;
  }

  realtime.onRefetchNeeded(() =>
    registerPushToken().catch((error: Error) => console.warn('Push registration failed', error)),
  );
}
