import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';
import type { PhotoKind } from '@dispatch/common/api/verification';
import { DAY_MS } from '@dispatch/common/domain/durations';
import { computeHmac } from '../../hmac';
import type { ServerContext } from '../../server-context';

/** Counted from the decision, or from the upload of photos that are never submitted. */
export const PHOTO_RETENTION_MS = 30 * DAY_MS;
export const PHOTO_COLUMNS = { id_photo: 'idPhotoKey', selfie: 'selfieKey' } as const;

// A file is one version byte, the IV, the authentication tag and the ciphertext.
const FORMAT_VERSION = 1;
const CIPHER = 'aes-256-gcm';
const IV_SIZE_BYTES = 12;
const TAG_SIZE_BYTES = 16;
const TAG_OFFSET = 1 + IV_SIZE_BYTES;
const CIPHERTEXT_OFFSET = TAG_OFFSET + TAG_SIZE_BYTES;

function getPhotoDirectory(userId: string): string {
  return `verification/${userId}`;
}

/** Bound to `storageKey`, so that a file copied to another user's directory does not decrypt. */
function deriveEncryptionKey({ settings }: ServerContext, storageKey: string): Buffer {
  return computeHmac(settings.SERVER_SECRET, 'verification-photo', storageKey);
}

/** Replaces the user's photo of this kind, and returns its storage key. */
export async function writeEncryptedPhoto(
  context: ServerContext,
  userId: string,
  kind: PhotoKind,
  photo: Buffer,
): Promise<string> {
  const storageKey = `${getPhotoDirectory(userId)}/${kind}.enc`;
  const iv = randomBytes(IV_SIZE_BYTES);
  const cipher = createCipheriv(CIPHER, deriveEncryptionKey(context, storageKey), iv);
  const ciphertext = Buffer.concat([cipher.update(photo), cipher.final()]);
  const content = Buffer.concat([Buffer.of(FORMAT_VERSION), iv, cipher.getAuthTag(), ciphertext]);
  await context.mediaStorage.writeFile(storageKey, content);
  return storageKey;
}

export async function readEncryptedPhoto(
  context: ServerContext,
  storageKey: string,
): Promise<Buffer> {
  const content = await context.mediaStorage.readFile(storageKey);
  if (content[0] !== FORMAT_VERSION) {
    throw new Error(`${storageKey} has unknown format version ${content[0]}`);
  }
  const iv = content.subarray(1, TAG_OFFSET);
  const decipher = createDecipheriv(CIPHER, deriveEncryptionKey(context, storageKey), iv);
  decipher.setAuthTag(content.subarray(TAG_OFFSET, CIPHERTEXT_OFFSET));
  return Buffer.concat([decipher.update(content.subarray(CIPHERTEXT_OFFSET)), decipher.final()]);
}

export function deletePhotoFiles({ mediaStorage }: ServerContext, userId: string): Promise<void> {
  return mediaStorage.deleteFiles([getPhotoDirectory(userId)]);
}
