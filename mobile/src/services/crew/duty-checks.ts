import type { Services } from '../create-services';
import type { Device, PermissionState } from '../device';

type DutyCheckName = 'locationServices' | 'locationPermission' | 'notifications';

/** `needsSettings`: the system shows no prompt for it, so only the phone's settings can fix it. */
type DutyCheckResult = 'passed' | 'needsPrompt' | 'needsSettings';

export interface DutyCheck {
  name: DutyCheckName;
  result: DutyCheckResult;
}

export interface PhoneReadiness {
  /** Failed checks are first, so that the next prompt's explanation is at the top of the screen. */
  checks: DutyCheck[];
  firstFailedCheck: DutyCheck | undefined;
  hasBatteryOptimization: boolean;
}

function checkPermission(permission: PermissionState): DutyCheckResult {
  if (permission === 'granted') return 'passed';
  return permission === 'blocked' ? 'needsSettings' : 'needsPrompt';
}

/** Shows no prompt. The switch is first, because iOS denies the permission while it is off. */
export async function readPhoneReadiness({
  location,
  notifications,
}: Device): Promise<PhoneReadiness> {
  const { isEnabled, isPrecise, hasBatteryOptimization } = await location.getSettings();
  const permission = await location.getPermission();
  const isApproximate = permission === 'granted' && !isPrecise;
  const checks: DutyCheck[] = [
    { name: 'locationServices', result: isEnabled ? 'passed' : 'needsPrompt' },
    {
      name: 'locationPermission',
      result: isApproximate ? 'needsSettings' : checkPermission(permission),
    },
    { name: 'notifications', result: checkPermission(await notifications.getPermission()) },
  ];
  checks.sort(
    (first, second) => Number(first.result === 'passed') - Number(second.result === 'passed'),
  );
  const firstFailedCheck = checks.find(({ result }) => result !== 'passed');
  return { checks, firstFailedCheck, hasBatteryOptimization };
}

export async function resolveDutyCheck(
  { device, positionWatcher, locationReporter }: Services,
  { name, result }: DutyCheck,
): Promise<void> {
  if (result === 'needsSettings') await device.launcher.openSettings();
  else if (name === 'locationServices') await device.location.requestServices();
  else if (name === 'locationPermission') await positionWatcher.requestPermission();
  else await device.notifications.requestPermission();
  await locationReporter.backgroundUpdates.restartService();
}
