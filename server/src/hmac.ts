import { createHmac } from 'node:crypto';

/** `purpose` separates the uses of one secret, so that a digest is valid for one use only. */
export function computeHmac(secret: string, purpose: string, value: string): Buffer {
  return createHmac('sha256', secret).update(`${purpose}:${value}`).digest();
}
