import { type ProfileRequest, profileSchema } from '@dispatch/common/api/users';
import { formatPhoneNumber } from '@dispatch/common/domain/phone-number';
import type { ReactNode } from 'react';
import { type Control, useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../app-context';
import { createFormResolver } from '../../ui/form-resolver';
import { Column } from '../../ui/layout';
import { FormTextField } from '../../ui/text-field';
import { BirthdateField } from './birthdate-field';
import { VillageField } from './village-field';

export function useProfileForm(): UseFormReturn<ProfileRequest> {
  const user = useUser();
  return useForm<ProfileRequest>({
    defaultValues: {
      fullName: user?.fullName ?? '',
      birthdate: user?.birthdate ?? '',
      villageCode: user?.villageCode ?? '',
      emergencyContactPhone: formatPhoneNumber(user?.emergencyContactPhone ?? ''),
    },
    resolver: createFormResolver(profileSchema),
  });
}

export function ProfileFields({ control }: { control: Control<ProfileRequest> }): ReactNode {
  const { t } = useTranslation();
  return (
    <Column gap={16}>
      <FormTextField
        control={control}
        name="fullName"
        label={t('profile.name.label')}
        placeholder={t('profile.name.placeholder')}
        invalidMessage={t('profile.name.invalid')}
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <BirthdateField control={control} />
      <VillageField control={control} />
      <FormTextField
        control={control}
        name="emergencyContactPhone"
        label={t('profile.contact.label')}
        placeholder={t('signIn.phonePlaceholder')}
        hint={t('profile.contact.hint')}
        invalidMessage={t('profile.contact.invalid')}
        keyboardType="phone-pad"
        autoComplete="off"
      />
    </Column>
  );
}
