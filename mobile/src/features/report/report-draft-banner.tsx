import { MINUTE_MS } from '@dispatch/common/domain/durations';
import { router } from 'expo-router';
import FilePen from 'lucide-react-native/icons/file-pen';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useServices } from '../../app-context';
import { hasDraftContent } from '../../services/report/report-draft';
import { Banner } from '../../ui/banner';

/** A later launch is not a return from the camera, and must show the SOS button. */
const MAX_CAMERA_ABSENCE_MS = 5 * MINUTE_MS;

/** Leads back to an unsent report, and reopens one that was terminated behind the camera. */
export function ReportDraftBanner(): ReactNode {
  const { t } = useTranslation();
  const { reportDraft } = useServices();
  const type = useStore(reportDraft.store, (draft) => (hasDraftContent(draft) ? draft.type : null));

  useEffect(() => {
    const draft = reportDraft.store.getState();
    const isRecent = Date.now() - draft.updatedAtMs < MAX_CAMERA_ABSENCE_MS;
    if (draft.isPickerOpen && isRecent) router.navigate(`/report/${draft.type}`);
  }, [reportDraft]);

  if (!type) return null;
  return (
    <Banner
      tone="warning"
      icon={FilePen}
      title={t('report.draftNotSent')}
      onPress={() => router.navigate(`/report/${type}`)}
    />
  );
}
