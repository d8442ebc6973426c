import { join } from 'node:path';
import type { Browser } from 'playwright-core';
import { type BrowserPhone, openBrowserPhone } from '../browser/browser-phone';
import { createDemoData, type Locations } from '../server/demo-data';
import type { LocalServer } from '../server/local-server';
import { resetServerData } from '../server/reset-server-data';
import { type Capture, captureVariants } from './capture-variants';
import type { Scenarios } from './scenario';
import type { Variant } from './variants';

export const OUTPUT_DIRECTORY = 'screenshots';

interface ScenarioEnvironment {
  browser: Browser;
  server: LocalServer;
  previewUrl: string;
  locations: Locations;
  variants: Variant[];
}

export function reportFailure(...messages: unknown[]): void {
  process.exitCode = 1;
  console.error(...messages);
}

/** A failure is reported with a picture of each open phone, and does not stop other scenarios. */
export async function runScenario(
  { browser, server, previewUrl, locations, variants }: ScenarioEnvironment,
  name: string,
  scenario: Scenarios[string],
): Promise<Capture[]> {
  const captures: Capture[] = [];
  const phones: BrowserPhone[] = [];
  await resetServerData(server);
  try {
    await scenario({
      ...createDemoData(server, locations),
      server,
      async openPhone(phoneOptions) {
        const state = { position: locations.townCenter, ...phoneOptions.state };
        const phone = await openBrowserPhone(
          browser,
          { previewUrl, apiUrl: server.url },
          { ...phoneOptions, state },
        );
        phones.push(phone);
        return phone;
      },
      async capture({ page }, captureName) {
        captures.push(...(await captureVariants(page, captureName, variants, OUTPUT_DIRECTORY)));
      },
    });
    console.log(`${name}: ${captures.length} captures`);
  } catch (error) {
    reportFailure(
      `${name} failed:`,
      error,
      phones.flatMap((phone) => phone.errors),
    );
    for (const [index, { page }] of phones.filter((phone) => !phone.page.isClosed()).entries()) {
      await page.screenshot({ path: join(OUTPUT_DIRECTORY, 'failures', `${name}-${index}.png`) });
    }
  }
  await Promise.all(phones.map(({ page }) => page.close()));
  for (const { file, problems } of captures) {
    for (const problem of problems) reportFailure(`${file}: ${problem}`);
  }
  return captures;
}
