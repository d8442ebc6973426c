import { MEDIA_FORMATS } from '@dispatch/common/api/media';
import { isVideoTooLong } from '@dispatch/common/domain/media-limits';
import { randomUUID } from 'expo-crypto';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import ImagePicker, { type ImageOrVideo } from 'react-native-image-crop-picker';
import type {
  MediaFile,
  MediaPicker,
  PickFailure,
  PickRequest,
} from '../services/media/media-device';
import { deleteAndroidPickerFiles } from './android-picker-files';
import { compressVideo } from './android-video-compressor';
import { deleteIfPresent, getMediaFile } from './native-media-files';

/** About 300 kB a photo. At quality 0.8 or more, iOS can return HEIC under a .jpg name. */
const PHOTO_OPTIONS = {
  forceJpg: true,
  compressImageQuality: 0.7,
  compressImageMaxWidth: 1600,
  compressImageMaxHeight: 1600,
};

const FAILURES_BY_ERROR_CODE: Record<string, PickFailure> = {
  E_NO_CAMERA_PERMISSION: 'camera_denied',
  E_NO_LIBRARY_PERMISSION: 'library_denied',
  E_CAMERA_IS_NOT_AVAILABLE: 'camera_unavailable',
  E_CANNOT_LAUNCH_CAMERA: 'camera_unavailable',
  E_FAILED_TO_OPEN_CAMERA: 'camera_unavailable',
  E_PICKER_CANNOT_RUN_CAMERA_ON_SIMULATOR: 'camera_unavailable',
};

async function openPicker(request: PickRequest): Promise<ImageOrVideo[]> {
  const options = { ...PHOTO_OPTIONS, mediaType: request.kind };
  if (request.source === 'camera') {
    const useFrontCamera = request.isFrontCamera ?? false;
    return [await ImagePicker.openCamera({ ...options, useFrontCamera })];
  }
  const { maxCount = 1 } = request;
  if (maxCount === 1) return [await ImagePicker.openPicker(options)];
  return ImagePicker.openPicker({ ...options, multiple: true, maxFiles: maxCount });
}

function getPickedFile({ path }: ImageOrVideo): File {
  return new File(path.startsWith('file://') ? path : `file://${path}`);
}

/** Android reports -1 for a duration that it cannot read. */
function getDurationMs(item: ImageOrVideo): number | null {
  return 'duration' in item && item.duration && item.duration > 0 ? item.duration : null;
}

async function storeItem(item: ImageOrVideo, directory: string): Promise<MediaFile> {
  const kind = item.mime.startsWith('video/') ? 'video' : 'photo';
  const durationMs = getDurationMs(item);
  const pickedFile = getPickedFile(item);
  // The picker compresses video on iOS only. An overlong video is refused whatever its size.
  const needsCompression =
    Platform.OS === 'android' && kind === 'video' && !isVideoTooLong(durationMs ?? 0);
  const sourceFile = needsCompression ? await compressVideo(pickedFile, durationMs) : pickedFile;

  const key = `${directory}/${randomUUID()}.${MEDIA_FORMATS[kind].extension}`;
  const storedFile = getMediaFile(key);
  try {
    storedFile.parentDirectory.create({ intermediates: true, idempotent: true });
    await sourceFile.copy(storedFile);
  } finally {
    if (sourceFile !== pickedFile) deleteIfPresent(sourceFile);
    // Android can return the path of the user's own gallery file, which must never be deleted.
    if (Platform.OS === 'ios') deleteIfPresent(pickedFile);
  }
  return { key, kind, sizeBytes: storedFile.size, durationMs };
}

/** Another screen can open the picker while a video is still being compressed. */
let activePickCount = 0;

export const nativeMediaPicker: MediaPicker = {
  async pickMedia(request, directory) {
    const files: MediaFile[] = [];
    activePickCount += 1;
    try {
      // One at a time: a cheap phone has one video encoder.
      for (const item of await openPicker(request)) files.push(await storeItem(item, directory));
      return { files };
    } catch (error) {
      const code = error instanceof Error && 'code' in error ? String(error.code) : '';
      if (code === 'E_PICKER_CANCELLED') return { files };
      return { files, failure: FAILURES_BY_ERROR_CODE[code] ?? 'unreadable' };
    } finally {
      activePickCount -= 1;
      if (Platform.OS === 'android' && activePickCount === 0) deleteAndroidPickerFiles();
    }
  },
};
