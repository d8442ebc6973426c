import type { IncidentDetail } from '@dispatch/common/api/incidents';
import type { Media } from '@dispatch/common/api/media';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../../app-context';
import { getMediaPath } from '../../services/api/media-endpoints';
import type { Upload } from '../../services/media/upload-store';
import { createLocalItem, type GalleryItem } from './gallery-item';

interface IncidentMediaState {
  /** The server's items in their order, then the uploads that it does not list. */
  items: GalleryItem[];
  /** The uploads on this phone that the server has not stored. */
  uploads: Upload[];
}

export function useIncidentMedia(incident: IncidentDetail): IncidentMediaState {
  const { api, session, device, uploadQueue } = useServices();
  const queue = useStore(uploadQueue.store);
  const progress = useStore(uploadQueue.progressStore);
  const token = useStore(session.store, (state) => state?.token);
  const headers = useMemo(() => ({ Authorization: `Bearer ${token}` }), [token]);

  function createServerItem({ id, kind, durationMs, uploadState }: Media): GalleryItem {
    if (uploadState !== 'done') return { id, kind, durationMs, state: 'arriving' };
    const uri = api.baseUrl + getMediaPath(id);
    const thumbnail = kind === 'photo' ? { uri: `${uri}/thumbnail`, headers } : undefined;
    return { id, kind, durationMs, state: 'ready', source: { uri, headers }, thumbnail };
  }

  function createUploadItem({ id, file, errorCode }: Upload): GalleryItem {
    const item = { ...createLocalItem(device.mediaFiles, file), id };
    if (progress?.id === id) return { ...item, state: 'uploading', percent: progress.percent };
    return { ...item, state: errorCode ? 'failed' : 'waiting' };
  }

  const itemsById = new Map(incident.media.map((media) => [media.id, createServerItem(media)]));
  const uploads = queue.uploads.filter(
    ({ id, incidentId }) => incidentId === incident.id && itemsById.get(id)?.state !== 'ready',
  );
  for (const upload of uploads) itemsById.set(upload.id, createUploadItem(upload));
  for (const id of queue.removedIds) itemsById.delete(id);
  return { items: [...itemsById.values()], uploads };
}
