import { type Coordinates, isLowAccuracy } from '@dispatch/common/domain/coordinates';
import type { ReportType } from '@dispatch/common/domain/incident-type';
import LocateOff from 'lucide-react-native/icons/locate-off';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../app-context';
import { formatDistance } from '../../i18n/format';
import { useVillageLookup } from '../../queries/province-queries';
import { getLocationFields } from '../../services/sos-request';
import { Banner } from '../../ui/banner';
import { usePosition } from '../location/use-position';
import { useHomeVillage } from '../villages/use-home-village';
import { SceneCard } from './scene-card';

interface SceneLocationProps {
  type: ReportType;
  pin: Coordinates | null;
  isInvalid: boolean;
  onChange: (pin: Coordinates) => void;
}

/** For a reporter who is elsewhere. It never reads the phone's position. */
export function RemoteSceneLocation({ pin, ...cardProps }: SceneLocationProps): ReactNode {
  const { t } = useTranslation();
  return (
    <SceneCard
      {...cardProps}
      coordinates={pin}
      sourceText={pin ? t('report.source.manual') : t('report.remotePinHint')}
      canUseOwnLocation={false}
    />
  );
}

/** Shows what the report will use: the pin, else the phone's position, else the home village. */
export function OwnSceneLocation({ pin, ...cardProps }: SceneLocationProps): ReactNode {
  const { t } = useTranslation();
  const { clock, positionWatcher } = useServices();
  const { permission, fix } = usePosition();
  const homeVillage = useHomeVillage();

  const fixSource = getLocationFields(fix, clock.getTimeMs()).locationSource;
  const usedFix = fixSource && !pin ? fix : null;
  const isOutsideProvince = useVillageLookup(usedFix).data === null;
  const source = pin ? 'manual' : (fixSource ?? 'village_centroid');
  const accuracyM = usedFix?.accuracyM ?? null;
  const accuracyText =
    accuracyM !== null && t('incident.accuracy', { distance: formatDistance(t, accuracyM) });
  return (
    <>
      {usedFix && isOutsideProvince && (
        <Banner
          tone="warning"
          icon={MapPinOff}
          title={t('report.outsideProvince')}
          message={t('report.outsideProvinceHint')}
        />
      )}
      <SceneCard
        {...cardProps}
        coordinates={pin ?? usedFix ?? homeVillage ?? null}
        sourceText={[t(`report.source.${source}`), accuracyText].filter(Boolean).join(' · ')}
        isUncertain={isLowAccuracy(source, accuracyM)}
        isVillageCentroid={source === 'village_centroid'}
        canUseOwnLocation
      />
      {!pin && permission && permission !== 'granted' && (
        <Banner
          tone="warning"
          icon={LocateOff}
          title={t('report.allowLocation')}
          onPress={positionWatcher.requestPermission}
        />
      )}
    </>
  );
}
