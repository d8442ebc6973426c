import { formatVillageName, type Village } from '@dispatch/common/api/province';
import { type Coordinates, getDistanceM } from '@dispatch/common/domain/coordinates';
import { useTranslation } from 'react-i18next';
import { useVillageLookup, useVillages } from '../../queries/province-queries';
import { useHomeVillage } from '../villages/use-home-village';

const MAX_NEARBY_DISTANCE_M = 10_000;

interface ClosestVillage {
  village: Village | undefined;
  relation: 'inside' | 'near' | 'home' | 'outside_province';
}

function findNearestVillage(villages: Village[], coordinates: Coordinates): Village | undefined {
  return villages
    .map((village) => ({ village, distanceM: getDistanceM(village, coordinates) }))
    .filter(({ distanceM }) => distanceM < MAX_NEARBY_DISTANCE_M)
    .sort((first, second) => first.distanceM - second.distanceM)[0]?.village;
}

/**
 * The village at `coordinates`, or without them the user's own village. The phone holds no
 * boundaries, so without an answer from the server it is the nearest village.
 */
export function useClosestVillage(coordinates: Coordinates | null): ClosestVillage {
  const homeVillage = useHomeVillage();
  const { data: villages = [] } = useVillages();
  const { data: village, isPlaceholderData } = useVillageLookup(coordinates);
  if (!coordinates) {
    return { village: homeVillage, relation: 'home' };
  }
  // Placeholder data belongs to the previous coordinates, which may be far away.
  if (village === undefined || isPlaceholderData) {
    return { village: findNearestVillage(villages, coordinates), relation: 'near' };
  }
  return village
    ? { village, relation: 'inside' }
    : { village: undefined, relation: 'outside_province' };
}

export function useLocationName(coordinates: Coordinates | null): string | undefined {
  const { t } = useTranslation();
  const { village, relation } = useClosestVillage(coordinates);
  if (relation === 'outside_province') return t('incident.outsideProvince');
  if (!village) return undefined;
  const name = formatVillageName(village);
  return relation === 'near' ? t('incident.nearVillage', { village: name }) : name;
}
