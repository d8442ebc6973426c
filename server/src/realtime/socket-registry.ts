import { CLOSE_CODE_UNAUTHENTICATED, type ServerEvent } from '@dispatch/common/api/events';
import { ROLES } from '@dispatch/common/api/users';
import type { Caller } from '../features/auth/session-repository';
import type { Audience, SocketSelector } from './event-bus';
import { createSocketSender, type Recipient } from './socket-sender';
import { createTaskPacer } from './task-pacer';

const READY_PAYLOAD = JSON.stringify({ type: 'ready' } satisfies ServerEvent);

interface Connection extends Recipient {
  caller: Caller;
  isAwaitingPong: boolean;
}

/** The authenticated sockets of this process. */
export interface SocketRegistry {
  /** The socket receives events at once, and `ready` in its turn. */
  addSocket(recipient: Recipient, caller: Caller): void;
  sendEvent(audience: Audience, event: ServerEvent): void;
  /** Sends every socket `ready` again. */
  repeatReady(): void;
  closeSockets(selector: SocketSelector): void;
  listCallers(): Caller[];
  /** Terminates each socket that has not answered the previous call's ping, and pings the rest. */
  pingSockets(): void;
}

function getTopics({ userIds = [], roles = [], villageCodes = [] }: Audience): string[] {
  return [
    ...userIds.map((userId) => `user:${userId}`),
    ...roles.map((role) => `role:${role}`),
    ...villageCodes.map((villageCode) => `village:${villageCode}`),
  ];
}

export function createSocketRegistry(): SocketRegistry {
  const connectionsByTopic = new Map<string, Set<Connection>>();
  const sender = createSocketSender();
  const scheduleTask = createTaskPacer();

  function findConnections(audience: Audience): Set<Connection> {
    const connections = new Set<Connection>();
    for (const topic of getTopics(audience)) {
      connectionsByTopic.get(topic)?.forEach((connection) => connections.add(connection));
    }
    return connections;
  }

  function removeConnection(connection: Connection, topics: string[]): void {
    for (const topic of topics) {
      const connections = connectionsByTopic.get(topic);
      connections?.delete(connection);
      if (connections?.size === 0) connectionsByTopic.delete(topic);
    }
  }

  /** A phone refetches its queries on `ready`. Thousands doing so at once would delay an SOS. */
  function sendReady(connection: Connection): void {
    const sendPayload = (): void => sender.sendPayload(new Set([connection]), READY_PAYLOAD);
    if (connection.caller.role === 'citizen') scheduleTask(sendPayload);
    else sendPayload();
  }

  return {
    addSocket({ socket, stream }, caller) {
      const connection = { socket, stream, caller, isAwaitingPong: false };
      socket.on('pong', () => (connection.isAwaitingPong = false));
      const villageCodes = caller.villageCode ? [caller.villageCode] : [];
      const topics = getTopics({ userIds: [caller.id], roles: [caller.role], villageCodes });
      for (const topic of topics) {
        connectionsByTopic.set(
          topic,
          (connectionsByTopic.get(topic) ?? new Set<Connection>()).add(connection),
        );
      }
      socket.on('close', () => removeConnection(connection, topics));
      sendReady(connection);
    },
    repeatReady: () => findConnections({ roles: ROLES }).forEach(sendReady),
    sendEvent: (audience, event) =>
      sender.sendPayload(findConnections(audience), JSON.stringify(event)),
    closeSockets({ userId, sessionId }) {
      for (const connection of findConnections({ userIds: [userId] })) {
        if (sessionId && connection.caller.sessionId !== sessionId) continue;
        sender.flushPayloads(connection);
        connection.socket.close(CLOSE_CODE_UNAUTHENTICATED);
      }
    },
    listCallers: () => [...findConnections({ roles: ROLES })].map(({ caller }) => caller),
    pingSockets() {
      for (const connection of findConnections({ roles: ROLES })) {
        if (connection.isAwaitingPong) connection.socket.terminate();
        else connection.socket.ping();
        connection.isAwaitingPong = true;
      }
    },
  };
}
