import type { Coordinates } from '@dispatch/common/domain/coordinates';
import type { MapMarker } from './map-overlays';

export function createOwnPositionMarker({ lat, lng }: Coordinates): MapMarker {
  return { id: 'own-position', lat, lng, tone: 'progress', hasHalo: true };
}
