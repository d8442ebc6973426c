import { MAX_NAME_LENGTH } from '@dispatch/common/api/fields';
import { type StationRequest, stationSchema } from '@dispatch/common/api/fleet';
import type { Station } from '@dispatch/common/api/units';
import { type Coordinates, formatCoordinates } from '@dispatch/common/domain/coordinates';
import { type ReactNode, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useStations } from '../../queries/unit-queries';
import { createStation, deleteStation, updateStation } from '../../services/api/fleet-endpoints';
import { UNITS_KEY } from '../../services/query-keys';
import { Card } from '../../ui/card';
import { createFormResolver } from '../../ui/form-resolver';
import { SelectField } from '../../ui/select-field';
import { Text } from '../../ui/text';
import { FormTextField } from '../../ui/text-field';
import { EditorScreen } from '../admin/editor-screen';
import { PinPicker } from '../location/pin-picker';
import { useLocationName } from '../location/use-location-name';
import { getBounds } from '../map/map-bounds';
import { ProvinceMap } from '../map/province-map';
import { EditedItemLoader } from './edited-item-loader';

function StationEditor({ station }: { station?: Station }): ReactNode {
  const { t } = useTranslation();
  const form = useForm<StationRequest>({
    defaultValues: { name: station?.name ?? '', lat: station?.lat, lng: station?.lng },
    resolver: createFormResolver(stationSchema),
  });
  const { field: latField, fieldState } = useController({ control: form.control, name: 'lat' });
  const { field: lngField } = useController({ control: form.control, name: 'lng' });
  const pin = latField.value === undefined ? null : { lat: latField.value, lng: lngField.value };
  const locationName = useLocationName(pin);
  const [isPicking, setIsPicking] = useState(false);

  function setPin({ lat, lng }: Coordinates): void {
    lngField.onChange(lng);
    latField.onChange(lat);
  }

  return (
    <EditorScreen
      title={t(station ? 'fleet.editStation' : 'fleet.addStation')}
      form={form}
      resourceKeys={[UNITS_KEY]}
      saveItem={(api, values) =>
        station ? updateStation(api, station.id, values) : createStation(api, values)
      }
      removal={
        station && {
          label: t('fleet.deleteStation'),
          title: t('fleet.deleteTitle', { name: station.name }),
          message: t('fleet.deleteMessage'),
          removeItem: (api) => deleteStation(api, station.id),
        }
      }
    >
      <FormTextField
        control={form.control}
        name="name"
        label={t('fleet.stationName')}
        invalidMessage={t('fleet.nameRequired')}
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="words"
      />
      <SelectField
        label={t('fleet.location')}
        value={pin ? (locationName ?? formatCoordinates(pin)) : undefined}
        placeholder={t('fleet.chooseOnMap')}
        error={fieldState.invalid ? t('fleet.locationRequired') : undefined}
        onPress={() => setIsPicking(true)}
      />
      {pin && (
        <Card isPadded={false} style={{ height: 200 }}>
          <ProvinceMap
            isInteractive={false}
            bounds={getBounds([pin])}
            markers={[{ ...pin, id: 'station', tone: 'rescue', icon: 'warehouse' }]}
          />
        </Card>
      )}
      <Text variant="secondary">{t('fleet.stationHint')}</Text>
      {isPicking && (
        <PinPicker
          initialCoordinates={pin}
          canUseOwnLocation
          onConfirm={setPin}
          onClose={() => setIsPicking(false)}
        />
      )}
    </EditorScreen>
  );
}

export function StationEditorScreen(): ReactNode {
  return (
    <EditedItemLoader
      query={useStations()}
      renderEditor={(station) => <StationEditor station={station} />}
    />
  );
}
