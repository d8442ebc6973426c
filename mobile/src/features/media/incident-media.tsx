import type { IncidentDetail } from '@dispatch/common/api/incidents';
import { isClosedStatus } from '@dispatch/common/domain/incident-status';
import { MAX_MEDIA_COUNT } from '@dispatch/common/domain/media-limits';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices, useUser } from '../../app-context';
import { invalidateIncident } from '../../queries/incident-queries';
import { removeMedia } from '../../services/api/media-endpoints';
import type { Upload } from '../../services/media/upload-store';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Section } from '../../ui/card';
import { Column } from '../../ui/layout';
import { AddMediaControl } from './add-media-control';
import type { GalleryItem } from './gallery-item';
import { MediaGallery } from './media-gallery';
import { useIncidentMedia } from './use-incident-media';

function UploadFailure({ uploads }: { uploads: Upload[] }): ReactNode {
  const { t } = useTranslation();
  const { uploadQueue } = useServices();
  const failedUploads = uploads.filter((upload) => upload.errorCode);
  const errorCode = failedUploads[0]?.errorCode;
  if (!errorCode) return null;
  return (
    <Column gap={8} role="alert">
      <Banner
        tone="danger"
        icon={TriangleAlert}
        title={t('media.failedCount', { count: failedUploads.length })}
        message={t(`errors.${errorCode}`)}
      />
      <Button
        label={t('media.retry')}
        icon={RefreshCw}
        size="small"
        onPress={() => failedUploads.forEach(({ id }) => uploadQueue.retryUpload(id))}
      />
    </Column>
  );
}

/**
 * An incident's photos and videos. The reporter of an open incident can add and remove them; for
 * anyone else it renders nothing while there are none.
 */
export function IncidentMedia({ incident }: { incident: IncidentDetail }): ReactNode {
  const { t } = useTranslation();
  const { api, queryClient, uploadQueue } = useServices();
  const { items, uploads } = useIncidentMedia(incident);
  const isEditable = useUser()?.role === 'citizen' && !isClosedStatus(incident.status);
  if (!isEditable && items.length === 0) return null;

  async function removeItem({ id, state }: GalleryItem): Promise<void> {
    if (state !== 'ready') return uploadQueue.removeUpload(id);
    await removeMedia(api, id);
    await invalidateIncident(queryClient, incident.id);
  }

  const count = t('media.countOfTotal', { number: items.length, total: MAX_MEDIA_COUNT });
  return (
    <Section title={isEditable ? `${t('media.title')} · ${count}` : t('media.title')}>
      <MediaGallery
        items={items}
        canRemove={(item) => isEditable || item.state === 'failed'}
        onRemove={removeItem}
      />
      <UploadFailure uploads={uploads} />
      {isEditable && (
        <AddMediaControl
          itemCount={items.length}
          onAdd={(files) => uploadQueue.enqueue({ incidentId: incident.id }, files)}
        />
      )}
    </Section>
  );
}
