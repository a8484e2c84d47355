import { beforeAll, expect, it } from 'vitest';

import { createTestDepartment, type TestUser } from '../../../testing/test-department.js';
import { useTestServer } from '../../../testing/test-server.js';
import { buildAddressOverlay, buildPdf, createPreplan } from '../../../testing/test-uploads.js';
import { type AddressLookup, addressLookupSchema } from '../schemas.js';

const server = useTestServer();
let admin: TestUser;

beforeAll(async () => {
  ({ admin } = await createTestDepartment(server));
  const overlay = buildAddressOverlay([
    ['91 Antrim St', -71.1023, 42.3725],
    ['910 Antrim St', -71.11, 42.38],
    ['108-A Inman St', -71.12, 42.37],
    ['397-1/2 Columbia St', -71.13, 42.37],
    ['12 Main St, Northfield', -71.2, 42.5],
    ['12 Main St, Southfield', -71.2, 42.1],
    ['5 North Mill Road', -71.14, 42.37],
  ]);
  await createPreplan(admin, overlay, { kind: 'overlay' });
  await createPreplan(admin, 'lat,lon,gpm,address\n42.3,-71.3,900,"37080 AVON DR, LAKE VILLA"', {
    kind: 'hydrants',
  });
  await createPreplan(admin, await buildPdf(1), {
    kind: 'plan',
    address: '5 N Mill Rd',
    lat: '42.3701',
    lon: '-71.14',
  });
});

async function lookUp(query: string, user = admin): Promise<AddressLookup> {
  return addressLookupSchema.parse(
    (await user.api.get('/addresses').query({ query }).expect(200)).body,
  );
}

it.each([
  ['91 antrim street', -71.1023],
  ['  91 ANTRIM ST. ', -71.1023],
  ['108a inman st', -71.12],
  ['397 1/2 Columbia Street', -71.13],
  ['397½ Columbia St', -71.13],
  ['37080 Avon Drive', -71.3],
  ['12 Main Street, Southfield', -71.2],
])('resolves "%s"', async (query, lon) => {
  expect((await lookUp(query)).match).toMatchObject({ lon });
});

it.each(['93 Antrim St', '91 Antrim Ave', '91 Antrim', '91 Antrim St, Boston', '%', '.*', ''])(
  'does not guess for "%s"',
  async (query) => {
    expect((await lookUp(query)).match).toBeNull();
  },
);

it('offers both places and matches neither when two towns have the address', async () => {
  const { match, suggestions } = await lookUp('12 Main St');

  expect(match).toBeNull();
  expect(suggestions).toHaveLength(2);
});

it('prefers a building plan to an address point, and suggests the place once', async () => {
  expect(await lookUp('5 north mill road')).toMatchObject({
    match: { source: 'plan' },
    suggestions: [{ source: 'plan' }],
  });
});

it('suggests for a partly typed street, with the house number whole', async () => {
  expect((await lookUp('91 antrim stre')).suggestions).toMatchObject([{ address: '91 Antrim St' }]);
});

it("never uses another department's data", async () => {
  const otherDepartment = await createTestDepartment(server);

  expect(await lookUp('91 Antrim St', otherDepartment.admin)).toEqual({
    match: null,
    suggestions: [],
  });
});
