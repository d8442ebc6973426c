// A program: remux-video.ts INPUT_PATH OUTPUT_PATH. It prints a RemuxResult as JSON.
import { open } from 'node:fs/promises';
import { SECOND_MS } from '@dispatch/common/domain/durations';
import { isVideoTooLong } from '@dispatch/common/domain/media-limits';
import {
  Conversion,
  FilePathSource,
  FilePathTarget,
  Input,
  MP4,
  Mp4OutputFormat,
  Output,
  QTFF,
} from 'mediabunny';
import { isDiskFullError } from './media-storage';
import { isMp4Truncated } from './mp4-truncation';

export type RemuxRefusal =
  'not_a_video' | 'video_too_long' | 'media_damaged' | 'insufficient_storage';
export type RemuxResult = { durationMs: number } | { refusal: RemuxRefusal };

/** Copies the picture and the sound into an MP4, without tags or metadata tracks. */
async function remuxVideo(inputPath: string, outputPath: string): Promise<RemuxResult> {
  const input = new Input({ source: new FilePathSource(inputPath), formats: [MP4, QTFF] });
  if (!(await input.canRead())) return { refusal: 'not_a_video' };
  if (await isMp4Truncated(inputPath)) return { refusal: 'media_damaged' };
  const videoTrack = await input.getPrimaryVideoTrack();
  if (!(await videoTrack?.getCodec())) return { refusal: 'not_a_video' };
  const durationMs = Math.round((await input.computeDuration()) * SECOND_MS);
  if (isVideoTooLong(durationMs)) return { refusal: 'video_too_long' };

  const conversion = await Conversion.init({
    input,
    // fastStart would hold the whole file in memory.
    output: new Output({
      format: new Mp4OutputFormat({ fastStart: false }),
      target: new FilePathTarget(outputPath),
    }),
    tracks: 'primary',
    copy: { mode: 'forced', shiftTolerance: Infinity },
    tags: {},
    showWarnings: false,
  });
  await conversion.execute();
  // FilePathTarget ignores the short write that fills a disk.
  if (await isMp4Truncated(outputPath)) return { refusal: 'insufficient_storage' };
  const outputFile = await open(outputPath, 'r+');
  await outputFile.sync().finally(() => outputFile.close());
  return { durationMs };
}

/** mediabunny throws plain errors for a corrupt file. A failed system call is not the file's fault. */
function classifyError(error: NodeJS.ErrnoException): RemuxResult {
  if (isDiskFullError(error)) return { refusal: 'insufficient_storage' };
  if (error.syscall) throw error;
  return { refusal: 'media_damaged' };
}

const [inputPath = '', outputPath = ''] = process.argv.slice(2);
const result = await remuxVideo(inputPath, outputPath).catch(classifyError);
process.stdout.write(JSON.stringify(result), () => process.exit());
