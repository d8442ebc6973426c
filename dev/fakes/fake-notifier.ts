import type { Notifier } from '@dispatch/server/features/notifications/notifier';

interface FakeNotifier extends Notifier {
  messages: Record<string, string>[];
}

export function createFakeNotifier(): FakeNotifier {
  const messages: FakeNotifier['messages'] = [];
  return {
    messages,
    async send(userId, message) {
      messages.push({ userId, ...message });
    },
    async sendIncidentNotification(userIds, message) {
      messages.push(...userIds.map((userId) => ({ userId, ...message })));
    },
    async sendAccountNotification(userId, kind) {
      messages.push({ userId, kind });
    },
    async sendAlertNotification({ alertId, villageCodes }) {
      messages.push(...villageCodes.map((villageCode) => ({ villageCode, alertId })));
    },
  };
}
