import type { ServerEvent } from '@dispatch/common/api/events';
import type { Notifier } from '../features/notifications/notifier';
import type { EnqueueJobs } from '../jobs/job-queue';
import type { Audience, BusMessage, SocketSelector } from '../realtime/event-bus';
import type { ServerContext } from '../server-context';
import type { Database } from './database';

/** One transaction and its events. Nothing is published if it rolls back. */
export interface EventScope {
  transaction: Database;
  now: Date;
  publishEvent(audience: Audience, event: ServerEvent): void;
  /** A client whose token is still valid reconnects, with its current role and village. */
  closeSockets(selector: SocketSelector): void;
}

/** Jobs commit or roll back with the transaction. */
export interface WriteScope extends EventScope {
  enqueueJobs: EnqueueJobs;
  isPushEnabled: boolean;
}

export interface Write extends WriteScope {
  notifier: Notifier;
}

/** Appends the scope's events to `messages`, for the caller to publish. */
export function createEventScope(
  transaction: Database,
  now: Date,
  messages: BusMessage[],
): EventScope {
  return {
    transaction,
    now,
    publishEvent: (audience, event) => messages.push({ type: 'event', audience, event }),
    closeSockets: (selector) => messages.push({ type: 'close_sockets', selector }),
  };
}

/** Callers lock rows in the order user, incident, unit. */
export async function runWrite<Result>(
  context: ServerContext,
  applyChanges: (write: Write) => Promise<Result>,
): Promise<Result> {
  const messages: BusMessage[] = [];
  const result = await context.database.transaction().execute((transaction) => {
    const scope: WriteScope = {
      ...createEventScope(transaction, context.clock.now(), messages),
      enqueueJobs: context.jobQueue.bindTransaction(transaction),
      isPushEnabled: context.pushGateway !== undefined,
    };
    return applyChanges({ ...scope, notifier: context.createNotifier(scope) });
  });
  // NOTIFY inside the transaction would serialize all commits on one lock.
  context.eventBus.publish(messages);
  return result;
}
