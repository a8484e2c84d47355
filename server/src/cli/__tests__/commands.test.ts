import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { fileURLToPath } from 'node:url';

import { expect, test } from 'vitest';

import {
  createTestDepartment,
  createUniqueEmail,
  TEST_PASSWORD,
} from '../../testing/test-department.js';
import { useTestServer } from '../../testing/test-server.js';

const server = useTestServer();

interface CommandResult {
  hasFailed: boolean;
  stdout: string;
  stderr: string;
}

function runScript(name: string, options: Record<string, string>): Promise<CommandResult> {
  const scriptPath = fileURLToPath(new URL(`../${name}.ts`, import.meta.url));
  const optionArguments = Object.entries(options).flatMap(([option, value]) => [
    `--${option}`,
    value,
  ]);
  const env = { ...process.env, DATABASE_URL: server.dependencies.config.databaseUrl };
  return new Promise((resolve) => {
    execFile(
      process.execPath,
      ['--import', 'tsx', scriptPath, ...optionArguments],
      { env },
      (error, stdout, stderr) => resolve({ hasFailed: error !== null, stdout, stderr }),
    );
  });
}

function createDepartment(overrides: Record<string, string> = {}): Promise<CommandResult> {
  return runScript('create-department', {
    name: 'Lakeside Fire',
    timezone: 'America/Chicago',
    'admin-name': 'Sam Lee',
    'admin-email': createUniqueEmail(),
    ...overrides,
  });
}

test('department:create prints a code that signs in the first admin', async () => {
  const { departmentId, invitationCode } = JSON.parse((await createDepartment()).stdout);

  const response = await server.api
    .post('/auth/invitations/accept')
    .send({ code: invitationCode, password: TEST_PASSWORD });

  expect(response.body).toMatchObject({
    member: { name: 'Sam Lee', role: 'admin' },
    department: { id: departmentId, timezone: 'America/Chicago', subscriptionActive: true },
  });
});

test('department:create names an invalid option in one line', async () => {
  expect(await createDepartment({ timezone: 'Mars/Olympus' })).toMatchObject({
    hasFailed: true,
    stderr: '--timezone: must be an IANA time zone\n',
  });
});

test('department:create refuses an email that a member has', async () => {
  const { admin } = await createTestDepartment(server);

  const result = await createDepartment({ 'admin-email': admin.member.email ?? '' });

  expect(result.stderr).toContain('already belongs to a member');
});

test('subscription:set changes what the session reports', async () => {
  const { id, admin } = await createTestDepartment(server);

  await runScript('set-subscription', { 'department-id': id, active: 'false' });

  expect((await admin.api.get('/auth/session')).body.department.subscriptionActive).toBe(false);
});

test('subscription:set fails for an unknown department', async () => {
  const result = await runScript('set-subscription', {
    'department-id': randomUUID(),
    active: 'true',
  });

  expect(result).toMatchObject({
    hasFailed: true,
    stderr: expect.stringContaining('does not exist'),
  });
});

test('member:invite prints a code that resets the password of a locked-out admin', async () => {
  const { admin } = await createTestDepartment(server);

  const { stdout } = await runScript('invite-member', { email: admin.member.email ?? '' });

  const request = { code: JSON.parse(stdout).invitationCode, password: 'a brand new password' };
  await server.api.post('/auth/invitations/accept').send(request).expect(200);
});
