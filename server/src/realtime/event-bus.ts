import type { ServerEvent } from '@dispatch/common/api/events';
import type { Role } from '@dispatch/common/api/users';
import { SECOND_MS } from '@dispatch/common/domain/durations';
import { sql } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import { CONNECTION_TIMEOUT_MS, createDatabase, type Database } from '../database/database';

const CHANNEL = 'dispatch_events';
const RECONNECT_DELAY_MS = 500;
const PROBE_INTERVAL_MS = 10 * SECOND_MS;

/** The union of the listed users, roles and residents. */
export interface Audience {
  userIds?: string[];
  roles?: readonly Role[];
  villageCodes?: string[];
}

/** Every socket of a user, or only those of one session. */
export interface SocketSelector {
  userId: string;
  sessionId?: string;
}

/** PostgreSQL limits the JSON of one message to 8,000 bytes. */
export type BusMessage =
  | { type: 'event'; audience: Audience; event: ServerEvent }
  | { type: 'close_sockets'; selector: SocketSelector };

export interface BusSubscriber {
  onMessage(message: BusMessage): void;
  /** Messages published while the connection was down are lost. */
  onReconnect(): void;
}

/** Delivers messages to every API process, this one included, through LISTEN and NOTIFY. */
export interface EventBus {
  publish(messages: BusMessage[]): void;
  subscribe(subscriber: BusSubscriber): void;
  stop(): Promise<void>;
}

/** A bulk change can raise one event many times, so duplicates are dropped. */
export function encodeMessages(messages: BusMessage[]): string[] {
  return [...new Set(messages.map((message) => JSON.stringify(message)))];
}

export async function notifyListeners(database: Database, payloads: string[]): Promise<void> {
  const query = sql`select pg_notify(${CHANNEL}, payload) from unnest(${payloads}::text[]) payload`;
  await query.execute(database);
}

export async function startEventBus(databaseUrl: string, logger: Logger): Promise<EventBus> {
  const subscribers: BusSubscriber[] = [];
  // One connection keeps this process's messages in order.
  const publisher = createDatabase(databaseUrl, logger, { max: 1 });
  const pendingPayloads: string[] = [];
  let lastFlush = Promise.resolve();
  let listener: pg.Client;
  let reconnectTimer: NodeJS.Timeout | undefined;
  let isStopped = false;

  async function connectListener(): Promise<void> {
    listener = new pg.Client({
      connectionString: databaseUrl,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      query_timeout: CONNECTION_TIMEOUT_MS,
    });
    listener.on('notification', ({ payload }) => {
      const message: BusMessage = JSON.parse(String(payload));
      for (const subscriber of subscribers) subscriber.onMessage(message);
    });
    listener.on('error', (error) => logger.warn(error, 'Event listener connection lost'));
    listener.once('end', () => {
      if (!isStopped) reconnectTimer = setTimeout(reconnectListener, RECONNECT_DELAY_MS);
    });
    await listener.connect();
    await listener.query(`listen ${CHANNEL}`);
  }

  function reconnectListener(): void {
    connectListener().then(
      () => subscribers.forEach((subscriber) => subscriber.onReconnect()),
      (error: Error) => logger.warn(error, 'Event listener reconnection failed'),
    );
  }

  /** An idle connection never notices a lost peer. Repeating LISTEN has no other effect. */
  function probeListener(client: pg.Client): void {
    client.query(`listen ${CHANNEL}`).catch(() => client.end());
  }

  async function flushPayloads(): Promise<void> {
    const payloads = pendingPayloads.splice(0);
    if (payloads.length === 0) return;
    await notifyListeners(publisher, payloads).catch((error: Error) =>
      logger.error(error, `NOTIFY of ${payloads.length} events failed`),
    );
  }

  await connectListener();
  const probeTimer = setInterval(() => probeListener(listener), PROBE_INTERVAL_MS);
  return {
    publish(messages) {
      pendingPayloads.push(...encodeMessages(messages));
      lastFlush = lastFlush.then(flushPayloads);
    },
    subscribe: (subscriber) => subscribers.push(subscriber),
    async stop() {
      isStopped = true;
      clearInterval(probeTimer);
      clearTimeout(reconnectTimer);
      await lastFlush;
      await Promise.all([listener.end(), publisher.destroy()]);
    },
  };
}
