import { type ChildProcessWithoutNullStreams, spawn } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

export const MOBILE_DIRECTORY = fileURLToPath(new URL('../../mobile', import.meta.url));
export const PREVIEW_DIRECTORY = fileURLToPath(new URL('../preview', import.meta.url));

export function spawnExpo(
  projectDirectory: string,
  args: string[],
  environment: Record<string, string> = {},
): ChildProcessWithoutNullStreams {
  return spawn(
    process.execPath,
    [createRequire(import.meta.url).resolve('expo/bin/cli'), ...args],
    {
      cwd: projectDirectory,
      // These keep Expo's CLI from contacting its servers or downloading DevTools.
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
        ...environment,
      },
    },
  );
}

export async function runExpoExport(
  projectDirectory: string,
  args: string[],
  environment: Record<string, string> = {},
): Promise<void> {
  const child = spawnExpo(projectDirectory, ['export', ...args], {
    NODE_ENV: 'production',
    ...environment,
  });
  const [stdout, stderr, [exitCode]] = await Promise.all([
    text(child.stdout),
    text(child.stderr),
    once(child, 'exit'),
  ]);
  if (exitCode !== 0)
    throw new Error(`expo export exited with code ${exitCode}:\n${stdout}${stderr}`);
}

/** Exports the release bundles of the phone app, with source maps. */
export function exportPhoneBundles(platforms: string[], outputDirectory: string): Promise<void> {
  const platformArgs = platforms.flatMap((platform) => ['--platform', platform]);
  // The Hermes compiler has no build for Linux on Arm, where the bundles stay JavaScript.
  const bytecodeArgs =
    process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  return runExpoExport(
    MOBILE_DIRECTORY,
    [...platformArgs, '--source-maps', '--output-dir', outputDirectory, ...bytecodeArgs],
    { EXPO_PUBLIC_API_URL: 'https://dispatch.example' },
  );
}
