import { isVideoTooLong, MAX_MEDIA_SIZE_BYTES } from '@dispatch/common/domain/media-limits';
import type { Device } from '../device';
import type { MediaFile, PickFailure, PickRequest } from './media-device';

export type MediaProblem =
  PickFailure | 'media_limit_reached' | 'photo_too_large' | 'video_too_large' | 'video_too_long';

interface MediaSelection {
  files: MediaFile[];
  /** Why something that the user asked for is missing from `files`. */
  problem?: MediaProblem;
}

function findLimitProblem({ kind, sizeBytes, durationMs }: MediaFile): MediaProblem | undefined {
  if (isVideoTooLong(durationMs ?? 0)) return 'video_too_long';
  return sizeBytes > MAX_MEDIA_SIZE_BYTES[kind] ? `${kind}_too_large` : undefined;
}

/** Keeps the picked files that are within the limits, in the directory of `userId`. */
export async function pickAllowedMedia(
  { mediaPicker, mediaFiles }: Device,
  userId: string,
  request: PickRequest,
): Promise<MediaSelection> {
  const maxCount = request.source === 'library' ? (request.maxCount ?? 1) : 1;
  const { files, failure } = await mediaPicker.pickMedia(request, userId);
  const selection: MediaSelection = { files: [], problem: failure };
  for (const file of files) {
    const problem =
      selection.files.length < maxCount ? findLimitProblem(file) : 'media_limit_reached';
    if (problem) {
      selection.problem = problem;
      mediaFiles.deleteFile(file.key);
    } else {
      selection.files.push(file);
    }
  }
  return selection;
}
