import { idSchema } from '@dispatch/common/api/fields';
import { type PhotoKind, photoKindSchema, type PhotoLink } from '@dispatch/common/api/verification';
import type { FastifyInstance } from 'fastify';
import Joi from 'joi';
import {
  assertValidSignature,
  createSignedUrl,
  type SignedLinkQuery,
  signedLinkQuerySchema,
} from '../../http/signed-links';
import type { ServerContext } from '../../server-context';
import { receivePhoto, registerUploadRoutes } from '../media/upload-receiver';
import { serializeUser } from '../users/user-serializer';
import { type PhotoView, savePhoto, submitPhotos, viewPhoto } from './photo-service';

const MAX_UPLOADS_PER_MINUTE = 20;

/** The path names the viewer, so that the signature covers whom the view is attributed to. */
function getPhotoPath({ viewerId, userId, kind }: PhotoView): string {
  return `/verification-photos/${viewerId}/${userId}/${kind}`;
}

export function registerVerificationPhotoRoutes(
  app: FastifyInstance,
  context: ServerContext,
): void {
  registerUploadRoutes(app, (scope) =>
    scope.put<{ Params: { kind: PhotoKind } }>(
      '/me/verification-photos/:kind',
      {
        config: { roles: ['citizen'], rateLimit: { max: MAX_UPLOADS_PER_MINUTE } },
        schema: { params: Joi.object({ kind: photoKindSchema }) },
      },
      async ({ caller, params, raw }) => {
        await savePhoto(context, caller.id, params.kind, await receivePhoto(context, raw));
        return {};
      },
    ),
  );

  app.post('/me/verification', { config: { roles: ['citizen'] } }, async ({ caller }) =>
    serializeUser(await submitPhotos(context, caller.id)),
  );

  app.get<{ Params: { id: string; kind: PhotoKind } }>(
    '/users/:id/verification-photos/:kind/link',
    {
      config: { roles: ['dispatcher'] },
      schema: { params: Joi.object({ id: idSchema, kind: photoKindSchema }) },
    },
    ({ caller, params }): PhotoLink => {
      const path = getPhotoPath({ viewerId: caller.id, userId: params.id, kind: params.kind });
      return { url: createSignedUrl(context, path) };
    },
  );

  app.get<{ Params: PhotoView; Querystring: SignedLinkQuery }>(
    '/verification-photos/:viewerId/:userId/:kind',
    {
      config: { roles: 'public' },
      schema: {
        params: Joi.object({ viewerId: idSchema, userId: idSchema, kind: photoKindSchema }),
        querystring: signedLinkQuerySchema,
      },
    },
    async ({ params, query }, reply) => {
      assertValidSignature(context, getPhotoPath(params), query);
      const photo = await viewPhoto(context, params);
      return reply.type('image/jpeg').header('cache-control', 'no-store').send(photo);
    },
  );
}
