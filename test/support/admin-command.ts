import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

/** Resolves to `{ stdout }`, and rejects with the error output when the command fails. */
export function runAdminCommand(commandArguments, environment) {
  return promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', 'server/src/admin/main.ts', ...commandArguments],
    { env: { ...process.env, ...environment } },
  );
}
