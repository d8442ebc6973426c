import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import getPort from 'get-port';

export const SERVER_BUNDLE_PATH = fileURLToPath(
  new URL('../../server/dist/main.js', import.meta.url),
);
/** As in `npm start` and the service unit. */
const PRODUCTION_NODE_OPTIONS = ['--enable-source-maps', '--heap-growing-percent=20'];

export interface ApiProcess {
  url: string;
  /** Resolves to the exit code. */
  sendSignal(signal: NodeJS.Signals): Promise<number | null>;
  getOutput(): string;
}

/** Runs the production build in `directory`, which may hold a .env file. */
export async function startApiProcess(
  directory: string,
  environment: Record<string, string> = {},
  nodeOptions: string[] = [],
): Promise<ApiProcess> {
  const port = await getPort();
  const url = `http://127.0.0.1:${port}`;
  const child = spawn(
    process.execPath,
    [...PRODUCTION_NODE_OPTIONS, ...nodeOptions, SERVER_BUNDLE_PATH],
    {
      cwd: directory,
      env: { NODE_ENV: 'production', PORT: String(port), PUBLIC_URL: url, ...environment },
    },
  );
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (data) => (output += data));
  const exitCode = once(child, 'close').then(([code]) => code);

  await new Promise<void>((resolve, reject) => {
    child.stdout.on('data', () => output.includes('Server listening') && resolve());
    child.once('close', () => reject(new Error(`The API process exited: ${output}`)));
  });
  return {
    url,
    sendSignal(signal) {
      child.kill(signal);
      return exitCode;
    },
    getOutput: () => output,
  };
}
