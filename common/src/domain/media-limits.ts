import { SECOND_MS } from './durations';

export const MEGABYTE = 1024 * 1024;

export const MAX_MEDIA_COUNT = 5;
export const MAX_MEDIA_SIZE_BYTES = { photo: 10 * MEGABYTE, video: 50 * MEGABYTE };
export const MAX_VIDEO_DURATION_MS = 60 * SECOND_MS;

/** Compares whole seconds, because a recording stopped at the limit runs a few frames over. */
export function isVideoTooLong(durationMs: number): boolean {
  return Math.round(durationMs / SECOND_MS) * SECOND_MS > MAX_VIDEO_DURATION_MS;
}
