/**
 * expo-router calls this for each link that opens the app. The countdown sends an SOS without a
 * further tap, so no link may open it. Percent escapes could hide its name, and no route needs one.
 */
export function redirectSystemPath({ path }: { path: string }): string {
  return /countdown|%/i.test(path.replace(/\s/g, '')) ? '/' : path;
}
