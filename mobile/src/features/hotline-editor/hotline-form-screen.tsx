import { MAX_NAME_LENGTH } from '@dispatch/common/api/fields';
import {
  HOTLINE_CATEGORIES,
  type HotlineRequest,
  hotlineRequestSchema,
} from '@dispatch/common/api/hotlines';
import { formatPhoneNumber } from '@dispatch/common/domain/phone-number';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { type Control, useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../app-context';
import { useDirectoryMutation, useHotlineDirectory } from '../../queries/hotline-queries';
import { deleteHotline, saveHotline } from '../../services/api/hotline-endpoints';
import { navigateBack } from '../../ui/back-button';
import { Button } from '../../ui/button';
import { Chip } from '../../ui/chip';
import { ConfirmSheet } from '../../ui/confirm-sheet';
import { ErrorBanner } from '../../ui/error-banner';
import { createFormResolver } from '../../ui/form-resolver';
import { Column, Row } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { Text } from '../../ui/text';
import { FormTextField } from '../../ui/text-field';
import { showToast } from '../../ui/toast';
import { useDiscardConfirmation } from '../../ui/use-discard-confirmation';

function CategoryField({ control }: { control: Control<HotlineRequest> }): ReactNode {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'category' });
  return (
    <Column gap={4}>
      <Text variant="secondaryStrong">{t('hotlines.editor.category')}</Text>
      <Row isWrapping style={{ columnGap: 8 }}>
        {HOTLINE_CATEGORIES.map((category) => (
          <Chip
            key={category}
            label={t(`hotlines.category.${category}`)}
            isSelected={category === field.value}
            onPress={() => field.onChange(category)}
          />
        ))}
      </Row>
    </Column>
  );
}

/** Opened from the list, so the directory is loaded. Without an `id` it adds a hotline. */
export function HotlineFormScreen(): ReactNode {
  const { t } = useTranslation();
  const { device } = useServices();
  const params = useLocalSearchParams<{ id?: string }>();
  const { data: directory } = useHotlineDirectory();
  const [hotline] = useState(() => directory?.items.find((item) => item.id === params.id));
  const [id] = useState(() => hotline?.id ?? device.createId());
  const form = useForm<HotlineRequest>({
    defaultValues: {
      category: hotline?.category ?? 'rescue',
      label: hotline?.label ?? '',
      number: formatPhoneNumber(hotline?.number ?? ''),
    },
    resolver: createFormResolver(hotlineRequestSchema),
  });
  const { discardSheet, allowNavigation } = useDiscardConfirmation(form.formState.isDirty);
  const saveMutation = useDirectoryMutation(saveHotline);
  const deletion = useDirectoryMutation(deleteHotline);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  function closeForm(message: string): void {
    showToast('success', message);
    setIsConfirmingDeletion(false);
    allowNavigation();
    navigateBack();
  }
  const submitForm = form.handleSubmit((request) =>
    saveMutation.mutate(
      { ...request, id },
      { onSuccess: () => closeForm(t('hotlines.editor.saved')) },
    ),
  );

  return (
    <Screen
      header={<ScreenHeader title={t(hotline ? 'hotlines.editor.edit' : 'hotlines.editor.add')} />}
      footer={
        <>
          <ErrorBanner error={saveMutation.error} />
          <Button
            label={t('common.save')}
            onPress={submitForm}
            isLoading={saveMutation.isPending}
          />
        </>
      }
    >
      <FormTextField
        control={form.control}
        name="label"
        label={t('hotlines.editor.label')}
        invalidMessage={t('hotlines.editor.labelInvalid', { limit: MAX_NAME_LENGTH })}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('number')}
      />
      <FormTextField
        control={form.control}
        name="number"
        label={t('hotlines.editor.number')}
        hint={t('hotlines.editor.numberHint')}
        invalidMessage={t('hotlines.editor.numberInvalid')}
        keyboardType="phone-pad"
      />
      <CategoryField control={form.control} />
      {hotline && (
        <Button
          label={t('hotlines.editor.delete')}
          variant="dangerOutline"
          onPress={() => setIsConfirmingDeletion(true)}
        />
      )}
      {hotline && isConfirmingDeletion && (
        <ConfirmSheet
          title={t('hotlines.editor.deleteTitle', { label: hotline.label })}
          message={t('hotlines.editor.deleteMessage')}
          confirmLabel={t('hotlines.editor.delete')}
          onConfirm={() =>
            deletion.mutate(id, { onSuccess: () => closeForm(t('hotlines.editor.deleted')) })
          }
          onClose={() => setIsConfirmingDeletion(false)}
          isLoading={deletion.isPending}
          error={deletion.error}
        />
      )}
      {discardSheet}
    </Screen>
  );
}
