import type { Incident } from '@dispatch/common/api/incidents';
import { isClosedStatus } from '@dispatch/common/domain/incident-status';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Clock from 'lucide-react-native/icons/clock';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatTimer } from '../../i18n/format';
import { BackButton } from '../../ui/back-button';
import { Badge } from '../../ui/badge';
import { IconButton } from '../../ui/icon-button';
import { Column, Row } from '../../ui/layout';
import { HeaderRow } from '../../ui/screen-header';
import { Text } from '../../ui/text';
import { useAgeMs } from '../../ui/use-now';
import { formatIncidentReference, formatIncidentTitle } from '../incident/incident-text';
import { getQueueSection, getWaitingSince } from '../queue/queue-sections';

const TIMER_TONES = {
  new: 'danger',
  receiptOverdue: 'danger',
  confirm: 'warning',
  waiting: 'warning',
  inProgress: 'progress',
} as const;

function TimerBadge({ incident }: { incident: Incident }): ReactNode {
  const section = getQueueSection(incident);
  const label = formatTimer(useAgeMs(getWaitingSince(incident)));
  return (
    <Badge tone={TIMER_TONES[section]} icon={section === 'new' ? BellRing : Clock} label={label} />
  );
}

export function IncidentHeader({
  incident,
  onClose,
}: {
  incident: Incident | undefined;
  onClose?: () => void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <HeaderRow gap={12}>
      {onClose ? (
        <IconButton icon={X} accessibilityLabel={t('dispatch.closePane')} onPress={onClose} />
      ) : (
        <BackButton />
      )}
      {incident ? (
        <Column flex={1}>
          <Row gap={4} justify="space-between">
            <Text role="heading" variant="heading" style={styles.title}>
              {formatIncidentTitle(t, incident)}
            </Text>
            {!isClosedStatus(incident.status) && <TimerBadge incident={incident} />}
          </Row>
          <Text variant="secondary">{formatIncidentReference(t, incident)}</Text>
        </Column>
      ) : (
        <Text role="heading" variant="heading" style={styles.title}>
          {t('dispatch.untitled')}
        </Text>
      )}
    </HeaderRow>
  );
}

const styles = StyleSheet.create({
  title: { fontSize: 20, lineHeight: 26 },
});
