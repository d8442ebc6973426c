import Image from 'lucide-react-native/icons/image';
import Link from 'lucide-react-native/icons/link';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageSquare from 'lucide-react-native/icons/message-square';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDateFormat } from '../../i18n/use-date-format';
import { Badge, type BadgeProps } from '../../ui/badge';
import { Row } from '../../ui/layout';
import { useIsShortScreen } from '../../ui/use-is-short-screen';
import { listNotes } from '../incident/latest-note';
import { ReporterPositionBadge } from '../incident/reporter-position';
import type { ActiveAssignment } from './use-active-assignment';

/** What the crew must know before arriving, and what the expanded sheet holds. */
export function SceneBadges({ assignment, incident }: ActiveAssignment): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useDateFormat();
  const isShortScreen = useIsShortScreen();
  const { updates, media, linkedReports = [], reporterPosition } = incident;
  const pinMove = updates.findLast(
    ({ kind, createdAt }) => kind === 'pin_moved' && createdAt > assignment.createdAt,
  );
  const noteCount = listNotes(incident).length;

  const badges: BadgeProps[] = [];
  if (pinMove) {
    const time = formatTime(pinMove.createdAt);
    badges.push({ tone: 'warning', icon: MapPin, label: t('assignment.pinMoved', { time }) });
  }
  if (incident.isLowAccuracy)
    badges.push({ tone: 'warning', icon: TriangleAlert, label: t('queue.flag.lowAccuracy') });
  if (linkedReports.length > 0)
    badges.push({ icon: Link, label: t('assignment.linkedPins', { count: linkedReports.length }) });
  // The summary shows the latest note itself.
  if (noteCount > 1)
    badges.push({ icon: MessageSquare, label: t('assignment.notes', { count: noteCount }) });
  if (media.length > 0)
    badges.push({ icon: Image, label: t('assignment.media', { count: media.length }) });
  // A new assignment fills a short screen, so only the warnings stay.
  const isCompact = isShortScreen && assignment.status === 'dispatched';
  const visibleBadges = badges.filter(({ tone }) => !isCompact || tone === 'warning');
  if (visibleBadges.length === 0 && !reporterPosition) return null;

  return (
    <Row gap={6} isWrapping>
      {reporterPosition && <ReporterPositionBadge position={reporterPosition} pin={incident} />}
      {visibleBadges.map((badge) => (
        <Badge key={badge.label} {...badge} />
      ))}
    </Row>
  );
}
