import type { IncidentDetail, IncidentUpdate } from '@dispatch/common/api/incidents';
import MessageSquare from 'lucide-react-native/icons/message-square';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDateFormat } from '../../i18n/use-date-format';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { RADII } from '../../ui/tokens';
import { useTheme } from '../../ui/use-theme';

/** The oldest is first. */
export function listNotes({ updates }: IncidentDetail): IncidentUpdate[] {
  return updates.filter(({ kind, text }) => text && (kind === 'note' || kind === 'report_added'));
}

/** Repeats a note above the timeline, to which a moving crew or a busy dispatcher does not scroll. */
export function LatestNote({ note }: { note: IncidentUpdate }): ReactNode {
  const { t } = useTranslation();
  const { tints } = useTheme();
  const { formatTime } = useDateFormat();
  const author = note.authorName ?? t(`timeline.author.${note.authorRole ?? 'unknown'}`);
  return (
    <Row
      accessible
      aria-live="polite"
      gap={12}
      style={[styles.note, { backgroundColor: tints.progress }]}
    >
      <Icon icon={MessageSquare} color="progress" size={20} />
      <Column flex={1}>
        <Text variant="caption" color="progress">
          {author} · {formatTime(note.createdAt)}
        </Text>
        <Text variant="label" numberOfLines={2}>
          {note.text}
        </Text>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: 16, paddingVertical: 8, borderRadius: RADII.button },
});
