import { useEffect, useState } from 'react';
import { useServices } from '../../app-context';
import type { PermissionState } from '../../services/device';
import type { PermissionName } from './permission-names';

interface Permission {
  /** Undefined until the system has answered. */
  state: PermissionState | undefined;
  /** Opens the phone's settings when the system no longer shows its prompt. */
  requestPermission(): Promise<void>;
}

export function usePermission(name: PermissionName): Permission {
  const { device } = useServices();
  const [state, setState] = useState<PermissionState>();

  useEffect(() => {
    const readState = (): void => void device[name].getPermission().then(setState);
    readState();
    return device.lifecycle.onForegroundChange(readState);
  }, [device, name]);

  return {
    state,
    async requestPermission() {
      if (state === 'blocked') await device.launcher.openSettings();
      else setState(await device[name].requestPermission());
    },
  };
}
