import {
  type CodeRequest,
  codeRequestSchema,
  type VerifyCodeRequest,
  verifyCodeSchema,
} from '@dispatch/common/api/auth';
import { ROLES } from '@dispatch/common/api/users';
import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../../server-context';
import { signOut } from './session-service';
import { sendCode, verifyCode } from './sign-in-service';

export function registerAuthRoutes(app: FastifyInstance, context: ServerContext): void {
  app.post<{ Body: CodeRequest }>(
    '/auth/otp',
    { config: { roles: 'public' }, schema: { body: codeRequestSchema } },
    async ({ body }) => {
      await sendCode(context, body);
      return {};
    },
  );

  app.post<{ Body: VerifyCodeRequest }>(
    '/auth/verify',
    { config: { roles: 'public' }, schema: { body: verifyCodeSchema } },
    ({ body }) => verifyCode(context, body),
  );

  app.delete('/auth/session', { config: { roles: ROLES } }, async ({ caller }) => {
    await signOut(context, caller);
    return {};
  });
}
