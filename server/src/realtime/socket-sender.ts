import type { Writable } from 'node:stream';
import type { WebSocket } from 'ws';

/** ws buffers without limit for a peer that has stopped reading. */
const MAX_BUFFERED_BYTES = 512 * 1024;
/** Writing to this many sockets blocks the event loop for a few milliseconds. */
export const FAN_OUT_CHUNK_SIZE = 200;

export interface Recipient {
  socket: WebSocket;
  /** The TCP stream under `socket`. */
  stream: Writable;
}

export interface SocketSender {
  /** Each recipient gets its payloads in order. */
  sendPayload(recipients: Set<Recipient>, payload: string): void;
  flushPayloads(recipient: Recipient): void;
}

/**
 * Sends to a small audience at once and to a large one in chunks, so that an SOS does not wait for
 * an alert. Payloads that wait for the same recipient share one TCP write.
 */
export function createSocketSender(): SocketSender {
  const pendingPayloads = new Map<Recipient, Buffer[]>();
  let nextChunk: NodeJS.Immediate | undefined;

  function flushPayloads(recipient: Recipient): void {
    const { socket, stream } = recipient;
    const payloads = pendingPayloads.get(recipient) ?? [];
    pendingPayloads.delete(recipient);
    if (socket.bufferedAmount > MAX_BUFFERED_BYTES) return socket.terminate();
    stream.cork();
    for (const payload of payloads) socket.send(payload, { binary: false });
    stream.uncork();
  }

  function flushChunk(): void {
    let flushedCount = 0;
    for (const recipient of pendingPayloads.keys()) {
      flushPayloads(recipient);
      if (++flushedCount === FAN_OUT_CHUNK_SIZE) break;
    }
    nextChunk = pendingPayloads.size > 0 ? setImmediate(flushChunk) : undefined;
  }

  function sendPayload(recipients: Set<Recipient>, payload: string): void {
    const bytes = Buffer.from(payload);
    for (const recipient of recipients) {
      const payloads = pendingPayloads.get(recipient);
      if (payloads) payloads.push(bytes);
      else pendingPayloads.set(recipient, [bytes]);
    }
    if (recipients.size <= FAN_OUT_CHUNK_SIZE) recipients.forEach(flushPayloads);
    else nextChunk ??= setImmediate(flushChunk);
  }

  return { sendPayload, flushPayloads };
}
