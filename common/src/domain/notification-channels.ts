export const NOTIFICATION_CHANNELS = ['alarms', 'updates', 'alerts'] as const;
export type NotificationChannel = (typeof NOTIFICATION_CHANNELS)[number];

/** Android fixes a channel's sound and importance at creation: a change needs a new `id`. */
export const CHANNEL_SETTINGS: Record<NotificationChannel, { id: string; sound: string }> = {
  alarms: { id: 'alarms-1', sound: 'alarm.wav' },
  updates: { id: 'updates-1', sound: 'default' },
  alerts: { id: 'alerts-1', sound: 'default' },
};
