import { type ReactNode, useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useInvalidatingMutation } from '../../queries/use-invalidating-mutation';
import type { ApiClient } from '../../services/api/api-client';
import { navigateBack } from '../../ui/back-button';
import { Button } from '../../ui/button';
import { ConfirmSheet } from '../../ui/confirm-sheet';
import { ErrorBanner } from '../../ui/error-banner';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { showToast } from '../../ui/toast';
import { useDiscardConfirmation } from '../../ui/use-discard-confirmation';

interface EditorScreenProps<Values extends FieldValues> {
  title: string;
  form: UseFormReturn<Values>;
  /** The queries that a save or a removal changes. */
  resourceKeys: string[];
  savedMessage?: string;
  saveItem: (api: ApiClient, values: Values) => Promise<unknown>;
  /** Omitted for a new item. */
  removal?: {
    label: string;
    title: string;
    message: string;
    removedMessage?: string;
    removeItem: (api: ApiClient) => Promise<unknown>;
  };
  children: ReactNode;
}

export function EditorScreen<Values extends FieldValues>({
  title,
  form,
  resourceKeys,
  savedMessage,
  saveItem,
  removal,
  children,
}: EditorScreenProps<Values>): ReactNode {
  const { t } = useTranslation();
  const { discardSheet, allowNavigation } = useDiscardConfirmation(form.formState.isDirty);
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const saveMutation = useInvalidatingMutation(resourceKeys, saveItem);
  const removeMutation = useInvalidatingMutation(resourceKeys, async (api) =>
    removal?.removeItem(api),
  );

  function closeScreen(toastMessage: string | undefined): void {
    if (toastMessage) showToast('success', toastMessage);
    setIsConfirmingRemoval(false);
    allowNavigation();
    navigateBack();
  }

  return (
    <Screen
      header={<ScreenHeader title={title} />}
      footer={
        <>
          <ErrorBanner error={saveMutation.error} />
          <Button
            label={t('common.save')}
            isLoading={saveMutation.isPending}
            onPress={form.handleSubmit((values) =>
              saveMutation.mutate(values, { onSuccess: () => closeScreen(savedMessage) }),
            )}
          />
        </>
      }
    >
      {children}
      {removal && (
        <Button
          label={removal.label}
          variant="dangerOutline"
          onPress={() => setIsConfirmingRemoval(true)}
        />
      )}
      {removal && isConfirmingRemoval && (
        <ConfirmSheet
          title={removal.title}
          message={removal.message}
          confirmLabel={removal.label}
          onConfirm={() =>
            removeMutation.mutate(undefined, {
              onSuccess: () => closeScreen(removal.removedMessage),
            })
          }
          onClose={() => setIsConfirmingRemoval(false)}
          isLoading={removeMutation.isPending}
          error={removeMutation.error}
        />
      )}
      {discardSheet}
    </Screen>
  );
}
