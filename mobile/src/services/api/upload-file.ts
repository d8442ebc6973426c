import { MEDIA_FORMATS } from '@dispatch/common/api/media';
import type { Services } from '../create-services';
import type { MediaFile, UploadOptions } from '../media/media-device';
import { createResponseError, RequestError } from './request-error';

/** Makes one attempt to PUT `file` at `path`. Rejects with a RequestError. */
export async function uploadFile<Result>(
  { api, session, device }: Pick<Services, 'api' | 'session' | 'device'>,
  path: string,
  file: MediaFile,
  options: UploadOptions = {},
): Promise<Result> {
  const headers = {
    Authorization: `Bearer ${session.store.getState()?.token}`,
    'Content-Type': MEDIA_FORMATS[file.kind].contentType,
  };
  const { status, data } = await device.mediaFiles
    .uploadFile(file.key, { ...options, url: api.baseUrl + path, headers })
    // JSON.parse rejects a captive portal's HTML, which arrives with status 200.
    .then((response) => ({ status: response.status, data: JSON.parse(response.body) }))
    .catch((error: Error) => {
      throw new RequestError('unreachable', error.message);
    });
  if (status !== 200) throw createResponseError(status, data);
  return data;
}
