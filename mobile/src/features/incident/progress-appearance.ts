import type { IncidentProgress } from '@dispatch/common/domain/incident-progress';
import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Eye from 'lucide-react-native/icons/eye';
import Hospital from 'lucide-react-native/icons/hospital';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import Navigation from 'lucide-react-native/icons/navigation';
import Search from 'lucide-react-native/icons/search';
import Send from 'lucide-react-native/icons/send';
import X from 'lucide-react-native/icons/x';
import type { Tone } from '../../ui/tokens';

export interface StatusAppearance {
  icon: LucideIcon;
  tone: Tone;
}

export const PROGRESS_APPEARANCES: Record<IncidentProgress, StatusAppearance> = {
  submitted: { icon: Send, tone: 'warning' },
  acknowledged: { icon: Eye, tone: 'progress' },
  finding_unit: { icon: Search, tone: 'warning' },
  dispatched: { icon: ClipboardCheck, tone: 'progress' },
  en_route: { icon: Navigation, tone: 'progress' },
  area_en_route: { icon: Navigation, tone: 'progress' },
  area_on_scene: { icon: MapPinned, tone: 'progress' },
  on_scene: { icon: MapPinCheck, tone: 'success' },
  transporting: { icon: Hospital, tone: 'progress' },
  resolved: { icon: Check, tone: 'success' },
  cancelled: { icon: X, tone: 'neutral' },
  false_alarm: { icon: Ban, tone: 'danger' },
};
