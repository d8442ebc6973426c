import type { AlertContent, AlertRequest, ManagedAlert } from '@dispatch/common/api/alerts';
import CloudRainWind from 'lucide-react-native/icons/cloud-rain-wind';
import { type ReactNode, useState } from 'react';
import type { FieldErrors } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../app-context';
import { useSaveAlert } from '../../queries/alert-queries';
import { navigateBack } from '../../ui/back-button';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { ConfirmSheet } from '../../ui/confirm-sheet';
import { ErrorBanner } from '../../ui/error-banner';
import { Column, Row } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { TabletColumns } from '../../ui/tablet-columns';
import { showToast } from '../../ui/toast';
import { useDiscardConfirmation } from '../../ui/use-discard-confirmation';
import { AreaField } from './area-field';
import { ExpiryField } from './expiry-field';
import { MessageFields } from './message-fields';
import { PublicationSummary } from './publication-summary';
import { useAlertForm } from './use-alert-form';
import { WithdrawAlertButton } from './withdraw-alert-button';

interface AlertEditorProps {
  /** Omitted for a new alert. */
  alert?: ManagedAlert;
  /** The content that a new alert starts with. */
  template?: AlertContent;
}

export function AlertEditor({ alert, template }: AlertEditorProps): ReactNode {
  const { t } = useTranslation();
  const { device } = useServices();
  const [id] = useState(() => alert?.id ?? device.createId());
  const form = useAlertForm(alert, template);
  const { discardSheet, allowNavigation } = useDiscardConfirmation(form.formState.isDirty);
  const draftSave = useSaveAlert(id);
  const publication = useSaveAlert(id);
  const [pendingRequest, setPendingRequest] = useState<AlertRequest | null>(null);
  const action = alert?.status === 'published' ? 'update' : 'publish';

  function closeEditor(message: string): void {
    device.playHaptic('success');
    showToast('success', message);
    setPendingRequest(null);
    allowNavigation();
    navigateBack();
  }

  /** An invalid text field takes focus and scrolls into view. The other fields may be off screen. */
  function showOffscreenError(errors: FieldErrors<AlertRequest>): void {
    if (errors.title || errors.body) return;
    showToast('error', t(errors.expiresAt ? 'alertDesk.expiry.invalid' : 'alertDesk.area.invalid'));
  }

  const saveDraft = form.handleSubmit(
    (request) =>
      draftSave.mutate(
        { ...request, isDraft: true },
        { onSuccess: () => closeEditor(t('alertDesk.draftSaved')) },
      ),
    showOffscreenError,
  );
  const reviewAlert = form.handleSubmit((request) => {
    publication.reset();
    setPendingRequest({ ...request, isDraft: false });
  }, showOffscreenError);

  return (
    <Screen
      isWide
      header={
        <ScreenHeader title={t(alert ? `alertDesk.${action}.screenTitle` : 'alertDesk.newAlert')} />
      }
      footer={
        <>
          <ErrorBanner error={draftSave.error} />
          <Row gap={8} isWrapping>
            {action === 'publish' && (
              <Button
                label={t('alertDesk.saveDraft')}
                variant="outline"
                onPress={saveDraft}
                isLoading={draftSave.isPending}
                style={{ flexGrow: 1 }}
              />
            )}
            <Button
              label={t(`alertDesk.${action}.button`)}
              onPress={reviewAlert}
              style={{ flexGrow: 2 }}
            />
          </Row>
        </>
      }
    >
      <TabletColumns>
        <Column gap={12}>
          {alert?.sourceName && (
            <Banner
              tone="progress"
              icon={CloudRainWind}
              title={t('alertDesk.fromSource', { source: alert.sourceName })}
              message={t(
                action === 'publish' && alert.replacesAlertId
                  ? 'alertDesk.replacesAlert'
                  : 'alertDesk.followsSource',
              )}
            />
          )}
          <MessageFields form={form} />
        </Column>
        <Column gap={12}>
          <AreaField form={form} />
          <ExpiryField control={form.control} />
          {alert && <WithdrawAlertButton alert={alert} onWithdrawn={closeEditor} />}
        </Column>
      </TabletColumns>
      {pendingRequest && (
        <ConfirmSheet
          title={t(`alertDesk.${action}.title`)}
          message={t(`alertDesk.${action}.message`)}
          confirmLabel={t(`alertDesk.${action}.confirm`)}
          onConfirm={() =>
            publication.mutate(pendingRequest, {
              onSuccess: () => closeEditor(t(`alertDesk.${action}.done`)),
            })
          }
          onClose={() => setPendingRequest(null)}
          isLoading={publication.isPending}
          error={publication.error}
        >
          <PublicationSummary request={pendingRequest} />
        </ConfirmSheet>
      )}
      {discardSheet}
    </Screen>
  );
}
