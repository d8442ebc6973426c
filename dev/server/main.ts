import { networkInterfaces } from 'node:os';
import { formatPhoneNumber } from '@dispatch/common/domain/phone-number';
import { Command, Option } from 'commander';
import getPort from 'get-port';
import { ofetch } from 'ofetch';
import { allowPreviewOrigin } from '../browser/browser-phone';
import { MOBILE_DIRECTORY, PREVIEW_DIRECTORY, spawnExpo } from '../browser/expo-cli';
import { copyMapLibreFiles } from '../browser/preview-build';
import { createFakeClock } from '../fakes/fake-clock';
import { DEMO_PHONES } from './demo-accounts';
import { createDemoData } from './demo-data';
import { openDevStorage } from './dev-storage';
import { startLocalServer } from './local-server';
import { SCENARIO_NAMES, type ScenarioName, seedDevData } from './seed-dev-data';
import { selectProvince } from './select-province';
import { runSimulatedCrews } from './simulated-crews';
import { startWorkbenchApi } from './workbench-api';

function findLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  return (
    addresses.find((info) => info?.family === 'IPv4' && !info.internal)?.address ?? '127.0.0.1'
  );
}

function startMetro(
  projectDirectory: string,
  args: string[],
  environment: Record<string, string>,
): void {
  const child = spawnExpo(projectDirectory, ['start', ...args], environment);
  child.stdout.resume();
  child.stderr.pipe(process.stderr);
  process.once('exit', () => child.kill());
}

interface DevOptions {
  scenario: ScenarioName;
  reset?: boolean;
}

async function main({ scenario, reset = false }: DevOptions): Promise<void> {
  const { province, locations } = await selectProvince();
  const storage = await openDevStorage(`${province.name}/${scenario}`, reset);
  const apiPort = await getPort({ port: Number(process.env.PORT ?? 3000) });
  const metroPort = await getPort({ port: 8081 });
  const previewPort = await getPort({ port: 8082 });
  const lanAddress = findLanAddress();
  const apiUrl = `http://${lanAddress}:${apiPort}`;
  const previewUrl = `http://localhost:${previewPort}`;

  const clock = createFakeClock();
  const server = await startLocalServer({
    province,
    environment: {
      ...storage.environment,
      HOST: '0.0.0.0',
      PORT: String(apiPort),
      PUBLIC_URL: apiUrl,
    },
    dependencies: { clock },
    extendApp: allowPreviewOrigin,
  });
  const data = createDemoData(server, locations);
  if (!storage.isSeeded) {
    await seedDevData(server, data, clock, scenario);
    await storage.markSeeded();
  }

  await copyMapLibreFiles();
  const workbenchApiUrl = await startWorkbenchApi(server, locations, previewUrl);
  startMetro(PREVIEW_DIRECTORY, ['--port', String(previewPort)], {
    EXPO_PUBLIC_WORKBENCH_API_URL: workbenchApiUrl,
  });
  startMetro(MOBILE_DIRECTORY, ['--dev-client', '--port', String(metroPort)], {
    EXPO_PUBLIC_API_URL: apiUrl,
  });
  await ofetch(`${previewUrl}/status`, { retry: 240, retryDelay: 500 });

  console.log(
    `Preview: ${previewUrl} (the first load bundles the app, which takes about a minute)`,
  );
  console.log(`API:     ${apiUrl}`);
  console.log(`Metro:   http://${lanAddress}:${metroPort} (for a development build on a phone)`);
  console.log('\nDemo accounts. Sign-in codes and other SMS appear below.');
  for (const [role, phone] of Object.entries(DEMO_PHONES))
    console.log(`  ${formatPhoneNumber(phone)}  ${role}`);
  server.smsGateway.onMessage = ({ phone, text }) =>
    console.log(`SMS to ${formatPhoneNumber(phone)}: ${text}`);
  await runSimulatedCrews(server.context, data);
}

// The default signal handlers skip the exit listeners that stop Metro.
for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => process.exit());

const command = new Command('npm run dev --')
  .addOption(
    new Option('--scenario <name>', 'the sample data')
      .choices(SCENARIO_NAMES)
      .default('ordinary-day'),
  )
  .option('--reset', 'discard the sample data and seed it again')
  .action(main);
await command.parseAsync().catch((error: Error) => command.error(error.message));
