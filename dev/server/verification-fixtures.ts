import type { PhotoKind } from '@dispatch/common/api/verification';
import { ofetch } from 'ofetch';
import { drawIdCard, drawSelfie } from '../demo-media/demo-pictures';
import { renderPhoto } from '../demo-media/render-photo';
import type { Account } from './fixtures';

function getHeaders({ token }: Account): Record<string, string> {
  return { authorization: `Bearer ${token}` };
}

/** Uploads a drawn photo unless `content` is given. Resolves for every HTTP status. */
export async function uploadVerificationPhoto(
  apiUrl: string,
  account: Account,
  kind: PhotoKind,
  content?: Buffer,
): Promise<Response> {
  const body = content ?? (await renderPhoto(kind === 'selfie' ? drawSelfie() : drawIdCard()));
  return fetch(`${apiUrl}/me/verification-photos/${kind}`, {
    method: 'PUT',
    headers: getHeaders(account),
    body: new Uint8Array(body),
  });
}

/** Puts a citizen who is not verified into the review queue. */
export async function submitVerificationPhotos(apiUrl: string, account: Account): Promise<void> {
  await uploadVerificationPhoto(apiUrl, account, 'id_photo');
  await uploadVerificationPhoto(apiUrl, account, 'selfie');
  await ofetch(`${apiUrl}/me/verification`, { method: 'POST', headers: getHeaders(account) });
}
