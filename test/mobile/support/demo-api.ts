import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

/**
 * Resolves to `{ url, sessions, incidentId, signedOutPhone, getSignInCode }` of a server on which
 * an ambulance is en route.
 */
export function setUpDemoApi() {
  const child = spawn(process.execPath, ['--import', 'tsx', `${__dirname}/demo-api-process.ts`], {
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');
  afterAll(async () => {
    child.stdin.end();
    await exit;
  });
  const output = createInterface(child.stdout);
  const readJson = () => once(output, 'line').then(([line]) => JSON.parse(line));
  function getSignInCode(phone) {
    child.stdin.write(`${phone}\n`);
    return readJson();
  }
  return readJson().then((api) => ({ ...api, getSignInCode }));
}
