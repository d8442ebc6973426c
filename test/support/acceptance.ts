import { allowPreviewOrigin, openBrowserPhone } from '@dispatch/dev/browser/browser-phone';
import { launchChromium } from '@dispatch/dev/browser/chromium';
import { afterAll, expect, inject, onTestFinished } from 'vitest';
import { setUpTestServer } from './test-server';

/** A real server and a browser for the calling test file. A phone that logs an error fails its test. */
export async function setUpAcceptanceTest() {
  const server = await setUpTestServer({ extendApp: allowPreviewOrigin });
  const browser = await launchChromium();
  afterAll(() => browser.close());

  async function openPhone(options) {
    const phone = await openBrowserPhone(
      browser,
      { previewUrl: inject('previewUrl'), apiUrl: server.url },
      options,
    );
    onTestFinished(async () => {
      await phone.page.close();
      expect(phone.errors).toEqual([]);
    });
    return phone;
  }

  return { server, openPhone };
}

export function expectText(phone, text, timeout = 20_000) {
  return expect
    .poll(() => phone.hasText(text), { timeout, message: `Text ${text} is visible` })
    .toBe(true);
}
