import { randomUUID } from 'node:crypto';

import { type DemoDepartment, seedDemoDepartment } from '@dev/seed';
import { type ApiSession, createDepartment } from '@dev/seed/accounts';
import { startTemporaryServer, type TemporaryServer } from '@dev/stack/temporary-server';
import { expect, type Page, test as base } from '@playwright/test';

import { updateMember } from '@/api/generated/sdk.gen';

import { createDevicePage, type Layout, signIn } from './devices';

// Chromium logs every refused or offline request, which tests cause on purpose.
const NETWORK_FAILURE_PATTERN = /^Failed to load resource/;

interface DeviceOptions {
  /** Signs this member in through the form. Without it the device stays signed out. */
  session?: ApiSession;
  layout?: Layout;
  /** The route to open, after signing in. */
  path?: string;
  /** Matches the console errors that the test causes on purpose. */
  expectedErrorPattern?: RegExp;
}

interface TestFixtures {
  /** The admin of a new, empty department in America/Los_Angeles. */
  admin: ApiSession;
  /** A new copy of the demo department that `npm run dev` seeds. */
  demo: DemoDepartment;
  /** Opens a device. The test fails if the app throws or logs an error on it. */
  openDevice: (options?: DeviceOptions) => Promise<Page>;
}

export const test = base.extend<TestFixtures, { server: TemporaryServer }>({
  server: [
    async ({}, use, { project }) => {
      const server = await startTemporaryServer({
        CORS_ORIGINS: project.use.baseURL ?? '',
        DATABASE_POOL_SIZE: '4',
      });
      await use(server);
      await server.dispose();
    },
    { scope: 'worker', timeout: 180_000 },
  ],

  admin: async ({ server }, use) => {
    const admin = await createDepartment(server, {
      name: 'Alder Creek Fire',
      timezone: 'America/Los_Angeles',
      adminName: 'Dana Morgan',
      adminEmail: `${randomUUID()}@bugle.test`,
    });
    const rank = 'Battalion chief';
    await updateMember({ client: admin.client, path: { id: admin.member.id }, body: { rank } });
    await use({ ...admin, member: { ...admin.member, rank } });
  },

  demo: async ({ server }, use) => {
    await use(await seedDemoDepartment(server, `${randomUUID().slice(0, 6)}.bugle.test`));
  },

  openDevice: async ({ browser, server }, use) => {
    const pages: Page[] = [];
    const errors: string[] = [];
    await use(async ({ session, layout = 'tablet', path, expectedErrorPattern } = {}) => {
      const page = await createDevicePage(browser, server.url, layout);
      pages.push(page);
      page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
      page.on('console', (message) => {
        const text = message.text();
        const isExpected = NETWORK_FAILURE_PATTERN.test(text) || expectedErrorPattern?.test(text);
        if (message.type() === 'error' && !isExpected) errors.push(text);
      });
      if (session) {
        await page.goto('/');
        await signIn(page, session);
      }
      if (path || !session) await page.goto(path ?? '/');
      return page;
    });
    await Promise.all(pages.map((page) => page.context().close()));
    expect(errors, 'browser console').toEqual([]);
  },
});

export { expect };
