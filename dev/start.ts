// `npm run dev`: prepares the database, then runs the server, Metro and the browser preview.
import { networkInterfaces } from 'node:os';

import concurrently from 'concurrently';

import { createMockEoc } from './integrations/mock-eoc';
import { DEMO_LOGINS, hasDemoData, seedDemoData } from './seed';
import { DEMO_PASSWORD } from './seed/accounts';
import { createDatabaseIfAbsent, getDevelopmentDatabaseUrl } from './stack/database';
import { OFFLINE_EXPO_ENVIRONMENT } from './stack/expo-environment';
import { isPortFree } from './stack/ports';
import { runServerCommand, startServerProcess } from './stack/server-process';

const SERVER_PORT = Number(process.env.PORT ?? 3000);
const METRO_PORT = 8081;
const PREVIEW_PORT = 8082;
const EOC_PORT = 8083;
const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;

function exitWithMessage(message: string): never {
  console.error(message);
  process.exit(1);
}

/** Returns the address at which a phone on the same network reaches this computer. */
function getLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  return (
    addresses.find((item) => item?.family === 'IPv4' && !item.internal)?.address ?? 'localhost'
  );
}

async function prepareDatabase(databaseUrl: string): Promise<void> {
  await createDatabaseIfAbsent(databaseUrl).catch((error: NodeJS.ErrnoException) =>
    exitWithMessage(
      `Cannot open the database (${error.message || error.code}), so start PostgreSQL or set DATABASE_URL to its address, such as postgres://user:password@localhost:5432/bugle_dev.`,
    ),
  );
  await runServerCommand(databaseUrl, 'migrate');
}

function printAddresses(deviceApiUrl: string): void {
  const logins = DEMO_LOGINS.map(({ email, description }) => `  ${email.padEnd(32)}${description}`);
  console.log(
    [
      '',
      `Browser preview   ${PREVIEW_URL}`,
      `Server            http://localhost:${SERVER_PORT} (${deviceApiUrl} from a device)`,
      `Metro             http://${getLanAddress()}:${METRO_PORT} (open it in a development build)`,
      '',
      `Test logins, all with the password ${DEMO_PASSWORD}`,
      ...logins,
      '',
    ].join('\n'),
  );
}

async function startDevelopmentStack(): Promise<void> {
  for (const port of [SERVER_PORT, METRO_PORT, PREVIEW_PORT, EOC_PORT]) {
    if (!(await isPortFree(port)))
      exitWithMessage(`Port ${port} is in use; stop the program that holds it.`);
  }
  const databaseUrl = getDevelopmentDatabaseUrl();
  await prepareDatabase(databaseUrl);

  const serverUrl = `http://127.0.0.1:${SERVER_PORT}`;
  const eoc = createMockEoc({ port: EOC_PORT, serverUrl, stepDelayMs: 4000 });
  const server = await startServerProcess({
    databaseUrl,
    port: SERVER_PORT,
    environment: {
      CORS_ORIGINS: `${PREVIEW_URL},http://127.0.0.1:${PREVIEW_PORT}`,
      EOC_ALLOWED_ORIGINS: eoc.url,
    },
    isWatching: true,
  });
  try {
    await eoc.start();
    if (!(await hasDemoData(server))) await seedDemoData({ ...server, eoc });

    const deviceApiUrl = `http://${getLanAddress()}:${SERVER_PORT}`;
    printAddresses(deviceApiUrl);
    const bundlers = concurrently(
      [
        {
          name: 'metro',
          command: `expo start --dev-client --port ${METRO_PORT}`,
          env: { ...OFFLINE_EXPO_ENVIRONMENT, EXPO_PUBLIC_API_URL: deviceApiUrl },
        },
        {
          name: 'preview',
          command: `expo start --web --port ${PREVIEW_PORT} dev`,
          env: {
            ...OFFLINE_EXPO_ENVIRONMENT,
            BROWSER: 'none',
            EXPO_PUBLIC_API_URL: `http://localhost:${SERVER_PORT}`,
          },
        },
      ],
      { killOthersOn: ['failure', 'success'] },
    );
    await bundlers.result.catch(() => {
      process.exitCode = 1;
    });
  } finally {
    await server.stop();
    await eoc.stop();
  }
}

void startDevelopmentStack();
