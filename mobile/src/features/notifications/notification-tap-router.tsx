import type { NotificationTarget } from '@dispatch/common/api/notifications';
import { isKindForRole } from '@dispatch/common/domain/notification-rules';
import { router, usePathname } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';
import { useServices, useUser } from '../../app-context';
import { getNotificationPath } from './notification-paths';

/** Opens the screen of a tapped notification, once the user's first screen is there to return to. */
export function NotificationTapRouter(): ReactNode {
  const { notifications } = useServices().device;
  const role = useUser()?.role;
  const pathname = usePathname();
  const [target, setTarget] = useState<NotificationTarget | null>(null);

  useEffect(() => notifications.onTap(setTarget), [notifications]);

  useEffect(() => {
    // At launch `/` redirects, which would replace a screen that was opened before it.
    if (!target || pathname === '/') return;
    setTarget(null);
    if (!role || !isKindForRole(target.kind, role)) return;
    const path = getNotificationPath(target);
    if (path !== pathname) router.navigate(path);
  }, [target, role, pathname]);

  return null;
}
