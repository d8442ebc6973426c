import { MAX_MEDIA_COUNT } from '@dispatch/common/domain/media-limits';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useServices } from '../../app-context';
import type { MediaFile } from '../../services/media/media-device';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import { AddMediaControl } from '../media/add-media-control';
import { createLocalItem } from '../media/gallery-item';
import { MediaGallery } from '../media/media-gallery';

export function ReportMedia({ onAdd }: { onAdd: (files: MediaFile[]) => void }): ReactNode {
  const { t } = useTranslation();
  const { device, reportDraft } = useServices();
  const files = useStore(reportDraft.store, (draft) => draft.files);
  return (
    <Column gap={8}>
      <Text role="heading" variant="secondaryStrong">
        {t('media.title')}
        <Text variant="secondary">
          {` · ${t('media.countOfTotal', { number: files.length, total: MAX_MEDIA_COUNT })}`}
        </Text>
      </Text>
      <MediaGallery
        items={files.map((file) => createLocalItem(device.mediaFiles, file))}
        canRemove={() => true}
        onRemove={({ id }) => reportDraft.removeFile(id)}
      />
      <AddMediaControl
        itemCount={files.length}
        onAdd={onAdd}
        onPickerOpenChange={(isPickerOpen) => reportDraft.updateDraft({ isPickerOpen })}
      />
    </Column>
  );
}
