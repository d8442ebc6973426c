import type { SystemNotification } from '@dispatch/common/api/notifications';

export const MAX_PUSHES_PER_REQUEST = 100;

export interface PushMessage extends SystemNotification {
  pushToken: string;
}

/** `errorCode` is the push service's, such as DeviceNotRegistered. */
export type PushTicket = { receiptId: string } | { errorCode: string };

/** A remote push service. Each method takes at most MAX_PUSHES_PER_REQUEST items. */
export interface PushGateway {
  /** Resolves to one ticket per message, in order. */
  sendMessages(messages: PushMessage[]): Promise<PushTicket[]>;
  /** Resolves to the error code of each failed delivery, by its receipt id. */
  getReceiptErrors(receiptIds: string[]): Promise<Record<string, string>>;
}
