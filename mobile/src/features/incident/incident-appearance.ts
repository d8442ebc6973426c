import type { Assignment } from '@dispatch/common/api/assignments';
import type { Incident } from '@dispatch/common/api/incidents';
import type { Coordinates } from '@dispatch/common/domain/coordinates';
import type { IncidentType, UnitKind } from '@dispatch/common/domain/incident-type';
import type { LucideIcon } from 'lucide-react-native';
import Ambulance from 'lucide-react-native/icons/ambulance';
import CloudRainWind from 'lucide-react-native/icons/cloud-rain-wind';
import Flame from 'lucide-react-native/icons/flame';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Ship from 'lucide-react-native/icons/ship';
import Siren from 'lucide-react-native/icons/siren';
import Truck from 'lucide-react-native/icons/truck';
import type { Tone } from '../../ui/tokens';
import type { MapIconName } from '../map/map-icon-names';
import type { MapMarker } from '../map/map-overlays';

interface Appearance {
  icon: LucideIcon;
  mapIcon: MapIconName;
}

export const INCIDENT_APPEARANCES: Record<IncidentType, Appearance & { tone: Tone }> = {
  unspecified: { icon: Siren, mapIcon: 'siren', tone: 'danger' },
  medical: { icon: HeartPulse, mapIcon: 'heart-pulse', tone: 'medical' },
  fire: { icon: Flame, mapIcon: 'flame', tone: 'fire' },
  rescue: { icon: LifeBuoy, mapIcon: 'life-buoy', tone: 'rescue' },
  disaster: { icon: CloudRainWind, mapIcon: 'cloud-rain-wind', tone: 'disaster' },
};

export const UNIT_APPEARANCES: Record<UnitKind, Appearance> = {
  ambulance: { icon: Ambulance, mapIcon: 'ambulance' },
  fire: { icon: Truck, mapIcon: 'truck' },
  rescue: { icon: Truck, mapIcon: 'truck' },
  boat: { icon: Ship, mapIcon: 'ship' },
};

type IncidentPin = Pick<Incident, 'id' | 'lat' | 'lng' | 'type'>;

export function createIncidentMarker({ id, lat, lng, type }: IncidentPin): MapMarker {
  const { tone, mapIcon } = INCIDENT_APPEARANCES[type];
  return { id, lat, lng, tone, icon: mapIcon };
}

export function createIncidentDot(pin: IncidentPin): MapMarker {
  return { ...createIncidentMarker(pin), icon: undefined };
}

export function createUnitMarker(assignment: Assignment, { lat, lng }: Coordinates): MapMarker {
  const icon = UNIT_APPEARANCES[assignment.unitKind].mapIcon;
  return { id: assignment.unitId, lat, lng, tone: 'progress', icon };
}
