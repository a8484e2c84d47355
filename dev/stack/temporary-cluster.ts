import { execFile, execFileSync } from 'node:child_process';
import { existsSync, readdirSync } from 'node:fs';
import { chown, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { getFreePort } from './ports';

const DEBIAN_VERSIONS_DIRECTORY = '/usr/lib/postgresql';

/** A PostgreSQL server that a test may crash without disturbing the developer's own. */
export interface TemporaryCluster {
  databaseUrl: string;
  start: () => Promise<void>;
  /** Stops without a checkpoint, so that the next start recovers as after a power cut. */
  crash: () => Promise<void>;
  dispose: () => Promise<void>;
}

/** Debian keeps initdb and pg_ctl off the PATH; other installations have them on it. */
function getProgramPath(name: string): string {
  const versions = existsSync(DEBIAN_VERSIONS_DIRECTORY)
    ? readdirSync(DEBIAN_VERSIONS_DIRECTORY)
    : [];
  const programPaths = versions
    .sort((first, second) => Number(second) - Number(first))
    .map((version) => path.join(DEBIAN_VERSIONS_DIRECTORY, version, 'bin', name));
  return programPaths.find(existsSync) ?? name;
}

export async function runPostgresProgram(
  name: string,
  programArguments: string[],
  owner?: { uid: number; gid: number },
): Promise<string> {
  const options = { ...owner, cwd: tmpdir(), maxBuffer: Infinity };
  return (await promisify(execFile)(getProgramPath(name), programArguments, options)).stdout;
}

/** PostgreSQL refuses to run as root, so under root the cluster belongs to the postgres user. */
function getClusterOwner(): { uid: number; gid: number } | undefined {
  if (process.getuid?.() !== 0) return undefined;
  const getId = (option: string): number =>
    Number(execFileSync('id', [option, 'postgres']).toString());
  return { uid: getId('-u'), gid: getId('-g') };
}

export async function startTemporaryCluster(): Promise<TemporaryCluster> {
  const owner = getClusterOwner();
  const directory = await mkdtemp(path.join(tmpdir(), 'bugle-cluster-'));
  if (owner) await chown(directory, owner.uid, owner.gid);
  const port = await getFreePort();
  const initOptions = [
    '--auth=trust',
    '--username=postgres',
    '--encoding=UTF8',
    '--no-locale',
    '--no-sync',
  ];
  await runPostgresProgram('initdb', [...initOptions, directory], owner);

  async function controlCluster(...controlArguments: string[]): Promise<void> {
    await runPostgresProgram(
      'pg_ctl',
      ['--wait', `--pgdata=${directory}`, ...controlArguments],
      owner,
    );
  }
  const cluster: TemporaryCluster = {
    databaseUrl: `postgres://postgres@127.0.0.1:${port}/bugle`,
    start: () =>
      controlCluster(
        'start',
        `--log=${directory}/log`,
        `--options=-h 127.0.0.1 -p ${port} -k ${directory}`,
      ),
    crash: () => controlCluster('stop', '--mode=immediate'),
    async dispose() {
      // A failed test may have left it stopped.
      await cluster.crash().catch(() => undefined);
      await rm(directory, { recursive: true });
    },
  };
  await cluster.start();
  return cluster;
}
