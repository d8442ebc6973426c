import { formatVillageName } from '@dispatch/common/api/province';
import type { Coordinates } from '@dispatch/common/domain/coordinates';
import type { IncidentType } from '@dispatch/common/domain/incident-type';
import { formatPhoneNumber } from '@dispatch/common/domain/phone-number';
import { formatSosMessage } from '@dispatch/common/domain/sos-message';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices, useUser } from '../../app-context';
import { getLanguage } from '../../i18n/get-language';
import { useOfficeNumbers } from '../../queries/hotline-queries';
import { Button } from '../../ui/button';
import { showToast } from '../../ui/toast';
import { useClosestVillage } from '../location/use-location-name';

interface SosSmsButtonProps {
  type: IncidentType;
  coordinates: Coordinates | null;
}

/** Opens a prefilled SMS. The composer proves no delivery, so the request stays queued. */
export function SosSmsButton({ type, coordinates }: SosSmsButtonProps): ReactNode {
  const { t, i18n } = useTranslation();
  const { launcher } = useServices().device;
  const fullName = useUser()?.fullName ?? '';
  const { smsNumber } = useOfficeNumbers();
  const { village } = useClosestVillage(coordinates);
  if (!smsNumber) return null;

  function composeSms(phone: string): void {
    const villageName = village ? formatVillageName(village) : null;
    const text = formatSosMessage({ type, fullName, coordinates, villageName }, getLanguage(i18n));
    launcher.composeSms(phone, text).catch(() =>
      showToast('warning', t('sos.textManually', { number: formatPhoneNumber(phone) }), {
        duration: Infinity,
        closeButton: true,
      }),
    );
  }

  return (
    <Button
      label={t('sos.sendText')}
      icon={MessageSquareText}
      variant="outline"
      onPress={() => composeSms(smsNumber)}
    />
  );
}
