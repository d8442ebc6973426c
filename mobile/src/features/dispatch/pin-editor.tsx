import type { Coordinates } from '@dispatch/common/domain/coordinates';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../app-context';
import { formatError } from '../../i18n/format';
import { useDispatchMutation } from '../../queries/dispatch-queries';
import { movePin } from '../../services/api/incident-endpoints';
import { Banner } from '../../ui/banner';
import { StaffPinPicker } from '../calls/staff-pin-picker';
import type { IncidentSheetProps } from './incident-props';

/** Stays mounted after the picker closes, so that it can show a failure and send the pin again. */
export function PinEditor({
  incident,
  isOpen,
  onClose,
}: IncidentSheetProps & { isOpen: boolean }): ReactNode {
  const { t } = useTranslation();
  const { device } = useServices();
  const move = useDispatchMutation((api, pin: Coordinates) =>
    movePin(api, incident.id, { ...pin, requestId: device.createId(), locationSource: 'manual' }),
  );
  return (
    <>
      {move.isError && (
        <Banner
          tone="danger"
          icon={TriangleAlert}
          title={t('dispatch.pinNotMoved')}
          message={formatError(t, move.error)}
          onPress={() => move.mutate(move.variables)}
        />
      )}
      {isOpen && (
        <StaffPinPicker initialCoordinates={incident} onConfirm={move.mutate} onClose={onClose} />
      )}
    </>
  );
}
