import { loadEnvironmentFile } from '@dispatch/server/settings';
import { type Browser, chromium } from 'playwright-core';
import which from 'which';

const COMMAND_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function findChromium(): string {
  loadEnvironmentFile();
  const candidates = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : COMMAND_NAMES;
  const executablePath = candidates
    .map((name) => which.sync(name, { nothrow: true }))
    .find(Boolean);
  if (!executablePath)
    throw new Error('Chromium was not found. Put it on PATH or set CHROMIUM_PATH.');
  return executablePath;
}

export function launchChromium(): Promise<Browser> {
  // The flag allows software WebGL, which the map needs on a machine without a GPU.
  return chromium.launch({ executablePath: findChromium(), args: ['--enable-unsafe-swiftshader'] });
}
