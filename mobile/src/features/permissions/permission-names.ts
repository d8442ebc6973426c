import type { Role } from '@dispatch/common/api/users';
import type { Device } from '../../services/device';

export type PermissionName = 'location' | 'notifications';

export function listPermissionNames(role: Role): PermissionName[] {
  return role === 'dispatcher' ? ['notifications'] : ['location', 'notifications'];
}

export async function hasAllPermissions(device: Device, role: Role): Promise<boolean> {
  const states = await Promise.all(
    listPermissionNames(role).map((name) => device[name].getPermission()),
  );
  return states.every((state) => state === 'granted');
}
