import Info from 'lucide-react-native/icons/info';
import { PROGRESS_APPEARANCES, type StatusAppearance } from '../incident/progress-appearance';
import type { TrackedProgress } from './tracking-text';

export function isResolvedWithoutHelp({ progress, outcome }: TrackedProgress): boolean {
  return progress === 'resolved' && outcome !== 'assisted';
}

/** A request that was closed without help gets no green check. */
export function getTrackingAppearance(incident: TrackedProgress): StatusAppearance {
  return isResolvedWithoutHelp(incident)
    ? { icon: Info, tone: 'neutral' }
    : PROGRESS_APPEARANCES[incident.progress];
}
