import { type AddStaffRequest, addStaffSchema } from '@dispatch/common/api/staff';
import { formatPhoneNumber } from '@dispatch/common/domain/phone-number';
import { type ReactNode, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAddStaffMember } from '../../queries/staff-queries';
import { navigateBack } from '../../ui/back-button';
import { Button } from '../../ui/button';
import { ConfirmSheet } from '../../ui/confirm-sheet';
import { createFormResolver } from '../../ui/form-resolver';
import { Column } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { Text } from '../../ui/text';
import { FormTextField } from '../../ui/text-field';
import { showToast } from '../../ui/toast';
import { useDiscardConfirmation } from '../../ui/use-discard-confirmation';
import { RoleOptions } from './role-options';

export function AddStaffScreen(): ReactNode {
  const { t } = useTranslation();
  const { control, formState, handleSubmit } = useForm<AddStaffRequest>({
    defaultValues: { fullName: '', phone: '', role: 'responder' },
    resolver: createFormResolver(addStaffSchema),
  });
  const { field: roleField } = useController({ control, name: 'role' });
  const { discardSheet, allowNavigation } = useDiscardConfirmation(formState.isDirty);
  const addition = useAddStaffMember();
  const [draft, setDraft] = useState<AddStaffRequest>();

  function closeConfirmation(): void {
    setDraft(undefined);
    addition.reset();
  }

  function addMember(request: AddStaffRequest): void {
    addition.mutate(request, {
      onSuccess(user) {
        setDraft(undefined);
        showToast('success', t('admin.staff.added', { name: user.fullName }));
        allowNavigation();
        navigateBack();
      },
    });
  }

  return (
    <Screen
      header={<ScreenHeader title={t('admin.staff.add')} />}
      footer={
        <Button
          label={t('common.continue')}
          onPress={handleSubmit((request) => setDraft(request))}
        />
      }
    >
      <FormTextField
        control={control}
        name="fullName"
        label={t('profile.name.label')}
        invalidMessage={t('profile.name.invalid')}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name="phone"
        label={t('signIn.phoneLabel')}
        placeholder={t('signIn.phonePlaceholder')}
        hint={t('admin.staff.phoneHint')}
        invalidMessage={t('signIn.phoneInvalid')}
        keyboardType="phone-pad"
        autoComplete="off"
      />
      <Column gap={8}>
        <Text variant="secondaryStrong">{t('admin.staff.role')}</Text>
        <RoleOptions value={roleField.value} onChange={roleField.onChange} />
      </Column>
      {draft && (
        <ConfirmSheet
          title={t('admin.staff.confirmTitle')}
          message={t(`admin.role.${draft.role}.warning`)}
          confirmLabel={t('admin.staff.add')}
          variant="neutral"
          onConfirm={() => addMember(draft)}
          onClose={closeConfirmation}
          isLoading={addition.isPending}
          error={addition.error}
        >
          <Text variant="title" isTabular>
            {formatPhoneNumber(draft.phone)}
          </Text>
        </ConfirmSheet>
      )}
      {discardSheet}
    </Screen>
  );
}
