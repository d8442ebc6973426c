import { serializeUser } from '@dispatch/server/features/users/user-serializer';
import type { FastifyInstance } from 'fastify';
import type { Feature } from 'geojson';
import type { Browser, Page } from 'playwright-core';
import type { PhoneState } from '../fakes/phone-state';
import type { PreviewPhoneConfig } from '../fakes/preview-phone';
import type { Account } from '../server/fixtures';

export const VIEWPORTS = {
  small: { width: 360, height: 640 },
  phone: { width: 390, height: 844 },
  tablet: { width: 1280, height: 800 },
};
export type ViewportName = keyof typeof VIEWPORTS;

export interface PhoneOptions {
  /** Signed out when omitted. */
  account?: Account;
  path?: string;
  state?: Partial<PhoneState>;
  viewport?: ViewportName;
  /** Runs before the app loads, for example to intercept requests. */
  preparePage?: (page: Page) => Promise<unknown>;
}

export interface BrowserPhone {
  page: Page;
  /** Uncaught exceptions and console errors. */
  errors: string[];
  setState(state: Partial<PhoneState>): Promise<void>;
  getState(): Promise<PhoneState>;
  tapButton(name: string | RegExp): Promise<void>;
  waitForText(text: string | RegExp): Promise<void>;
  hasText(text: string | RegExp): Promise<boolean>;
  /** The GeoJSON features that the visible map was given in one overlay. */
  getMapFeatures(overlayId: string): Promise<Feature[]>;
}

/** A phone sends no Origin, so only servers that a preview uses allow cross-origin requests. */
export function allowPreviewOrigin(app: FastifyInstance): void {
  app.options('/*', { config: { roles: 'public' } }, () => '');
  // onSend also runs for a 401, which the access hook sends before later onRequest hooks run.
  app.addHook('onSend', (_request, reply, _payload, done) => {
    reply.headers({
      'access-control-allow-origin': '*',
      'access-control-allow-methods': '*',
      'access-control-allow-headers': 'authorization, *',
      'access-control-expose-headers': '*',
      'access-control-max-age': 3600,
    });
    done();
  });
}

export async function openBrowserPhone(
  browser: Browser,
  { previewUrl, apiUrl }: { previewUrl: string; apiUrl: string },
  { account, path = '/', state, viewport = 'phone', preparePage }: PhoneOptions,
): Promise<BrowserPhone> {
  const page = await browser.newPage({ viewport: VIEWPORTS[viewport], reducedMotion: 'reduce' });
  const errors: string[] = [];
  page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
  page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));

  const session = account && { token: account.token, user: serializeUser(account) };
  const config: PreviewPhoneConfig = { name: 'phone', apiUrl, session, state };
  await page.addInitScript((json) => (window.name = json), JSON.stringify(config));
  await preparePage?.(page);
  await page.goto(previewUrl + path);

  return {
    page,
    errors,
    setState: (changes) =>
      page.evaluate((values) => window.previewPhone.store.setState(values), changes),
    getState: () => page.evaluate(() => window.previewPhone.store.getState()),
    // A sheet is last in the document, so last() prefers its button to a covered one of that name.
    tapButton: (name) => page.getByRole('button', { name, exact: true }).last().click(),
    waitForText: (text) => page.getByText(text).filter({ visible: true }).first().waitFor(),
    hasText: (text) => page.getByText(text).filter({ visible: true }).first().isVisible(),
    async getMapFeatures(overlayId) {
      const json = await page
        .getByTestId('map')
        .filter({ visible: true })
        .last()
        .getAttribute('data-overlays');
      return JSON.parse(String(json))[overlayId];
    },
  };
}
