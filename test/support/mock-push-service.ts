import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { createGunzip } from 'node:zlib';
import { afterAll, beforeEach, vi } from 'vitest';

/**
 * A local stand-in for Expo's push API, built from the types of expo-server-sdk, and the real
 * gateway pointed at it. A receipt's id is its token. `ticketErrors` and `receiptErrors` map a
 * token to an error code; `interceptRequest(messages)` may return `{ status, body }`.
 */
export async function setUpMockPushService() {
  const service = {};
  beforeEach(() => {
    Object.assign(service, {
      messages: [],
      ticketErrors: {},
      receiptErrors: {},
      interceptRequest: undefined,
    });
  });

  function createResult(error, id?) {
    return error ? { status: 'error', message: error, details: { error } } : { status: 'ok', id };
  }

  async function answerRequest(body) {
    if (body.ids) {
      const receipts = body.ids.map((id) => [id, createResult(service.receiptErrors[id])]);
      return { status: 200, body: { data: Object.fromEntries(receipts) } };
    }
    const interceptedAnswer = await service.interceptRequest?.(body);
    if (interceptedAnswer) return interceptedAnswer;
    service.messages.push(...body);
    const tickets = body.map(({ to }) => createResult(service.ticketErrors[to], to));
    return { status: 200, body: { data: tickets } };
  }

  const server = createServer(async (request, response) => {
    const isCompressed = request.headers['content-encoding'] === 'gzip';
    const { status, body } = await answerRequest(
      await json(isCompressed ? request.pipe(createGunzip()) : request),
    );
    response.writeHead(status).end(JSON.stringify(body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  afterAll(() => server.close().closeAllConnections());

  // The SDK reads its address once, at import, so no other module may import it before this.
  vi.stubEnv('EXPO_BASE_URL', `http://127.0.0.1:${server.address().port}`);
  const { createExpoPushGateway } = await import('@dispatch/server/adapters/expo-push-gateway');
  return Object.assign(service, { gateway: createExpoPushGateway('test-access-token') });
}
