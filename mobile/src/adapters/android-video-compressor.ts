import { SECOND_MS } from '@dispatch/common/domain/durations';
import { File } from 'expo-file-system';
import type * as Compressor from 'react-native-compressor';
import { deleteIfPresent } from './native-media-files';

/** Only manual mode honours `bitrate`. A minute comes to about 17 MB. */
const COMPRESSION_OPTIONS = {
  compressionMethod: 'manual',
  maxSize: 1280,
  bitrate: 2_000_000,
} as const;

const MAX_DURATION_DIFFERENCE_MS = SECOND_MS;

/** Returns `original` on the phones whose encoder fails or writes a corrupt or larger file. */
export async function compressVideo(original: File, durationMs: number | null): Promise<File> {
  let output = original;
  try {
    // Loaded here because it throws if its native module fails to start, which must not stop the app.
    // eslint-disable-next-line @typescript-eslint/no-require-imports
    const { Video, getVideoMetaData }: typeof Compressor = require('react-native-compressor');
    output = new File(await Video.compress(original.uri, COMPRESSION_OPTIONS));
    const outputDurationMs = (await getVideoMetaData(output.uri)).duration * SECOND_MS;
    const minDurationMs = Math.max(0, (durationMs ?? 0) - MAX_DURATION_DIFFERENCE_MS);
    if (outputDurationMs > minDurationMs && output.size > 0 && output.size < original.size) {
      return output;
    }
  } catch (error) {
    console.warn('Video compression failed; using the original', error);
  }
  if (output.uri !== original.uri) deleteIfPresent(output);
  return original;
}
