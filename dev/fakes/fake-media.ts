import type { MediaKind } from '@dispatch/common/api/media';
import type { KeyValueStorage, Network } from '@dispatch/mobile/src/services/device';
import type {
  MediaFile,
  MediaFiles,
  MediaPicker,
  PickRequest,
} from '@dispatch/mobile/src/services/media/media-device';
import { drawIdCard, drawIncidentScene, drawSelfie } from '../demo-media/demo-pictures';
import type { PhoneStore } from './phone-state';

export const FAKE_VIDEO_DURATION_MS = 2000;

/** Turns an SVG picture into the data URI of a JPEG photo or an MP4 video. */
export type FakeCamera = (svg: string, kind: MediaKind) => Promise<string>;

async function readDataUri(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

/** `disk` holds each file as a data URI. */
export function createFakeMediaPicker(
  phone: PhoneStore,
  disk: KeyValueStorage,
  camera?: FakeCamera,
): MediaPicker {
  let sceneIndex = 0;

  function drawPicture(request: PickRequest): string {
    if (request.source === 'camera' && request.isFrontCamera) return drawSelfie();
    return phone.getState().cameraSubject === 'id_card'
      ? drawIdCard()
      : drawIncidentScene(sceneIndex++);
  }

  function requestPermission(name: 'cameraPermission' | 'libraryPermission'): boolean {
    const state = phone.getState();
    if (state[name] === 'undetermined') phone.setState({ [name]: state.permissionPromptAnswer });
    return phone.getState()[name] === 'granted';
  }

  return {
    async pickMedia(request, directory) {
      const { source } = request;
      if (!requestPermission(`${source}Permission`)) {
        return { files: [], failure: `${source}_denied` };
      }
      if (!camera) return { files: [], failure: 'camera_unavailable' };
      if (phone.getState().isCameraLeftOpen) return new Promise(() => undefined);
      const selection =
        source === 'camera' ? [{ kind: request.kind }] : phone.getState().librarySelection;
      const files: MediaFile[] = [];
      for (const item of selection) {
        const key = `${directory}/${crypto.randomUUID()}`;
        const uri = await camera(drawPicture(request), item.kind);
        disk.set(key, uri);
        const durationMs = item.kind === 'video' ? FAKE_VIDEO_DURATION_MS : null;
        files.push({ key, sizeBytes: (await readDataUri(uri)).size, durationMs, ...item });
      }
      return { files };
    },
  };
}

export function createFakeMediaFiles(
  phone: PhoneStore,
  disk: KeyValueStorage,
  network: Network,
): MediaFiles {
  function waitWhileStalled(signal?: AbortSignal): Promise<void> {
    return new Promise((resolve) => {
      const unsubscribe = phone.subscribe(resolveIfReleased);
      function resolveIfReleased(): void {
        if (phone.getState().isUploadStalled && !signal?.aborted) return;
        unsubscribe();
        resolve();
      }
      signal?.addEventListener('abort', resolveIfReleased);
      resolveIfReleased();
    });
  }

  const getUri = (key: string): string => disk.getString(key) ?? '';
  return {
    getUri,
    hasFile: (key) => disk.getString(key) !== undefined,
    deleteFile: disk.remove,
    deleteDirectory(directory) {
      for (const key of disk.getAllKeys()) if (key.startsWith(`${directory}/`)) disk.remove(key);
    },
    async uploadFile(key, { url, headers, signal, onProgress }) {
      const body = await readDataUri(getUri(key));
      onProgress?.(0.6);
      await waitWhileStalled(signal);
      const response = await network.fetch(url, { method: 'PUT', headers, body, signal });
      onProgress?.(1);
      return { status: response.status, body: await response.text() };
    },
  };
}
