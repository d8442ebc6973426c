import { writeFile } from 'node:fs/promises';
import type { IncomingMessage } from 'node:http';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import type { MediaKind } from '@dispatch/common/api/media';
import { MAX_MEDIA_SIZE_BYTES } from '@dispatch/common/domain/media-limits';
import type { FastifyInstance } from 'fastify';
import { ApiError } from '../../http/api-error';
import type { ServerContext } from '../../server-context';
import { sanitizePhoto } from './photo-sanitizer';

interface ExpectedUpload {
  kind: MediaKind;
  /** A shorter body is refused as truncated. */
  sizeBytes?: number;
}

/** Routes registered in `registerRoutes` get their body unread, whatever its Content-Type. */
export function registerUploadRoutes(
  app: FastifyInstance,
  registerRoutes: (scope: FastifyInstance) => void,
): void {
  void app.register(async (scope) => {
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser('*', (_request, _body, done) => done(null));
    registerRoutes(scope);
  });
}

export function assertAllowedSize(kind: MediaKind, sizeBytes: number): void {
  const maxSizeBytes = MAX_MEDIA_SIZE_BYTES[kind];
  if (sizeBytes > maxSizeBytes) {
    throw new ApiError(
      `${kind}_too_large`,
      `sizeBytes ${sizeBytes} exceeds MAX_MEDIA_SIZE_BYTES.${kind} ${maxSizeBytes}`,
    );
  }
}

/** The floor keeps space for the database when it shares the volume. */
async function assertFreeSpace({ mediaStorage, settings }: ServerContext): Promise<void> {
  if ((await mediaStorage.getFreeBytes()) < settings.MIN_FREE_DISK_BYTES) {
    throw new ApiError('insufficient_storage', 'Free disk space is below MIN_FREE_DISK_BYTES');
  }
}

async function* readChunks(
  request: IncomingMessage,
  { kind, sizeBytes = 1 }: ExpectedUpload,
): AsyncGenerator<Buffer> {
  assertAllowedSize(kind, Number(request.headers['content-length'] ?? 0));
  let receivedBytes = 0;
  try {
    // Destroying the request would close the socket before the refusal is sent.
    for await (const chunk of request.iterator({ destroyOnReturn: false })) {
      receivedBytes += chunk.length;
      assertAllowedSize(kind, receivedBytes);
      yield chunk;
    }
  } catch (error) {
    if (!request.readableAborted) throw error;
  } finally {
    // A phone reads the response only after it has sent the whole body.
    request.resume();
  }
  if (request.readableAborted || receivedBytes < sizeBytes) {
    throw new ApiError('upload_incomplete', `The body is truncated after ${receivedBytes} bytes`);
  }
}

/** Streams the body to a file in a temporary directory that lasts until `processFile` settles. */
export async function receiveUpload<Result>(
  context: ServerContext,
  request: IncomingMessage,
  expected: ExpectedUpload,
  processFile: (path: string) => Promise<Result>,
): Promise<Result> {
  await assertFreeSpace(context);
  return context.mediaStorage.withTemporaryDirectory(async (directory) => {
    const path = join(directory, 'upload');
    await writeFile(path, readChunks(request, expected));
    return processFile(path);
  });
}

/** The body as an upright JPEG without metadata. For photos that must not reach the disk unencrypted. */
export async function receivePhoto(
  context: ServerContext,
  request: IncomingMessage,
): Promise<Buffer> {
  await assertFreeSpace(context);
  const content = await buffer(readChunks(request, { kind: 'photo' }));
  return context.limitMediaProcessing(() => sanitizePhoto(content));
}
