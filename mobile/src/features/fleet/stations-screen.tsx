import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Warehouse from 'lucide-react-native/icons/warehouse';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStations, useUnits } from '../../queries/unit-queries';
import { Button } from '../../ui/button';
import { LinkRow } from '../../ui/link-row';
import { MessageState } from '../../ui/message-state';
import { FleetListScreen } from './fleet-list-screen';

export function StationsScreen(): ReactNode {
  const { t } = useTranslation();
  const { data: units } = useUnits();

  function formatUnitNames(stationId: string): string | undefined {
    const names = units?.filter(({ station }) => station.id === stationId).map(({ name }) => name);
    return names?.length === 0 ? t('fleet.noStationUnits') : names?.join(', ');
  }

  return (
    <FleetListScreen
      title={t('fleet.stations')}
      query={useStations()}
      addButton={
        <Button
          label={t('fleet.addStation')}
          icon={Plus}
          onPress={() => router.navigate('/stations/new')}
        />
      }
      emptyState={
        <MessageState
          icon={Warehouse}
          title={t('fleet.noStationsTitle')}
          message={t('fleet.noStationsMessage')}
        />
      }
      renderRow={({ id, name }) => (
        <LinkRow
          key={id}
          icon={Warehouse}
          tone="rescue"
          title={name}
          subtitle={formatUnitNames(id)}
          href={`/stations/${id}`}
        />
      )}
    />
  );
}
