import type { InboxNotification, NotificationKind } from '@dispatch/common/api/notifications';
import type { IncidentProgress } from '@dispatch/common/domain/incident-progress';
import type { LucideIcon } from 'lucide-react-native';
import Ambulance from 'lucide-react-native/icons/ambulance';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Eye from 'lucide-react-native/icons/eye';
import Hospital from 'lucide-react-native/icons/hospital';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Navigation from 'lucide-react-native/icons/navigation';
import Search from 'lucide-react-native/icons/search';
import Send from 'lucide-react-native/icons/send';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Siren from 'lucide-react-native/icons/siren';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { Tone } from '../../ui/tokens';

interface Appearance {
  icon: LucideIcon;
  tone: Tone;
}

const STATUS_APPEARANCES: Record<IncidentProgress, Appearance> = {
  submitted: { icon: Send, tone: 'progress' },
  acknowledged: { icon: Eye, tone: 'progress' },
  dispatched: { icon: Ambulance, tone: 'progress' },
  en_route: { icon: Navigation, tone: 'progress' },
  area_en_route: { icon: Navigation, tone: 'progress' },
  area_on_scene: { icon: MapPin, tone: 'progress' },
  finding_unit: { icon: Search, tone: 'warning' },
  on_scene: { icon: MapPin, tone: 'success' },
  transporting: { icon: Hospital, tone: 'progress' },
  resolved: { icon: CircleCheck, tone: 'success' },
  cancelled: { icon: CircleX, tone: 'neutral' },
  false_alarm: { icon: CircleX, tone: 'neutral' },
};

const KIND_APPEARANCES: Record<NotificationKind, Appearance> = {
  incident_status: STATUS_APPEARANCES.submitted,
  dispatcher_message: { icon: MessageSquare, tone: 'progress' },
  alert: { icon: TriangleAlert, tone: 'warning' },
  verification_approved: { icon: ShieldCheck, tone: 'success' },
  verification_rejected: { icon: ShieldAlert, tone: 'danger' },
  verification_suspended: { icon: ShieldAlert, tone: 'warning' },
  assignment_created: { icon: Siren, tone: 'danger' },
  assignment_ended: { icon: CircleCheck, tone: 'neutral' },
  pin_moved: { icon: MapPin, tone: 'warning' },
  position_stale: { icon: MapPinOff, tone: 'warning' },
  incident_unacknowledged: { icon: Siren, tone: 'danger' },
};

export function getNotificationAppearance({ kind, status }: InboxNotification): Appearance {
  return status ? STATUS_APPEARANCES[status] : KIND_APPEARANCES[kind];
}
