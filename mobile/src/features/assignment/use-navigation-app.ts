import { type Coordinates, formatCoordinates } from '@dispatch/common/domain/coordinates';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../app-context';
import { showToast } from '../../ui/toast';

/** Returns a function that opens the phone's maps app at a destination. */
export function useNavigationApp(): (destination: Coordinates) => void {
  const { t } = useTranslation();
  const { launcher, location } = useServices().device;
  return (destination) => {
    launcher
      .openUrl(location.getNavigationUrl(destination))
      .catch(() =>
        showToast(
          'error',
          t('assignment.noMapsApp', { coordinates: formatCoordinates(destination) }),
        ),
      );
  };
}
