import type { Availability, Unit } from '@dispatch/common/api/units';
import type { Tone } from '../../ui/tokens';
import { UNIT_APPEARANCES } from '../incident/incident-appearance';
import type { MapMarker } from '../map/map-overlays';

export const AVAILABILITY_TONES: Record<Availability, Tone> = {
  available: 'success',
  assigned: 'progress',
  offline: 'neutral',
};

/** At the unit's last fix, otherwise at its station. */
export function createFleetMarker({ id, kind, availability, position, station }: Unit): MapMarker {
  const { lat, lng } = position ?? station;
  return {
    id,
    lat,
    lng,
    tone: AVAILABILITY_TONES[availability],
    icon: UNIT_APPEARANCES[kind].mapIcon,
  };
}
