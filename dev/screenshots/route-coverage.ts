import { readdir } from 'node:fs/promises';
import { join, sep } from 'node:path';
import { MOBILE_DIRECTORY } from '../browser/expo-cli';

/** Layouts, expo-router's special files and the index redirect show no screen of their own. */
const NON_SCREEN_FILE = /(^|\/)(_layout|\+[\w-]+)\.tsx$|^index\.tsx$/;

export async function listUncapturedRoutes(capturedPathnames: string[]): Promise<string[]> {
  const files = await readdir(join(MOBILE_DIRECTORY, 'src/app'), { recursive: true });
  return files
    .map((file) => file.replaceAll(sep, '/'))
    .filter((file) => file.endsWith('.tsx') && !NON_SCREEN_FILE.test(file))
    .map((file) => `/${file.replace(/\([\w-]+\)\/|(\/index)?\.tsx$/g, '')}`)
    .filter((route) => {
      const pattern = new RegExp(`^${route.replace(/\[\w+]/g, '[^/]+')}$`);
      return !capturedPathnames.some((pathname) => pattern.test(pathname));
    });
}
