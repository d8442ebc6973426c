import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Browser } from 'playwright-core';
import type { Capture } from './capture-variants';

const ROW_COUNT = 2;

async function renderFigure({ name, file }: Capture): Promise<string> {
  const source = `data:image/png;base64,${await readFile(file, 'base64')}`;
  return `<div><p style="margin: 0 0 6px">${name}</p><img src="${source}" style="border-radius: 20px"></div>`;
}

/** Writes the captures of each variant side by side, as `<group>-<variant>-<page>.png`. */
export async function writeContactSheets(
  browser: Browser,
  groupName: string,
  captures: Capture[],
  outputDirectory: string,
): Promise<void> {
  const page = await browser.newPage();
  for (const variant of new Set(captures.map((capture) => capture.variant))) {
    const columnCount = variant.endsWith('tablet') ? 2 : 5;
    const remaining = captures.filter((capture) => capture.variant === variant);
    for (let pageNumber = 1; remaining.length > 0; pageNumber++) {
      const figures = await Promise.all(
        remaining.splice(0, columnCount * ROW_COUNT).map(renderFigure),
      );
      await page.setContent(
        `<main style="display: inline-grid; grid-template-columns: repeat(${columnCount}, auto); gap: 16px; padding: 16px; background: #c9ced6; font: 600 16px sans-serif">${figures.join('')}</main>`,
      );
      await page
        .locator('main')
        .screenshot({ path: join(outputDirectory, `${groupName}-${variant}-${pageNumber}.png`) });
    }
  }
  await page.close();
}
