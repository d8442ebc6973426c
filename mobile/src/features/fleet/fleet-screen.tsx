import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnits } from '../../queries/unit-queries';
import { LinkRow } from '../../ui/link-row';
import { UNIT_APPEARANCES } from '../incident/incident-appearance';
import { FleetListScreen } from './fleet-list-screen';
import { AddUnitButton, NoUnitsState } from './no-units-state';

export function FleetScreen(): ReactNode {
  const { t } = useTranslation();
  const formatCrewSize = (count: number): string =>
    count === 0 ? t('units.radioOnly') : t('fleet.crewSize', { count });
  return (
    <FleetListScreen
      title={t('fleet.title')}
      query={useUnits()}
      addButton={<AddUnitButton />}
      emptyState={<NoUnitsState />}
      renderRow={({ id, name, kind, plate, station, crewUserIds }) => (
        <LinkRow
          key={id}
          icon={UNIT_APPEARANCES[kind].icon}
          tone="progress"
          title={name}
          subtitle={`${plate} · ${station.name}\n${formatCrewSize(crewUserIds.length)}`}
          href={`/fleet/${id}`}
        />
      )}
    />
  );
}
