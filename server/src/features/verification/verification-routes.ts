import { type IdParams, idParamsSchema } from '@dispatch/common/api/fields';
import {
  type VerificationDecisionRequest,
  verificationDecisionSchema,
} from '@dispatch/common/api/users';
import { type UserSearchQuery, userSearchSchema } from '@dispatch/common/api/verification';
import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../../server-context';
import { serializeUser } from '../users/user-serializer';
import { getReviewQueue, getUserReview, searchCitizens } from './review-service';
import { decideVerification } from './verification-service';

export function registerVerificationRoutes(app: FastifyInstance, context: ServerContext): void {
  const config = { roles: ['dispatcher'] } as const;

  app.get('/verification-requests', { config }, () => getReviewQueue(context.database));

  app.get<{ Querystring: UserSearchQuery }>(
    '/users',
    { config, schema: { querystring: userSearchSchema } },
    async ({ query }) => ({ items: await searchCitizens(context.database, query.query) }),
  );

  app.get<{ Params: IdParams }>(
    '/users/:id',
    { config, schema: { params: idParamsSchema } },
    ({ params }) => getUserReview(context, params.id),
  );

  app.post<{ Params: IdParams; Body: VerificationDecisionRequest }>(
    '/users/:id/verification-decision',
    { config, schema: { params: idParamsSchema, body: verificationDecisionSchema } },
    async ({ caller, params, body }) =>
      serializeUser(await decideVerification(context, caller, params.id, body)),
  );
}
