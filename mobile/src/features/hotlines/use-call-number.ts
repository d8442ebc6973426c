import { formatPhoneNumber } from '@dispatch/common/domain/phone-number';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../app-context';
import { showToast } from '../../ui/toast';

/** Returns a function that opens the dialer, or shows the number on a device without one. */
export function useCallNumber(): (phone: string) => void {
  const { t } = useTranslation();
  const { launcher } = useServices().device;
  return (phone) => {
    launcher.openUrl(`tel:${phone}`).catch(() =>
      showToast('warning', t('common.dialManually', { number: formatPhoneNumber(phone) }), {
        duration: Infinity,
        closeButton: true,
      }),
    );
  };
}
