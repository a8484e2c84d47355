import { type ChildProcess, execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';
import { promisify } from 'node:util';

const SERVER_DIRECTORY = path.resolve(__dirname, '../../server');
const DEVELOPMENT_SECRET_KEY = 'development-only-secret-key-0123456789';
const START_TIMEOUT_MS = 120_000;
const POLL_INTERVAL_MS = 100;

export interface ServerOptions {
  databaseUrl: string;
  port: number;
  /** Further variables of the server's configuration. */
  environment?: Record<string, string>;
  /** Restarts the server when its source changes. */
  isWatching?: boolean;
}

export interface ServerProcess {
  url: string;
  databaseUrl: string;
  getProcessId: () => number | undefined;
  /** Starts the process again on the same port, and resolves once it is healthy. */
  start: () => Promise<void>;
  stop: (signal?: NodeJS.Signals) => Promise<void>;
}

function buildEnvironment(databaseUrl: string): NodeJS.ProcessEnv {
  return {
    SECRET_KEY: DEVELOPMENT_SECRET_KEY,
    LOG_LEVEL: 'warn',
    ...process.env,
    DATABASE_URL: databaseUrl,
  };
}

/** Runs `server/src/cli/<commandName>.ts` and returns the last line of its output. */
export async function runServerCommand(
  databaseUrl: string,
  commandName: string,
  commandArguments: string[] = [],
): Promise<string> {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', `src/cli/${commandName}.ts`, ...commandArguments],
    { cwd: SERVER_DIRECTORY, env: buildEnvironment(databaseUrl) },
  );
  return stdout.trim().split('\n').at(-1) ?? '';
}

function isRunning(child: ChildProcess): boolean {
  return child.exitCode === null && child.signalCode === null;
}

async function waitUntilHealthy(url: string, child: ChildProcess): Promise<void> {
  const deadline = Date.now() + START_TIMEOUT_MS;
  while (isRunning(child) && Date.now() < deadline) {
    const response = await fetch(`${url}/health`).catch(() => undefined);
    if (response?.ok) return;
    await delay(POLL_INTERVAL_MS);
  }
  child.kill('SIGKILL');
  throw new Error(`server at ${url} did not become healthy; exit code ${child.exitCode}`);
}

/** Runs the real server from source, on a database that is already migrated. */
export async function startServerProcess({
  databaseUrl,
  port,
  environment,
  isWatching,
}: ServerOptions): Promise<ServerProcess> {
  const url = `http://127.0.0.1:${port}`;
  let child: ChildProcess | undefined;

  async function startProcess(): Promise<void> {
    child = spawn(
      process.execPath,
      [
        ...(isWatching ? ['--watch', '--watch-preserve-output'] : []),
        '--import',
        'tsx',
        'src/main.ts',
      ],
      {
        cwd: SERVER_DIRECTORY,
        env: { ...buildEnvironment(databaseUrl), ...environment, PORT: String(port) },
        stdio: ['ignore', 'inherit', 'inherit'],
      },
    );
    await waitUntilHealthy(url, child);
  }

  async function stopProcess(signal: NodeJS.Signals = 'SIGTERM'): Promise<void> {
    if (!child || !isRunning(child)) return;
    child.kill(signal);
    await once(child, 'exit');
  }

  await startProcess();
  return {
    url,
    databaseUrl,
    getProcessId: () => child?.pid,
    start: startProcess,
    stop: stopProcess,
  };
}
