import type { PermissionResponse } from 'expo';
import type { PermissionState } from '../services/device';

export function toPermissionState({ status, canAskAgain }: PermissionResponse): PermissionState {
  if (status === 'denied') return canAskAgain ? 'denied' : 'blocked';
  return status;
}
