import type { IncidentDetail } from '@dispatch/common/api/incidents';
import { isClosedStatus } from '@dispatch/common/domain/incident-status';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ModalSheet } from '../../ui/modal-sheet';
import { IncidentMedia } from '../media/incident-media';
import { formatHeadline } from './tracking-text';

interface AddMediaSheetProps {
  incident: IncidentDetail;
  onClose: () => void;
}

/** Stays open when the incident closes, because iOS cannot dismiss it from under the camera. */
export function AddMediaSheet({ incident, onClose }: AddMediaSheetProps): ReactNode {
  const { t } = useTranslation();
  const isClosed = isClosedStatus(incident.status);
  return (
    <ModalSheet
      title={isClosed ? formatHeadline(t, incident) : t('tracking.addPhoto')}
      onClose={onClose}
    >
      <IncidentMedia incident={incident} />
    </ModalSheet>
  );
}
