import type { Timestamp } from '@dispatch/common/api/fields';
import type { IncidentUpdate, UpdateKind } from '@dispatch/common/api/incidents';
import type { TFunction } from 'i18next';
import CircleOff from 'lucide-react-native/icons/circle-off';
import FileText from 'lucide-react-native/icons/file-text';
import Hand from 'lucide-react-native/icons/hand';
import Headset from 'lucide-react-native/icons/headset';
import ImageIcon from 'lucide-react-native/icons/image';
import ImageOff from 'lucide-react-native/icons/image-off';
import Link from 'lucide-react-native/icons/link';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Siren from 'lucide-react-native/icons/siren';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Unlink from 'lucide-react-native/icons/unlink';
import type { BadgeProps } from '../../ui/badge';
import { PROGRESS_APPEARANCES, type StatusAppearance } from './progress-appearance';

export interface TimelineEntry extends StatusAppearance {
  id: string;
  title: string;
  /** What the author wrote. */
  text: string | null;
  /** The lines under the title and `text`. */
  details: string[];
  badge?: BadgeProps;
  /** Null for an entry that has not reached the server. */
  createdAt: Timestamp | null;
}

type EventKind = Exclude<UpdateKind, 'status' | 'unit_status'>;

/** An update's status, or its kind when it is not a status change. */
type TimelineEvent = EventKind | NonNullable<IncidentUpdate['status']>;

export const EVENT_APPEARANCES: Record<TimelineEvent, StatusAppearance> = {
  ...PROGRESS_APPEARANCES,
  submitted: { icon: Siren, tone: 'danger' },
  completed: PROGRESS_APPEARANCES.resolved,
  note: { icon: MessageSquareText, tone: 'neutral' },
  unit_released: { icon: Undo2, tone: 'warning' },
  unit_declined: { icon: CircleOff, tone: 'warning' },
  repeated_sos: { icon: Siren, tone: 'danger' },
  report_added: { icon: FileText, tone: 'neutral' },
  pin_moved: { icon: MapPin, tone: 'neutral' },
  media_added: { icon: ImageIcon, tone: 'neutral' },
  media_removed: { icon: ImageOff, tone: 'neutral' },
  no_longer_needed: { icon: Hand, tone: 'warning' },
  request_cancelled: { icon: Undo2, tone: 'neutral' },
  dispatcher_message: { icon: Headset, tone: 'progress' },
  linked: { icon: Link, tone: 'neutral' },
  unlinked: { icon: Unlink, tone: 'neutral' },
};

export function getTimelineEvent({ kind, status }: IncidentUpdate): TimelineEvent {
  return kind === 'status' || kind === 'unit_status' ? (status ?? 'submitted') : kind;
}

/** The entry in the words that suit every role. */
export function createTimelineEntry(t: TFunction, update: IncidentUpdate): TimelineEntry {
  const { id, unit, reportType, text, createdAt } = update;
  const event = getTimelineEvent(update);
  const details: string[] = [];
  if (reportType) details.push(t(`incident.type.${reportType}`));
  if (event === 'dispatched' && unit) details.push(t('timeline.plate', { plate: unit.plate }));
  const title = t(`incident.timeline.${event}`, {
    replace: { unit: unit?.name ?? t('timeline.unnamedUnit') },
  });
  return { ...EVENT_APPEARANCES[event], id, title, text, details, createdAt };
}
