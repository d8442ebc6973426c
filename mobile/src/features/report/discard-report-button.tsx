import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useServices } from '../../app-context';
import { hasDraftContent } from '../../services/report/report-draft';
import { navigateBack } from '../../ui/back-button';
import { Button } from '../../ui/button';
import { ConfirmSheet } from '../../ui/confirm-sheet';

/** Going back keeps the draft, so that no question stands between the user and the SOS button. */
export function DiscardReportButton(): ReactNode {
  const { t } = useTranslation();
  const { reportDraft } = useServices();
  const hasContent = useStore(reportDraft.store, hasDraftContent);
  const [isConfirming, setIsConfirming] = useState(false);
  if (!hasContent) return null;

  function discardReport(): void {
    reportDraft.discardDraft();
    navigateBack();
  }

  return (
    <>
      <Button
        label={t('report.discard')}
        variant="plain"
        size="small"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('report.discardTitle')}
          message={t('report.discardMessage')}
          confirmLabel={t('report.discard')}
          onConfirm={discardReport}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
