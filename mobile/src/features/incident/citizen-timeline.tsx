import type { IncidentDetail, IncidentUpdate } from '@dispatch/common/api/incidents';
import type { TFunction } from 'i18next';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useServices } from '../../app-context';
import { getTrackingAppearance, isResolvedWithoutHelp } from '../tracking/tracking-appearance';
import {
  createTimelineEntry,
  EVENT_APPEARANCES,
  getTimelineEvent,
  type TimelineEntry,
} from './timeline-entry';
import { TimelineList } from './timeline-list';

/** The events that are worded in the second person when the citizen caused them. */
const OWN_EVENTS = [
  'note',
  'cancelled',
  'repeated_sos',
  'report_added',
  'pin_moved',
  'media_added',
  'media_removed',
  'no_longer_needed',
] as const;

/** A dispatcher or a later report can give an SOS a type, so `type` alone does not tell. */
function formatSubmission(t: TFunction, incident: IncidentDetail): string {
  const { type, description, peopleAffected } = incident;
  const hasReportFields = description !== null || peopleAffected !== null;
  if (type === 'unspecified') return t('timeline.own.sos');
  const hasLaterReport = incident.updates.some(({ kind }) => kind === 'report_added');
  return t(hasReportFields && !hasLaterReport ? 'timeline.own.report' : 'timeline.own.request');
}

function createCitizenEntry(
  t: TFunction,
  incident: IncidentDetail,
  update: IncidentUpdate,
): TimelineEntry {
  const entry = createTimelineEntry(t, update);
  const event = getTimelineEvent(update);
  if (event === 'submitted') return { ...entry, title: formatSubmission(t, incident) };
  if (event === 'resolved' && incident.outcome) {
    return {
      ...entry,
      ...getTrackingAppearance(incident),
      title: isResolvedWithoutHelp(incident) ? t('history.closed') : entry.title,
      text: null,
      details: [t(`tracking.outcome.${incident.outcome}`)],
    };
  }
  const ownEvent = update.authorRole === 'citizen' && OWN_EVENTS.find((name) => name === event);
  return ownEvent ? { ...entry, title: t(`timeline.own.${ownEvent}`) } : entry;
}

function createUnsentNoteEntry(t: TFunction, id: string, text: string): TimelineEntry {
  return {
    id,
    icon: EVENT_APPEARANCES.note.icon,
    tone: 'warning',
    title: t('timeline.own.unsentNote'),
    text,
    details: [],
    badge: { icon: CloudOff, tone: 'warning', label: t('timeline.unsent') },
    createdAt: null,
  };
}

/** An incident's timeline for its reporter, followed by the notes that are still in the outbox. */
export function CitizenTimeline({ incident }: { incident: IncidentDetail }): ReactNode {
  const { t } = useTranslation();
  const outboxEntries = useStore(useServices().outbox.store, (state) => state.entries);
  const sentEntries = incident.updates.map((update) => createCitizenEntry(t, incident, update));
  const unsentEntries = outboxEntries.flatMap((entry) =>
    entry.kind === 'note' && entry.incidentId === incident.id
      ? [createUnsentNoteEntry(t, entry.requestId, entry.text)]
      : [],
  );
  return <TimelineList entries={[...sentEntries, ...unsentEntries]} />;
}
