import type { UseQueryResult } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFleetMutation } from '../../queries/unit-queries';
import type { ApiClient } from '../../services/api/api-client';
import { navigateBack } from '../../ui/back-button';
import { Button } from '../../ui/button';
import { ConfirmSheet } from '../../ui/confirm-sheet';
import { ErrorBanner } from '../../ui/error-banner';
import { MessageState } from '../../ui/message-state';
import { QueryFallback } from '../../ui/query-state';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { useDiscardConfirmation } from '../../ui/use-discard-confirmation';

interface EditedItemLoaderProps<Item> {
  query: UseQueryResult<Item[]>;
  /** Gets no item when the route's id is `new`. */
  renderEditor: (item?: Item) => ReactNode;
}

/** Finds the item that the route's id names. It keeps the item after a removal drops it from `query`. */
export function EditedItemLoader<Item extends { id: string }>({
  query,
  renderEditor,
}: EditedItemLoaderProps<Item>): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const listedItem = query.data?.find((item) => item.id === id);
  const [item, setItem] = useState(listedItem);
  if (listedItem && listedItem !== item) setItem(listedItem);
  if (item || id === 'new') return renderEditor(item);
  return (
    <Screen header={<ScreenHeader />}>
      {query.isSuccess && !query.isFetching ? (
        <MessageState
          icon={SearchX}
          title={t('common.errorTitle')}
          message={t('errors.not_found')}
        />
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}

interface EditorScreenProps<Values extends FieldValues> {
  title: string;
  form: UseFormReturn<Values>;
  saveItem: (api: ApiClient, values: Values) => Promise<unknown>;
  /** Omitted for a new item. */
  removal?: {
    label: string;
    title: string;
    message: string;
    removeItem: (api: ApiClient) => Promise<unknown>;
  };
  children: ReactNode;
}

export function EditorScreen<Values extends FieldValues>({
  title,
  form,
  saveItem,
  removal,
  children,
}: EditorScreenProps<Values>): ReactNode {
  const { t } = useTranslation();
  const { discardSheet, allowNavigation } = useDiscardConfirmation(form.formState.isDirty);
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const saveMutation = useFleetMutation(saveItem);
  const removeMutation = useFleetMutation(async (api) => removal?.removeItem(api));

  function closeScreen(): void {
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
              saveMutation.mutate(values, { onSuccess: closeScreen }),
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
          onConfirm={() => removeMutation.mutate(undefined, { onSuccess: closeScreen })}
          onClose={() => setIsConfirmingRemoval(false)}
          isLoading={removeMutation.isPending}
          error={removeMutation.error}
        />
      )}
      {discardSheet}
    </Screen>
  );
}
