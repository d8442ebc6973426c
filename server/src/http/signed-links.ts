import { timingSafeEqual } from 'node:crypto';
import { SECOND_MS } from '@dispatch/common/domain/durations';
import Joi from 'joi';
import { computeHmac } from '../hmac';
import type { ServerContext } from '../server-context';
import { ApiError } from './api-error';

const SIGNED_LINK_LIFETIME_MS = 60 * SECOND_MS;

export interface SignedLinkQuery {
  expiresAtMs: number;
  signature: string;
}

export const signedLinkQuerySchema = Joi.object<SignedLinkQuery, true>({
  expiresAtMs: Joi.number().integer(),
  signature: Joi.string().pattern(/^[0-9a-f]{64}$/),
});

function computeSignature({ settings }: ServerContext, path: string, expiresAtMs: number): Buffer {
  return computeHmac(settings.SERVER_SECRET, 'signed-link', `${expiresAtMs}:${path}`);
}

/** An absolute URL that grants access to `path` without a token until it expires. */
export function createSignedUrl(context: ServerContext, path: string): string {
  const expiresAtMs = context.clock.now().getTime() + SIGNED_LINK_LIFETIME_MS;
  const signature = computeSignature(context, path, expiresAtMs).toString('hex');
  return `${context.settings.PUBLIC_URL}${path}?expiresAtMs=${expiresAtMs}&signature=${signature}`;
}

export function assertValidSignature(
  context: ServerContext,
  path: string,
  { expiresAtMs, signature }: SignedLinkQuery,
): void {
  const expectedSignature = computeSignature(context, path, expiresAtMs);
  if (!timingSafeEqual(Buffer.from(signature, 'hex'), expectedSignature)) {
    throw new ApiError('forbidden', 'signature does not match this link');
  }
  if (expiresAtMs < context.clock.now().getTime()) {
    throw new ApiError('forbidden', `The link expired at expiresAtMs ${expiresAtMs}`);
  }
}
