import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { SECOND_MS } from '@dispatch/common/domain/durations';
import { MAX_VIDEO_DURATION_MS } from '@dispatch/common/domain/media-limits';
import { ApiError } from '../../http/api-error';
import type { ServerContext } from '../../server-context';
import type { RemuxRefusal, RemuxResult } from './remux-video';

const HEAP_LIMIT_OPTION = '--max-old-space-size=128';
const REMUX_TIMEOUT_MS = 30 * SECOND_MS;

const REFUSAL_MESSAGES: Record<RemuxRefusal, string> = {
  not_a_video: 'The content is not an MP4 or QuickTime file with a supported video track',
  video_too_long: `The duration exceeds MAX_VIDEO_DURATION_MS ${MAX_VIDEO_DURATION_MS}`,
  media_damaged: 'The video is truncated or corrupt',
  insufficient_storage: 'The disk is full',
};

async function runRemuxProgram(nodeArguments: string[]): Promise<RemuxResult> {
  try {
    const { stdout } = await promisify(execFile)(
      process.execPath,
      [HEAP_LIMIT_OPTION, ...nodeArguments],
      { timeout: REMUX_TIMEOUT_MS, killSignal: 'SIGKILL' },
    );
    return JSON.parse(stdout);
  } catch (error) {
    // A signal means that the file exhausted the time or the memory limit.
    if (error instanceof Error && 'signal' in error && error.signal) {
      return { refusal: 'media_damaged' };
    }
    throw error;
  }
}

/**
 * Writes an MP4 without location metadata to `outputPath`, and returns its duration in
 * milliseconds. It uses a child process, because a small file can declare billions of frames and
 * parsing those would stop the API.
 */
export async function sanitizeVideo(
  { remuxProgramArguments }: ServerContext,
  inputPath: string,
  outputPath: string,
): Promise<number> {
  const result = await runRemuxProgram([...remuxProgramArguments, inputPath, outputPath]);
  if ('refusal' in result) throw new ApiError(result.refusal, REFUSAL_MESSAGES[result.refusal]);
  return result.durationMs;
}
