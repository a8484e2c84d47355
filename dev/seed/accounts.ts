import { randomUUID } from 'node:crypto';

import { type Client, createClient } from '@/api/generated/client';
import { acceptInvitation, createMember, inviteMember } from '@/api/generated/sdk.gen';
import type { NewMember, NewSession } from '@/api/generated/types.gen';

import { runServerCommand, type ServerProcess } from '../stack/server-process';

export const DEMO_PASSWORD = 'bugle-demo';

export type ServerAddress = Pick<ServerProcess, 'url' | 'databaseUrl'>;

/** A signed-in member. Pass `client` to the generated API functions. */
export interface ApiSession extends NewSession {
  client: Client;
  serverUrl: string;
}

export interface DepartmentInput {
  name: string;
  timezone: string;
  adminName: string;
  adminEmail: string;
}

function createApiClient(serverUrl: string, token?: string): Client {
  const client = createClient({
    baseURL: serverUrl,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    proxy: false,
    throwOnError: true,
  });
  client.instance.interceptors.response.use(undefined, (error) => {
    if (error.response) {
      error.message = `${error.config.method} ${error.config.url} returned ${error.response.status} ${JSON.stringify(error.response.data)}`;
    }
    throw error;
  });
  return client;
}

async function redeemInvitation(serverUrl: string, code: string): Promise<ApiSession> {
  const { data } = await acceptInvitation({
    client: createApiClient(serverUrl),
    body: { code, password: DEMO_PASSWORD },
  });
  return { ...data, serverUrl, client: createApiClient(serverUrl, data.token) };
}

/** Runs the provider's command, and leaves the first admin's invitation unredeemed. */
export async function provisionDepartment(
  server: ServerAddress,
  { name, timezone, adminName, adminEmail }: DepartmentInput,
): Promise<{ departmentId: string; invitationCode: string }> {
  const output = await runServerCommand(server.databaseUrl, 'create-department', [
    `--name=${name}`,
    `--timezone=${timezone}`,
    `--admin-name=${adminName}`,
    `--admin-email=${adminEmail}`,
  ]);
  return JSON.parse(output);
}

/** Returns the session of the new department's first admin. */
export async function createDepartment(
  server: ServerAddress,
  input: DepartmentInput,
): Promise<ApiSession> {
  const { invitationCode } = await provisionDepartment(server, input);
  return redeemInvitation(server.url, invitationCode);
}

export async function setSubscription(
  server: ServerAddress,
  departmentId: string,
  isActive: boolean,
): Promise<void> {
  await runServerCommand(server.databaseUrl, 'set-subscription', [
    `--department-id=${departmentId}`,
    `--active=${isActive}`,
  ]);
}

/** Gives a roster member an account with `DEMO_PASSWORD`. */
export async function activateAccount(
  admin: ApiSession,
  memberId: string,
  email: string,
): Promise<ApiSession> {
  const { data } = await inviteMember({
    client: admin.client,
    path: { id: memberId },
    body: { email },
  });
  return redeemInvitation(admin.serverUrl, data.code);
}

/** Adds a member to the roster and signs them in. */
export async function createAccount(
  admin: ApiSession,
  member: Omit<NewMember, 'id'>,
): Promise<ApiSession> {
  const id = randomUUID();
  await createMember({ client: admin.client, body: { id, ...member } });
  return activateAccount(admin, id, `${id}@bugle.test`);
}
