import { Directory, File, Paths, type UploadTask } from 'expo-file-system';
import type { MediaFiles } from '../services/media/media-device';

/** In the documents directory, which the system never purges. */
const MEDIA_DIRECTORY_NAME = 'media';

export function getMediaFile(key: string): File {
  return new File(Paths.document, MEDIA_DIRECTORY_NAME, key);
}

/** `delete` throws for a path that does not exist. */
export function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export function createNativeMediaFiles(): MediaFiles {
  // The garbage collector cancels a task that nothing references.
  const activeTasks = new Set<UploadTask>();
  return {
    getUri: (key) => getMediaFile(key).uri,
    hasFile: (key) => getMediaFile(key).exists,
    deleteFile: (key) => deleteIfPresent(getMediaFile(key)),
    deleteDirectory: (directory) =>
      deleteIfPresent(new Directory(Paths.document, MEDIA_DIRECTORY_NAME, directory)),
    async uploadFile(key, { url, headers, signal, onProgress, isBackground }) {
      const task = getMediaFile(key).createUploadTask(url, {
        httpMethod: 'PUT',
        sessionType: isBackground ? 'background' : 'foreground',
        headers,
        signal,
        onProgress: ({ bytesSent, totalBytes }) =>
          onProgress?.(totalBytes > 0 ? bytesSent / totalBytes : 0),
      });
      activeTasks.add(task);
      return task.uploadAsync().finally(() => activeTasks.delete(task));
    },
  };
}
