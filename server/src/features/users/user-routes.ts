import {
  type ConsentRequest,
  consentSchema,
  type Preferences,
  preferencesSchema,
  type ProfileRequest,
  profileSchema,
  ROLES,
} from '@dispatch/common/api/users';
import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../../server-context';
import { recordConsent, savePreferences, saveProfile } from './profile-service';
import { getUser } from './user-repository';
import { serializeUser } from './user-serializer';

export function registerUserRoutes(app: FastifyInstance, context: ServerContext): void {
  app.get('/me', { config: { roles: ROLES } }, async ({ caller }) =>
    serializeUser(await getUser(context.database, caller.id)),
  );

  app.put<{ Body: ProfileRequest }>(
    '/me/profile',
    { config: { roles: ROLES }, schema: { body: profileSchema } },
    async ({ caller, body }) => serializeUser(await saveProfile(context, caller, body)),
  );

  app.patch<{ Body: Partial<Preferences> }>(
    '/me/preferences',
    { config: { roles: ROLES }, schema: { body: preferencesSchema } },
    async ({ caller, body }) => serializeUser(await savePreferences(context, caller, body)),
  );

  app.put<{ Body: ConsentRequest }>(
    '/me/consent',
    { config: { roles: ROLES }, schema: { body: consentSchema } },
    async ({ caller, body }) => serializeUser(await recordConsent(context, caller, body.version)),
  );
}
