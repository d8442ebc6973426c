import {
  MAX_PLATE_LENGTH,
  MAX_UNIT_NAME_LENGTH,
  type UnitRequest,
  unitSchema,
} from '@dispatch/common/api/fleet';
import type { Unit } from '@dispatch/common/api/units';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useUnits } from '../../queries/unit-queries';
import { createUnit, retireUnit, updateUnit } from '../../services/api/fleet-endpoints';
import { UNITS_KEY } from '../../services/query-keys';
import { createFormResolver } from '../../ui/form-resolver';
import { FormTextField } from '../../ui/text-field';
import { EditorScreen } from '../admin/editor-screen';
import { EditedItemLoader } from './edited-item-loader';
import { CrewField, KindField, StationField } from './unit-fields';

const NEW_UNIT: UnitRequest = {
  name: '',
  kind: 'ambulance',
  plate: '',
  stationId: '',
  crewUserIds: [],
};

function toUnitRequest({ name, kind, plate, station, crewUserIds }: Unit): UnitRequest {
  return { name, kind, plate, stationId: station.id, crewUserIds };
}

function UnitEditor({ unit }: { unit?: Unit }): ReactNode {
  const { t } = useTranslation();
  // A field that has not been edited follows another dispatcher's change, so saving cannot undo it.
  const form = useForm<UnitRequest>({
    values: unit ? toUnitRequest(unit) : NEW_UNIT,
    resetOptions: { keepDirtyValues: true },
    resolver: createFormResolver(unitSchema),
  });
  const { control } = form;
  return (
    <EditorScreen
      title={t(unit ? 'fleet.editUnit' : 'fleet.addUnit')}
      form={form}
      resourceKeys={[UNITS_KEY]}
      saveItem={(api, values) =>
        unit ? updateUnit(api, unit.id, values) : createUnit(api, values)
      }
      removal={
        unit && {
          label: t('fleet.retireUnit'),
          title: t('fleet.retireTitle', { name: unit.name }),
          message: t('fleet.retireMessage'),
          removeItem: (api) => retireUnit(api, unit.id),
        }
      }
    >
      <FormTextField
        control={control}
        name="name"
        label={t('fleet.unitName')}
        hint={t('fleet.unitNameHint')}
        invalidMessage={t('fleet.nameRequired')}
        maxLength={MAX_UNIT_NAME_LENGTH}
        autoCapitalize="words"
      />
      <KindField control={control} />
      <FormTextField
        control={control}
        name="plate"
        label={t('fleet.plate')}
        invalidMessage={t('fleet.plateRequired')}
        maxLength={MAX_PLATE_LENGTH}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <StationField control={control} />
      <CrewField control={control} unitId={unit?.id} />
    </EditorScreen>
  );
}

export function UnitEditorScreen(): ReactNode {
  return (
    <EditedItemLoader query={useUnits()} renderEditor={(unit) => <UnitEditor unit={unit} />} />
  );
}
