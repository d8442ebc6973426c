import type { Availability, Unit } from '@dispatch/common/api/units';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Chip } from '../../ui/chip';
import { SCREEN_MARGIN } from '../../ui/tokens';

export type UnitFilter = Availability | 'all';

const FILTERS: UnitFilter[] = ['all', 'available', 'assigned', 'offline'];

export function filterUnits(units: Unit[], filter: UnitFilter): Unit[] {
  return units.filter((unit) => filter === 'all' || unit.availability === filter);
}

interface AvailabilityFilterProps {
  units: Unit[];
  value: UnitFilter;
  onChange: (value: UnitFilter) => void;
}

export function AvailabilityFilter({ units, value, onChange }: AvailabilityFilterProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={{ marginHorizontal: -SCREEN_MARGIN }}
      contentContainerStyle={{ gap: 8, paddingHorizontal: SCREEN_MARGIN }}
    >
      {FILTERS.map((filter) => (
        <Chip
          key={filter}
          label={`${t(`units.availability.${filter}`)} · ${filterUnits(units, filter).length}`}
          isSelected={filter === value}
          onPress={() => onChange(filter)}
        />
      ))}
    </ScrollView>
  );
}
