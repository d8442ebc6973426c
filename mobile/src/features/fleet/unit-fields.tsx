import type { UnitRequest } from '@dispatch/common/api/fleet';
import { UNIT_KINDS } from '@dispatch/common/domain/incident-type';
import { formatPhoneNumber } from '@dispatch/common/domain/phone-number';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useStaff } from '../../queries/staff-queries';
import { useStations, useUnits } from '../../queries/unit-queries';
import { CardList } from '../../ui/card';
import { ChoiceRow } from '../../ui/choice-row';
import { ChoiceTiles } from '../../ui/choice-tiles';
import { ErrorBanner } from '../../ui/error-banner';
import { FieldError } from '../../ui/field-error';
import { Column } from '../../ui/layout';
import { LinkRow } from '../../ui/link-row';
import { Text } from '../../ui/text';
import { UNIT_APPEARANCES } from '../incident/incident-appearance';

interface FieldProps {
  control: Control<UnitRequest>;
}

export function KindField({ control }: FieldProps): ReactNode {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'kind' });
  return (
    <Column gap={8}>
      <Text variant="secondaryStrong">{t('fleet.kind')}</Text>
      <ChoiceTiles
        accessibilityLabel={t('fleet.kind')}
        options={UNIT_KINDS.map((kind) => ({
          value: kind,
          label: t(`units.kind.${kind}`),
          icon: UNIT_APPEARANCES[kind].icon,
          tone: 'progress',
        }))}
        value={field.value}
        onSelect={field.onChange}
      />
    </Column>
  );
}

export function StationField({ control }: FieldProps): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'stationId' });
  const { data: stations, error } = useStations();
  return (
    <Column gap={8}>
      <Text variant="secondaryStrong">{t('fleet.station')}</Text>
      <FieldError message={fieldState.invalid ? t('fleet.stationRequired') : undefined} />
      {!stations && <ErrorBanner error={error} />}
      <CardList>
        {stations?.map(({ id, name }) => (
          <ChoiceRow
            key={id}
            title={name}
            isSelected={id === field.value}
            onPress={() => field.onChange(id)}
          />
        ))}
        <LinkRow icon={Plus} title={t('fleet.addStation')} href="/stations/new" />
      </CardList>
    </Column>
  );
}

export function CrewField({
  control,
  unitId,
}: FieldProps & { unitId: string | undefined }): ReactNode {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'crewUserIds' });
  const { data: staff, error } = useStaff();
  const otherUnits = useUnits().data?.filter(({ id }) => id !== unitId);
  return (
    <Column gap={8}>
      <Text variant="secondaryStrong">{t('fleet.crew')}</Text>
      <Text variant="secondary">{t('fleet.crewHint')}</Text>
      {!staff && <ErrorBanner error={error} />}
      <CardList>
        {staff
          ?.filter(({ role }) => role === 'responder')
          .map(({ id, fullName, phone }) => {
            const isSelected = field.value.includes(id);
            const unit = otherUnits?.find(({ crewUserIds }) => crewUserIds.includes(id))?.name;
            const unitKey = isSelected ? 'fleet.leavesUnit' : 'fleet.inUnit';
            return (
              <ChoiceRow
                key={id}
                role="checkbox"
                title={fullName ?? formatPhoneNumber(phone)}
                subtitle={unit ? t(unitKey, { unit }) : formatPhoneNumber(phone)}
                isSelected={isSelected}
                onPress={() =>
                  field.onChange(
                    isSelected
                      ? field.value.filter((otherId) => otherId !== id)
                      : [...field.value, id],
                  )
                }
              />
            );
          })}
        <LinkRow icon={Plus} title={t('fleet.addResponder')} href="/staff/new" />
      </CardList>
    </Column>
  );
}
