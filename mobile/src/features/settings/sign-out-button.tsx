import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useServices, useUser } from '../../app-context';
import { hasQueuedRequest } from '../../services/outbox/outbox-entries';
import { hasDraftContent } from '../../services/report/report-draft';
import { Banner } from '../../ui/banner';
import { Button, type ButtonProps } from '../../ui/button';
import { ConfirmSheet } from '../../ui/confirm-sheet';

function SignOutSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { account, outbox, reportDraft, uploadQueue } = useServices();
  const role = useUser()?.role ?? 'citizen';
  const entries = useStore(outbox.store, (state) => state.entries);
  const hasUnsentRequest = useStore(outbox.store, hasQueuedRequest);
  const uploadCount = useStore(uploadQueue.store, (state) => state.uploads.length);
  const hasReportDraft = useStore(reportDraft.store, hasDraftContent);
  const hasUnsentData = entries.length > 0 || uploadCount > 0 || hasReportDraft;
  return (
    <ConfirmSheet
      title={t('settings.signOut.title')}
      message={t(`settings.signOut.${role}`)}
      confirmLabel={t(hasUnsentData ? 'settings.signOut.discard' : 'settings.signOut.label')}
      onConfirm={account.signOut}
      onClose={onClose}
    >
      {hasUnsentData && (
        <Banner
          tone="danger"
          icon={TriangleAlert}
          title={t(hasUnsentRequest ? 'signIn.unsentTitle' : 'settings.signOut.unsentData')}
          message={t('settings.signOut.unsentMessage')}
        />
      )}
    </ConfirmSheet>
  );
}

export function SignOutButton(props: Omit<ButtonProps, 'onPress'>): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button {...props} onPress={() => setIsConfirming(true)} />
      {isConfirming && <SignOutSheet onClose={() => setIsConfirming(false)} />}
    </>
  );
}
