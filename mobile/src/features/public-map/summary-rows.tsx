import type { Incident } from '@dispatch/common/api/incidents';
import type { Facility } from '@dispatch/common/api/places';
import type { PublicIncident } from '@dispatch/common/api/public-map';
import { type Coordinates, getDistanceM } from '@dispatch/common/domain/coordinates';
import { router } from 'expo-router';
import Hospital from 'lucide-react-native/icons/hospital';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDistance } from '../../i18n/format';
import { Icon, IconTile } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { Text } from '../../ui/text';
import { useAlertTimeFormat } from '../alerts/use-alert-time-format';
import { INCIDENT_APPEARANCES } from '../incident/incident-appearance';
import { useLocationName } from '../location/use-location-name';

export function OwnIncidentRow({ incident }: { incident: Incident }): ReactNode {
  const { t } = useTranslation();
  return (
    <ListRow
      leading={<IconTile {...INCIDENT_APPEARANCES[incident.type]} />}
      title={t('publicMap.ownIncident')}
      subtitle={t('publicMap.ownIncidentHint')}
      onPress={() => router.navigate(`/tracking/${incident.id}`)}
    />
  );
}

/** Replaces the chevron of a row that moves the map and opens no screen. */
function ShowOnMapIcon(): ReactNode {
  return <Icon icon={MapPin} color="textSecondary" size={20} />;
}

interface PublicIncidentRowProps {
  incident: PublicIncident;
  onPress: () => void;
}

export function PublicIncidentRow({ incident, onPress }: PublicIncidentRowProps): ReactNode {
  const { t } = useTranslation();
  const formatTime = useAlertTimeFormat();
  return (
    <ListRow
      leading={<IconTile {...INCIDENT_APPEARANCES[incident.type]} />}
      title={t(`incident.type.${incident.type}`)}
      subtitle={useLocationName(incident)}
      trailing={<ShowOnMapIcon />}
      onPress={onPress}
    >
      <Text variant="secondary">
        {t('publicMap.reportedAround', { time: formatTime(incident.reportedAt) })}
      </Text>
    </ListRow>
  );
}

interface HospitalRowProps {
  hospital: Facility;
  position: Coordinates | null;
  onPress: () => void;
}

export function HospitalRow({ hospital, position, onPress }: HospitalRowProps): ReactNode {
  const { t } = useTranslation();
  const distance = position && formatDistance(t, getDistanceM(position, hospital));
  return (
    <ListRow
      leading={<IconTile icon={Hospital} tone="success" />}
      title={hospital.name}
      subtitle={`${hospital.villageName}, ${hospital.municipality}`}
      trailing={<ShowOnMapIcon />}
      onPress={onPress}
    >
      {distance && <Text variant="secondary">{t('publicMap.distance', { distance })}</Text>}
    </ListRow>
  );
}
