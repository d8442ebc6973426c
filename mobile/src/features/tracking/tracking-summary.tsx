import type { IncidentDetail } from '@dispatch/common/api/incidents';
import { isClosedStatus } from '@dispatch/common/domain/incident-status';
import Camera from 'lucide-react-native/icons/camera';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../ui/button';
import { Row } from '../../ui/layout';
import { useNowMs } from '../../ui/use-now';
import { AddNoteButton } from './add-note-button';
import { TrackingNotices } from './tracking-notices';
import { TrackingStatus } from './tracking-status';

/** The part of the summary that changes with time, and so renders each second. */
function LiveStatus({ incident }: { incident: IncidentDetail }): ReactNode {
  return (
    <TrackingStatus incident={incident} nowMs={useNowMs()}>
      <TrackingNotices incident={incident} />
    </TrackingStatus>
  );
}

interface TrackingSummaryProps {
  incident: IncidentDetail;
  onAddMedia: () => void;
}

export function TrackingSummary({ incident, onAddMedia }: TrackingSummaryProps): ReactNode {
  const { t } = useTranslation();
  if (isClosedStatus(incident.status)) {
    return <TrackingStatus incident={incident} nowMs={Date.parse(incident.updatedAt)} />;
  }
  return (
    <>
      <LiveStatus incident={incident} />
      <Row gap={8} isWrapping>
        <Button
          label={t('tracking.addPhoto')}
          icon={Camera}
          variant="outline"
          size="small"
          onPress={onAddMedia}
          style={styles.action}
        />
        <AddNoteButton incidentId={incident.id} style={styles.action} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1 },
});
