import { randomUUID } from 'node:crypto';

import { eq } from 'drizzle-orm';
import type { Response } from 'supertest';
import { beforeAll, describe, expect, it } from 'vitest';

import { syncStates } from '../db/schema/sync.js';
import {
  createPopulatedDepartment,
  type PopulatedDepartment,
} from '../testing/route-access/department-records.js';
import {
  buildExampleRequest,
  type GetId,
  listNamedKinds,
} from '../testing/route-access/example-request.js';
import { type Operation, OPERATIONS } from '../testing/route-access/operations.js';
import { createTestDepartment, type TestUser } from '../testing/test-department.js';
import { type ApiClient, useTestServer } from '../testing/test-server.js';

/** Routes with no session. Each is harmless, or has a credential of its own and tests for it. */
const PUBLIC_ROUTE_PATTERN =
  /^(GET \/(health|shared\/\{token\}.*|lessons\/\{videoId\}\/\w+)|POST \/(auth\/(session|invitations\/accept)|(cad|eoc)\/\{departmentId\}.*))$/;
/** Where a role below admin may write: incidents, and the member's own account. */
const MEMBER_WRITE_PATTERN = /^\/(incidents|eoc\/requests|auth|account|lessons)\b/;

const server = useTestServer();
const sessionOperations = OPERATIONS.filter(({ access }) => access !== 'public');

function sendWithUnknownIds(api: ApiClient, { method, path }: Operation): Promise<Response> {
  return api[method](path.replace(/\{\w+\}/g, randomUUID()));
}

function sendExample(user: TestUser, operation: Operation, getId: GetId): Promise<Response> {
  const { url, contentType, body } = buildExampleRequest(operation, getId);
  return user.api[operation.method](url).type(contentType).send(body);
}

describe('access levels', () => {
  it('opens only the expected routes to callers with no session', () => {
    const titles = OPERATIONS.filter(({ access }) => access === 'public').map(({ title }) => title);

    expect(titles.filter((title) => !PUBLIC_ROUTE_PATTERN.test(title))).toEqual([]);
  });

  it('reserves every settings write for admins', () => {
    const writes = sessionOperations.filter(
      ({ method, access }) => method !== 'get' && access !== 'admin',
    );

    expect(
      writes.map(({ path }) => path).filter((path) => !MEMBER_WRITE_PATTERN.test(path)),
    ).toEqual([]);
  });
});

describe.each(sessionOperations)('$method $path', (operation) => {
  it('refuses a missing token', async () => {
    expect(await sendWithUnknownIds(server.api, operation)).toMatchObject({ status: 401 });
  });

  it('refuses an unknown token', async () => {
    const api = server.api.auth('unknown', { type: 'bearer' });

    expect(await sendWithUnknownIds(api, operation)).toMatchObject({ status: 401 });
  });
});

describe('a role that is too low', () => {
  let users: Record<'member' | 'officer', TestUser>;
  const cases = sessionOperations.flatMap((operation) => [
    ...(operation.access === 'member' ? [] : [{ ...operation, role: 'member' as const }]),
    ...(operation.access === 'admin' ? [{ ...operation, role: 'officer' as const }] : []),
  ]);

  beforeAll(async () => {
    const { signIn } = await createTestDepartment(server);
    users = { member: await signIn('member'), officer: await signIn('officer') };
  });

  it.each(cases)('$title refuses a $role', async (operation) => {
    expect(await sendWithUnknownIds(users[operation.role].api, operation)).toMatchObject({
      status: 403,
    });
  });
});

describe("another department's ids", () => {
  let other: PopulatedDepartment;
  let caller: PopulatedDepartment;
  const operationsWithIds = sessionOperations.filter(
    (operation) => listNamedKinds(operation).length > 0,
  );
  const cases = operationsWithIds.flatMap((operation) =>
    listNamedKinds(operation).map((foreignKind) => ({ ...operation, foreignKind })),
  );
  const listOperations = sessionOperations.filter(
    ({ method, path }) => method === 'get' && !path.includes('{'),
  );

  function getOwnId({ ids }: PopulatedDepartment): GetId {
    return (kind, isNew) => (isNew ? randomUUID() : ids[kind]);
  }

  /** Every write to a department changes its sync state. */
  function loadSyncState(departmentId: string): Promise<unknown> {
    return server.dependencies.database
      .select()
      .from(syncStates)
      .where(eq(syncStates.departmentId, departmentId));
  }

  beforeAll(async () => {
    other = await createPopulatedDepartment(server);
    caller = await createPopulatedDepartment(server);
  });

  it.each(cases)('$title refuses the id of its $foreignKind', async (operation) => {
    const expectedState = await loadSyncState(other.id);

    const response = await sendExample(caller.admin, operation, (kind, isNew) =>
      kind === operation.foreignKind ? other.ids[kind] : getOwnId(caller)(kind, isNew),
    );

    expect([403, 404, 409], response.text).toContain(response.status);
    expect(await loadSyncState(other.id)).toEqual(expectedState);
  });

  // Shows that the refusals above come from the foreign id and not from a malformed request.
  it.each(operationsWithIds)(
    "$title accepts the same request with the caller's ids",
    async (operation) => {
      const department = await createPopulatedDepartment(server);

      const response = await sendExample(department.admin, operation, getOwnId(department));

      expect([200, 204], response.text).toContain(response.status);
    },
  );

  it.each(listOperations)('$title returns none of them', async (operation) => {
    const { text } = await sendExample(caller.admin, operation, getOwnId(caller));

    expect(Object.values(other.ids).filter((id) => text.includes(id))).toEqual([]);
  });
});
