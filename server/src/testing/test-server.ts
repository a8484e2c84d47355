import supertest from 'supertest';
import { afterAll, beforeAll, beforeEach } from 'vitest';

import { loadConfig } from '../config.js';
import type { Dependencies } from '../dependencies.js';
import { createLogger } from '../lib/logger.js';
import { type RunningServer, startServer } from '../server.js';
import { TEST_START_TIME, TestClock } from './test-clock.js';
import { createTestDatabase, type TestDatabase } from './test-database.js';

export type ApiClient = ReturnType<typeof supertest.agent>;

const ERROR_LEVEL = 50;

/** The real server on a loopback port. Job workers stay off until `startWorkers`. */
export class TestServer {
  readonly clock = new TestClock();
  /** Every line that the server has logged. Errors are also printed. */
  readonly logLines: string[] = [];
  private running: RunningServer | undefined;

  constructor(private readonly environment: Record<string, string> = {}) {}

  get dependencies(): Dependencies {
    return this.getRunning().dependencies;
  }

  get url(): string {
    return `http://127.0.0.1:${this.getRunning().port}`;
  }

  /** A client with no session. */
  get api(): ApiClient {
    return supertest.agent(this.url);
  }

  async start(databaseUrl: string, port = 0): Promise<void> {
    const config = loadConfig({
      DATABASE_URL: databaseUrl,
      DATABASE_POOL_SIZE: '4',
      SECRET_KEY: 'a-secret-key-that-only-tests-ever-use',
      HOST: '127.0.0.1',
      PORT: String(port),
      ...this.environment,
    });
    const logger = createLogger('info', { write: (line) => this.recordLogLine(line) });
    this.running = await startServer({ config, logger, clock: this.clock });
  }

  startWorkers(): void {
    this.dependencies.jobQueue.startWorkers(this.dependencies);
  }

  /** Starts again on the same port, so that existing clients keep working. */
  async restart(databaseUrl = this.dependencies.config.databaseUrl): Promise<void> {
    const { port } = this.getRunning();
    await this.stop();
    await this.start(databaseUrl, port);
  }

  async stop(): Promise<void> {
    await this.running?.stop();
    this.running = undefined;
  }

  private getRunning(): RunningServer {
    if (!this.running) throw new Error('TestServer is not running; use it inside a test or hook');
    return this.running;
  }

  private recordLogLine(line: string): void {
    this.logLines.push(line);
    if (line.startsWith(`{"level":${ERROR_LEVEL}`)) console.error(line);
  }
}

/**
 * Gives a test file one server on a database of its own, with the clock reset before each test.
 * Tests isolate themselves from each other by each creating a department.
 */
export function useTestServer(environment?: Record<string, string>): TestServer {
  const server = new TestServer(environment);
  let database: TestDatabase | undefined;
  beforeAll(async () => {
    database = await createTestDatabase();
    await server.start(database.url);
  });
  beforeEach(() => server.clock.set(TEST_START_TIME));
  afterAll(async () => {
    await server.stop();
    await database?.drop();
  });
  return server;
}
