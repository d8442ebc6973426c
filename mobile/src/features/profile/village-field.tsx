import type { ProfileRequest } from '@dispatch/common/api/users';
import { type ReactNode, useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SelectField } from '../../ui/select-field';
import { useVillageName } from '../villages/use-village-name';
import { VillagePicker } from '../villages/village-picker';

export function VillageField({ control }: { control: Control<ProfileRequest> }): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'villageCode' });
  const [isPicking, setIsPicking] = useState(false);
  return (
    <>
      <SelectField
        label={t('profile.village.label')}
        placeholder={t('profile.village.placeholder')}
        value={useVillageName(field.value)}
        error={fieldState.invalid ? t('profile.village.invalid') : undefined}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <VillagePicker
          selectedCode={field.value}
          onSelect={(village) => {
            field.onChange(village.code);
            setIsPicking(false);
          }}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
