import { execFile, execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { existsSync, readdirSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { promisify } from 'node:util';
import getPort from 'get-port';
import { onTestFinished } from 'vitest';

const DEBIAN_DIRECTORY = '/usr/lib/postgresql';
const debianVersions = existsSync(DEBIAN_DIRECTORY) ? readdirSync(DEBIAN_DIRECTORY) : [];

/** Debian keeps initdb and pg_ctl outside PATH. */
export const POSTGRES_PATH = [
  process.env.PATH,
  ...debianVersions.toReversed().map((version) => join(DEBIAN_DIRECTORY, version, 'bin')),
].join(delimiter);

/** PostgreSQL refuses to run as root. */
function getClusterOwner() {
  if (process.getuid() !== 0) return {};
  const readId = (option) => Number(execFileSync('id', [option, 'postgres']));
  return { uid: readId('-u'), gid: readId('-g') };
}

/** A cluster for the current test, with an empty database owned by a role without privileges. */
export async function startPostgresCluster() {
  const directory = join(tmpdir(), `dispatch-postgres-${randomUUID()}`);
  const port = await getPort();
  const env = {
    PATH: POSTGRES_PATH,
    LC_ALL: 'C',
    PGDATA: directory,
    PGHOST: '127.0.0.1',
    PGPORT: String(port),
    PGUSER: 'postgres',
  };
  const runCommand = (command, ...commandArguments) =>
    promisify(execFile)(command, commandArguments, { env, cwd: tmpdir(), ...getClusterOwner() });
  const startServer = () =>
    runCommand('pg_ctl', 'start', '--log', join(directory, 'log'), '--options', '-k ""');
  /** Skips the shutdown checkpoint, so the next start recovers as from a crash. */
  const stopServer = () => runCommand('pg_ctl', 'stop', '--mode', 'immediate');
  const createDatabase = () => runCommand('createdb', '--owner', 'dispatch', 'dispatch');

  onTestFinished(async () => {
    if (existsSync(join(directory, 'postmaster.pid'))) await stopServer();
    await rm(directory, { recursive: true, force: true });
  });
  await runCommand('initdb', '--username=postgres', '--auth=trust', '--encoding=UTF8', '--no-sync');
  await startServer();
  await runCommand('createuser', 'dispatch');
  await createDatabase();
  return {
    databaseUrl: `postgres://dispatch@127.0.0.1:${port}/dispatch`,
    startServer,
    stopServer,
    recreateDatabase: () => runCommand('dropdb', '--force', 'dispatch').then(createDatabase),
  };
}
