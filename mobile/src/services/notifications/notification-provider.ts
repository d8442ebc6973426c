import type { NotificationTarget, SystemNotification } from '@dispatch/common/api/notifications';
import type { NotificationChannel } from '@dispatch/common/domain/notification-channels';
import type { PermissionState, Unsubscribe } from '../device';

/** The system's notification tray. */
export interface NotificationProvider {
  getPermission(): Promise<PermissionState>;
  requestPermission(): Promise<PermissionState>;
  /** Android lists `names` in the app's settings. Calling it again renames the channels. */
  createChannels(names: Record<NotificationChannel, string>): Promise<void>;
  /** Shows nothing while the app is open. */
  showNotification(notification: SystemNotification): Promise<void>;
  dismissAll(): Promise<void>;
  /** Null in a build without remote push. Rejects while the push service is unreachable. */
  getPushToken(): Promise<string | null>;
  /** Also reports the tap that launched the app, once. */
  onTap(listener: (target: NotificationTarget) => void): Unsubscribe;
}
