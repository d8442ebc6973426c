import { ROLES } from '@dispatch/common/api/users';
import { findUserByPhone } from '@dispatch/server/features/users/user-repository';
import { serializeUser } from '@dispatch/server/features/users/user-serializer';
import { fastify } from 'fastify';
import type { WorkbenchConfig } from '../fakes/preview-phone';
import { DEMO_PHONES } from './demo-accounts';
import type { Locations } from './demo-data';
import { signInUser } from './fixtures';
import type { LocalServer } from './local-server';

/** Serves session tokens and sign-in codes, so it listens on loopback and allows one origin. */
export async function startWorkbenchApi(
  { context, url, smsGateway }: LocalServer,
  locations: Locations,
  previewOrigin: string,
): Promise<string> {
  const config: WorkbenchConfig = { locations, phones: [] };
  for (const role of ROLES) {
    const user = await findUserByPhone(context.database, DEMO_PHONES[role]);
    const session = user && {
      token: (await signInUser(context, user)).token,
      user: serializeUser(user),
    };
    const position = role === 'responder' ? locations.hospital : locations.townCenter;
    config.phones.push({
      name: role,
      number: DEMO_PHONES[role],
      apiUrl: url,
      session,
      state: { position },
    });
  }

  const app = fastify();
  app.addHook('onRequest', async (_request, reply) => {
    reply.header('access-control-allow-origin', previewOrigin);
  });
  app.get('/config', () => config);
  app.get('/sms', () => smsGateway.messages);
  return app.listen({ host: '127.0.0.1', port: 0 });
}
