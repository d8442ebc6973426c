import { readdir } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import { basename, join } from 'node:path';
import { Command, Option } from 'commander';
import pLimit from 'p-limit';
import { allowPreviewOrigin } from '../browser/browser-phone';
import { findChromium, launchChromium } from '../browser/chromium';
import { exportPreview, servePreview } from '../browser/preview-build';
import { selectProvince } from '../server/select-province';
import { startTemporaryServer } from '../server/temporary-server';
import type { Capture } from './capture-variants';
import { writeContactSheets } from './contact-sheets';
import { listUncapturedRoutes } from './route-coverage';
import { OUTPUT_DIRECTORY, reportFailure, runScenario } from './run-scenario';
import type { Scenarios } from './scenario';
import { getVariantName, VARIANTS } from './variants';

const variantNames = VARIANTS.map(getVariantName);
const command = new Command('npm run screenshots --')
  .argument('[filter]', 'a regular expression for <file>/<scenario>')
  .addOption(new Option('--variants <names...>').choices(variantNames).default(variantNames, 'all'))
  .option('--jobs <count>', 'scenario files to run at once', Number, availableParallelism())
  .option('--skip-export', 'reuse the last export of the preview')
  .parse();
const options = command.opts<{ variants: string[]; jobs: number; skipExport?: boolean }>();
const [filter = ''] = command.args;
const variants = VARIANTS.filter((variant) => options.variants.includes(getVariantName(variant)));

async function runScenarioFile(fileName: string, previewUrl: string): Promise<Capture[]> {
  const groupName = basename(fileName, '.ts');
  const { scenarios }: { scenarios: Scenarios } = await import(`./scenarios/${fileName}`);
  const selected = Object.entries(scenarios).filter(([name]) =>
    new RegExp(filter).test(`${groupName}/${name}`),
  );
  if (selected.length === 0) return [];

  const { province, locations } = await selectProvince();
  const server = await startTemporaryServer({
    province,
    environment: {},
    extendApp: allowPreviewOrigin,
  });
  const browser = await launchChromium();
  const environment = { browser, server, previewUrl, locations, variants };
  const captures: Capture[] = [];
  try {
    for (const [name, scenario] of selected) {
      captures.push(...(await runScenario(environment, `${groupName}/${name}`, scenario)));
    }
    await writeContactSheets(browser, groupName, captures, join(OUTPUT_DIRECTORY, 'sheets'));
  } finally {
    await browser.close();
    await server.stop();
  }
  return captures;
}

findChromium();
if (!options.skipExport) await exportPreview();
const preview = await servePreview();
const limit = pLimit(options.jobs);
const fileNames = await readdir(new URL('scenarios', import.meta.url));
const captures = await Promise.all(
  fileNames.map((fileName) => limit(runScenarioFile, fileName, preview.url)),
).finally(preview.stop);

if (!filter) {
  for (const route of await listUncapturedRoutes(
    captures.flat().map((capture) => capture.pathname),
  )) {
    reportFailure(`Route ${route} has no capture`);
  }
}
