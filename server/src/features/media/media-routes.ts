import { type IdParams, idParamsSchema } from '@dispatch/common/api/fields';
import {
  MEDIA_FORMATS,
  type MediaReservationRequest,
  mediaReservationSchema,
} from '@dispatch/common/api/media';
import { ROLES } from '@dispatch/common/api/users';
import type { FastifyInstance, FastifyReply } from 'fastify';
import parseRange from 'range-parser';
import { ApiError, createNotFoundError } from '../../http/api-error';
import type { ServerContext } from '../../server-context';
import { getVisibleMedia } from './media-access';
import { getThumbnailKey } from './media-keys';
import { serializeMedia } from './media-serializer';
import type { ByteRange } from './media-storage';
import { removeMedia } from './removal-service';
import { reserveMedia } from './reservation-service';
import { registerUploadRoutes } from './upload-receiver';
import { uploadMedia } from './upload-service';

const MAX_UPLOADS_PER_MINUTE = 30;
const UNSATISFIABLE_RANGE = -1;

/** `no-store` keeps media out of a phone's HTTP cache, which outlives a sign-out. */
const CONTENT_HEADERS = {
  'cache-control': 'private, no-store',
  'x-content-type-options': 'nosniff',
};

/** Sets the status and the length headers. A malformed or multipart range gets the whole file. */
function selectRange(reply: FastifyReply, sizeBytes: number): ByteRange | undefined {
  const ranges = parseRange(sizeBytes, reply.request.headers.range ?? '', { combine: true });
  if (ranges === UNSATISFIABLE_RANGE) {
    reply.header('content-range', `bytes */${sizeBytes}`);
    throw new ApiError('range_not_satisfiable', `Range is outside sizeBytes ${sizeBytes}`);
  }
  const range = Array.isArray(ranges) && ranges.length === 1 ? ranges[0] : undefined;
  reply.header('accept-ranges', 'bytes');
  reply.header('content-length', range ? range.end - range.start + 1 : sizeBytes);
  if (range) {
    reply.code(206).header('content-range', `bytes ${range.start}-${range.end}/${sizeBytes}`);
  }
  return range;
}

/** An item can be removed between the read of its row and the read of its file. */
function throwFileError(error: NodeJS.ErrnoException): never {
  throw error.code === 'ENOENT'
    ? new ApiError('not_found', 'The media file does not exist')
    : error;
}

export function registerMediaRoutes(app: FastifyInstance, context: ServerContext): void {
  const { database, mediaStorage } = context;
  const schema = { params: idParamsSchema };

  app.post<{ Params: IdParams; Body: MediaReservationRequest }>(
    '/incidents/:id/media',
    { config: { roles: ['citizen'] }, schema: { ...schema, body: mediaReservationSchema } },
    async ({ caller, params, body }) =>
      serializeMedia(await reserveMedia(context, caller, params.id, body)),
  );

  registerUploadRoutes(app, (scope) =>
    scope.put<{ Params: IdParams }>(
      '/media/:id',
      { config: { roles: ['citizen'], rateLimit: { max: MAX_UPLOADS_PER_MINUTE } }, schema },
      async ({ caller, params, raw }) =>
        serializeMedia(await uploadMedia(context, caller, params.id, raw)),
    ),
  );

  app.get<{ Params: IdParams }>(
    '/media/:id',
    { config: { roles: ROLES }, schema },
    async ({ caller, params }, reply) => {
      const media = await getVisibleMedia(database, caller, params.id);
      const range = selectRange(reply, media.sizeBytes);
      const stream = await mediaStorage
        .openReadStream(media.storageKey, range)
        .catch(throwFileError);
      return reply
        .headers(CONTENT_HEADERS)
        .type(MEDIA_FORMATS[media.kind].contentType)
        .send(stream);
    },
  );

  app.get<{ Params: IdParams }>(
    '/media/:id/thumbnail',
    { config: { roles: ROLES }, schema },
    async ({ caller, params }, reply) => {
      const media = await getVisibleMedia(database, caller, params.id);
      if (media.kind !== 'photo') throw createNotFoundError('Thumbnail', media.id);
      const thumbnail = await mediaStorage.readFile(getThumbnailKey(media)).catch(throwFileError);
      return reply.headers(CONTENT_HEADERS).type(MEDIA_FORMATS.photo.contentType).send(thumbnail);
    },
  );

  app.delete<{ Params: IdParams }>(
    '/media/:id',
    { config: { roles: ['citizen'] }, schema },
    async ({ caller, params }) => {
      await removeMedia(context, caller, params.id);
      return {};
    },
  );
}
