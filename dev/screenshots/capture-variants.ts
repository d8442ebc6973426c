import { join } from 'node:path';
import type { Page } from 'playwright-core';
import { VIEWPORTS } from '../browser/browser-phone';
import { getVariantName, type Variant } from './variants';

/** Long enough for a resize to lay out and for a map to start redrawing. */
const LAYOUT_DELAY_MS = 250;

export interface Capture {
  name: string;
  variant: string;
  file: string;
  pathname: string;
  problems: string[];
}

async function applyVariant(
  page: Page,
  variant: Omit<Variant, 'size'>,
  viewport: { width: number; height: number },
): Promise<void> {
  await page.emulateMedia({ colorScheme: variant.theme });
  await page.setViewportSize(viewport);
  await page.evaluate(({ language, textScale }) => {
    const { services, inspector } = window.previewPhone;
    if (services.i18n.language !== language) void services.i18n.changeLanguage(language);
    inspector.setTextScale(textScale);
  }, variant);
}

/** An observer reports in the next frame. requestAnimationFrame would hang under a paused clock. */
function waitForFrame(page: Page): Promise<void> {
  return page.evaluate(
    () =>
      new Promise<void>((resolve) => {
        const observer = new ResizeObserver(() => resolve(observer.disconnect()));
        observer.observe(document.body);
      }),
  );
}

async function findProblemsWhenRendered(page: Page): Promise<string[]> {
  // The page handles a resize in its next frame, which a busy machine delays.
  await waitForFrame(page);
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  await page
    .locator('[data-map-state=busy]')
    .filter({ visible: true })
    .first()
    .waitFor({ state: 'detached' });
  return page.evaluate(() => window.previewPhone.inspector.findProblems());
}

/** Leaves `page` in English, in the light theme, and at the size that it had. */
export async function captureVariants(
  page: Page,
  name: string,
  variants: Variant[],
  outputDirectory: string,
): Promise<Capture[]> {
  const role = await page.evaluate(
    () => window.previewPhone.services.session.store.getState()?.user.role,
  );
  const initialViewport = page.viewportSize() ?? VIEWPORTS.phone;
  const { pathname } = new URL(page.url());
  const captures: Capture[] = [];

  for (const variant of variants.filter(({ size }) => size !== 'tablet' || role === 'dispatcher')) {
    await applyVariant(page, variant, VIEWPORTS[variant.size]);
    let problems = await findProblemsWhenRendered(page);
    // A list or sheet may need a second layout pass.
    if (problems.length > 0) problems = await findProblemsWhenRendered(page);
    const file = join(outputDirectory, getVariantName(variant), `${name}.png`);
    await page.screenshot({ path: file });
    captures.push({ name, variant: getVariantName(variant), file, pathname, problems });
  }
  await applyVariant(page, { language: 'en', theme: 'light', textScale: 1 }, initialViewport);
  return captures;
}
