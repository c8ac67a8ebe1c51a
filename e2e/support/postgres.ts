import { execFile } from 'node:child_process';
import { existsSync, readdirSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { findFreePort, LOOPBACK_HOST } from './processes';

const DEBIAN_DIRECTORY = '/usr/lib/postgresql';

const runProgram = promisify(execFile);

async function findBinaryDirectory(): Promise<string> {
  const configuredDirectories = await runProgram('pg_config', ['--bindir']).then(
    ({ stdout }) => [stdout.trim()],
    () => [],
  );
  const debianVersions = existsSync(DEBIAN_DIRECTORY) ? readdirSync(DEBIAN_DIRECTORY) : [];
  const directory = [
    ...configuredDirectories,
    ...debianVersions.map((version) => path.join(DEBIAN_DIRECTORY, version, 'bin')),
  ].find((candidate) => existsSync(path.join(candidate, 'initdb')));
  if (!directory) throw new Error(`initdb is in neither "pg_config --bindir" nor ${DEBIAN_DIRECTORY}/*/bin.`);
  return directory;
}

/** PostgreSQL refuses to run as root, so root runs the program as the postgres user. */
async function runAsClusterOwner(program: string, ...programArguments: string[]): Promise<string> {
  const options = { cwd: tmpdir() };
  const { stdout } = await (process.getuid?.() === 0
    ? runProgram('runuser', ['-u', 'postgres', '--', program, ...programArguments], options)
    : runProgram(program, programArguments, options));
  return stdout.trim();
}

/** Creates a stopped PostgreSQL cluster in a temporary directory, which a test may crash. */
export async function createTemporaryCluster() {
  const binaryDirectory = await findBinaryDirectory();
  const port = await findFreePort();
  const dataDirectory = await runAsClusterOwner(
    'mktemp',
    '-d',
    path.join(tmpdir(), 'downroute-postgres-XXXXXX'),
  );
  const runTool = (name: string, ...toolArguments: string[]) =>
    runAsClusterOwner(path.join(binaryDirectory, name), '--pgdata', dataDirectory, ...toolArguments);
  const serverOptions = `-h ${LOOPBACK_HOST} -p ${port} -k ''`;
  const crash = () => runTool('pg_ctl', 'stop', '--mode=immediate');
  await runTool(
    'initdb',
    '--username=postgres',
    '--auth=trust',
    '--encoding=UTF8',
    '--no-locale',
    '--no-sync',
  );

  return {
    databaseUrl: `postgresql://postgres@${LOOPBACK_HOST}:${port}/downroute`,
    start: () =>
      runTool('pg_ctl', 'start', '--log', path.join(dataDirectory, 'server.log'), '-o', serverOptions),
    /** Stops the server without a checkpoint, so the next start recovers from the write-ahead log. */
    crash,
    async remove() {
      if (existsSync(path.join(dataDirectory, 'postmaster.pid'))) await crash();
      await rm(dataDirectory, { recursive: true });
    },
  };
}
