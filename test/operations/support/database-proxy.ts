import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { onTestFinished } from 'vitest';

/** A TCP proxy on loopback. `stallConnections` silences those that are open, without closing them. */
export async function startDatabaseProxy(databaseUrl) {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname, port: Number(url.port) };
  const sockets = [];
  const server = createServer((client) => {
    const upstream = connect(target);
    for (const socket of [client, upstream]) socket.on('error', () => client.destroy());
    sockets.push(client, upstream);
    client.pipe(upstream).pipe(client);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    server.close();
    sockets.forEach((socket) => socket.destroy());
  });
  url.port = String(server.address().port);
  return {
    databaseUrl: url.href,
    stallConnections: () => sockets.forEach((socket) => socket.unpipe()),
  };
}
