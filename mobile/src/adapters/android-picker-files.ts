import { Directory, Paths } from 'expo-file-system';
import { deleteIfPresent } from './native-media-files';

/** expo-file-system has no constant for this. `/sdcard` links to the current user's storage. */
const EXTERNAL_DATA_URI = 'file:///sdcard/Android/data';

/**
 * Deletes the camera's originals and the picker's full-size copies. The picker does not return
 * their paths, and its `clean` function empties only the last of these directories.
 */
export function deleteAndroidPickerFiles(): void {
  try {
    const packageName = Paths.document.parentDirectory.name;
    deleteIfPresent(new Directory(EXTERNAL_DATA_URI, packageName, 'files', 'Pictures'));
    deleteIfPresent(new Directory(EXTERNAL_DATA_URI, packageName, 'cache', 'temp'));
    deleteIfPresent(new Directory(Paths.cache, 'react-native-image-crop-picker'));
  } catch (error) {
    console.warn("Deleting the picker's files failed", error);
  }
}
