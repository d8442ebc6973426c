import { useEffect } from 'react';
import { useServices } from '../app-context';

/** Repeats the alarm while the component is mounted and `isActive` is true. */
export function useAlarm(isActive: boolean): void {
  const { device } = useServices();
  useEffect(() => (isActive ? device.startAlarm() : undefined), [device, isActive]);
}
