import type { InboxNotification, NotificationKind } from '@dispatch/common/api/notifications';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Headset from 'lucide-react-native/icons/headset';
import Info from 'lucide-react-native/icons/info';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Siren from 'lucide-react-native/icons/siren';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { PROGRESS_APPEARANCES, type StatusAppearance } from '../incident/progress-appearance';

const KIND_APPEARANCES: Record<NotificationKind, StatusAppearance> = {
  incident_status: PROGRESS_APPEARANCES.submitted,
  dispatcher_message: { icon: Headset, tone: 'progress' },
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

export function getNotificationAppearance({ kind, status }: InboxNotification): StatusAppearance {
  // A notification has no outcome, and a green check would claim that help was given.
  if (status === 'resolved') return { icon: Info, tone: 'neutral' };
  return status ? PROGRESS_APPEARANCES[status] : KIND_APPEARANCES[kind];
}
