import type { Page } from 'playwright-core';
import type { BrowserPhone, PhoneOptions } from '../browser/browser-phone';
import type { DemoData } from '../server/demo-data';
import type { LocalServer } from '../server/local-server';

export interface ScenarioContext extends DemoData {
  server: LocalServer;
  openPhone(options: PhoneOptions): Promise<BrowserPhone>;
  /** Saves what `phone` shows now, in every selected theme, size and language. */
  capture(phone: BrowserPhone, name: string): Promise<void>;
}

/** Each file in `scenarios/` exports one of these as `scenarios`. Each starts on an empty database. */
export type Scenarios = Record<string, (context: ScenarioContext) => Promise<void>>;

function interceptRequests(
  pattern: RegExp,
  handleRequest: Parameters<Page['route']>[1],
): (page: Page) => Promise<unknown> {
  return (page) =>
    page.route(pattern, (route, request) =>
      request.resourceType() === 'fetch' ? handleRequest(route, request) : route.fallback(),
    );
}

/** A `preparePage` for a loading state: matching API requests get no answer. */
export function stallRequests(pattern: RegExp): (page: Page) => Promise<unknown> {
  return interceptRequests(pattern, () => undefined);
}

/** A `preparePage` for an error state. */
export function failRequests(pattern: RegExp): (page: Page) => Promise<unknown> {
  return interceptRequests(pattern, (route) =>
    route.fulfill({
      status: 503,
      headers: { 'access-control-allow-origin': '*' },
      json: { code: 'service_unavailable', message: 'Simulated failure' },
    }),
  );
}
