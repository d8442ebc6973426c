import type { IncidentUpdate } from '@dispatch/common/api/incidents';
import { formatCoordinates } from '@dispatch/common/domain/coordinates';
import type { TFunction } from 'i18next';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { createTimelineEntry, type TimelineEntry } from './timeline-entry';
import { TimelineList } from './timeline-list';

function createStaffEntry(t: TFunction, update: IncidentUpdate): TimelineEntry {
  const { location, authorName, authorRole, text, visibility } = update;
  const entry = createTimelineEntry(t, update);
  if (location) entry.details.push(formatCoordinates(location));
  // A crew gets no names, so it sees the author's role, and only under a text.
  if (authorName) entry.details.push(t('timeline.byAuthor', { author: authorName }));
  else if (text && authorRole) entry.details.push(t(`timeline.author.${authorRole}`));
  if (visibility === 'staff') entry.badge = { icon: Lock, label: t('timeline.staffOnly') };
  return entry;
}

/** An incident's timeline for staff. */
export function Timeline({ updates }: { updates: IncidentUpdate[] }): ReactNode {
  const { t } = useTranslation();
  return <TimelineList entries={updates.map((update) => createStaffEntry(t, update))} />;
}
