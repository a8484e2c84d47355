import fc from 'fast-check';
import type { Test } from 'supertest';
import { expect, test } from 'vitest';

import { getRunParameters, HANG_TIMEOUT_MS, invalidValue } from '../testing/fuzzing/values.js';
import { createTestDepartment, type TestUser } from '../testing/test-department.js';
import { useTestServer } from '../testing/test-server.js';
import { buildAddressOverlay, buildPdf, uploadFile } from '../testing/test-uploads.js';

const MEGABYTE = 1024 * 1024;
/** Each request has its own timeout, so the length of a run is not limited. */
const TEST_OPTIONS = { timeout: 0 };
const server = useTestServer();

const CSV =
  'id,lat,lon,gpm,address\r\nh1,42.37,-71.1,1200,"1 Main St, rear"\r\nh2,42.38,-71.2,900,2 Oak St\r\n';
const GEOJSON = buildAddressOverlay([
  ['1 Main St', -71.1, 42.37],
  ['2 Oak St', -71.2, 42.38],
]);
const FRAGMENTS = [
  '"',
  ',',
  ';',
  '\n',
  '\0',
  '\\u0000',
  '\\ud83d',
  '\ufeff',
  '1e999',
  '-',
  '[',
  '}',
  'null',
  '9'.repeat(400),
  'x'.repeat(9000),
];

/** Generates copies of `content` with a few ranges deleted or replaced. */
function corruptFile(content: Buffer): fc.Arbitrary<Buffer> {
  const edit = fc.record({
    offset: fc.nat(content.length),
    deletedCount: fc.oneof(fc.nat(4), fc.nat(content.length)),
    insertion: fc.oneof(
      fc.constantFrom(...FRAGMENTS).map((text) => Buffer.from(text)),
      fc.uint8Array({ maxLength: 4 }),
    ),
  });
  return fc
    .array(edit, { minLength: 1, maxLength: 3 })
    .map((edits) =>
      edits.reduce(
        (bytes, { offset, deletedCount, insertion }) =>
          Buffer.concat([
            bytes.subarray(0, offset),
            insertion,
            bytes.subarray(offset + deletedCount),
          ]),
        content,
      ),
    );
}

const feature = fc.record({
  type: fc.constant('Feature'),
  geometry: fc.oneof(
    invalidValue,
    fc.record({
      type: fc.constantFrom('Point', 'LineString', 'Polygon', 'MultiPolygon', 'GeometryCollection'),
      coordinates: fc.oneof(
        invalidValue,
        fc.constantFrom([-71.1, 42.37], [[-71.1, 42.37]], [[[]]]),
      ),
    }),
    fc.constant({ type: 'Point', coordinates: [-71.1, 42.37] }),
  ),
  properties: fc.oneof(
    invalidValue,
    fc.dictionary(
      fc.constantFrom('gpm', 'id', 'name', 'address', 'Full_Addr', 'comment'),
      invalidValue,
    ),
  ),
});
const featureCollection = fc
  .array(feature, { maxLength: 3 })
  .map((features) => Buffer.from(JSON.stringify({ type: 'FeatureCollection', features })));
const geoJsonFile = fc.oneof(corruptFile(Buffer.from(GEOJSON)), featureCollection);
const hydrantFile = fc.oneof(corruptFile(Buffer.from(CSV)), geoJsonFile);

const IMPORTERS = [
  {
    name: 'hydrant import',
    file: hydrantFile,
    runCount: 60,
    sendFile: (user: TestUser, content: Buffer): Test =>
      uploadFile(user, content, { kind: 'hydrants', allowMissingFlow: 'true' }),
  },
  {
    name: 'hydrant preview',
    file: hydrantFile,
    runCount: 60,
    sendFile: (user: TestUser, content: Buffer): Test =>
      user.api.post('/hydrants/preview').attach('file', content, 'upload'),
  },
  {
    name: 'overlay import',
    file: geoJsonFile,
    runCount: 60,
    sendFile: (user: TestUser, content: Buffer): Test =>
      uploadFile(user, content, { kind: 'overlay' }),
  },
  {
    name: 'plan upload',
    file: corruptFile(await buildPdf(2)),
    // Each PDF starts a worker thread.
    runCount: 10,
    sendFile: (user: TestUser, content: Buffer): Test =>
      uploadFile(user, content, { kind: 'plan' }),
  },
];

const PADDING_BYTES = 5 * MEGABYTE - 1000;
const EXTREME_FILES = {
  'line breaks': `lat,lon,gpm${'\n'.repeat(PADDING_BYTES)}`,
  'carriage returns': `lat,lon,gpm${'\r'.repeat(PADDING_BYTES)}`,
  'digits in GeoJSON': GEOJSON.replace(
    '"Owner":"A. Resident"',
    `"gpm":"${'1'.repeat(PADDING_BYTES)}x"`,
  ),
  'spaces in an address': GEOJSON.replace('1 Main St', `1${' '.repeat(PADDING_BYTES)}Main`),
  'invalid rows': `lat,lon,gpm\n${'x\n'.repeat(PADDING_BYTES / 2)}`,
  columns: `lat,lon,gpm${','.repeat(PADDING_BYTES)}\n1,1,1`,
  quotes: `lat,lon,gpm\n${'"'.repeat(PADDING_BYTES - 1)}`,
  digits: `lat,lon,gpm\n1,1,${'1'.repeat(PADDING_BYTES)}x`,
  'nested arrays': `{"type":"FeatureCollection","features":[{"type":"Feature","geometry":{"type":"Polygon","coordinates":${'['.repeat(PADDING_BYTES / 2)}${']'.repeat(PADDING_BYTES / 2)}}}]}`,
  'nested PDF objects': `%PDF-1.7\n1 0 obj\n${'['.repeat(PADDING_BYTES)}`,
};

test.for(IMPORTERS)(
  '$name never fails or hangs on a corrupted file',
  TEST_OPTIONS,
  async ({ file, runCount, sendFile }) => {
    const { admin } = await createTestDepartment(server);

    const property = fc.asyncProperty(file, async (content) => {
      const response = await sendFile(admin, content).timeout(HANG_TIMEOUT_MS);

      expect(response.status, response.text).toBeLessThan(500);
    });

    await fc.assert(property, getRunParameters(runCount));
  },
);

test.for(Object.entries(EXTREME_FILES))(
  'no importer fails or hangs on 5 MB of %s',
  TEST_OPTIONS,
  async ([, content]) => {
    const { admin } = await createTestDepartment(server);

    for (const kind of ['hydrants', 'overlay', 'plan'] as const) {
      const response = await uploadFile(admin, content, { kind }).timeout(HANG_TIMEOUT_MS);

      expect(response.status, `${kind}: ${response.text}`).toBeLessThan(500);
    }
  },
);

test('a corrupted multipart body never fails or hangs', TEST_OPTIONS, async () => {
  const { admin } = await createTestDepartment(server);
  const parts = ['name="kind"\r\n\r\nhydrants', `name="file"; filename="h.csv"\r\n\r\n${CSV}`];
  const body = `${parts.map((part) => `--edge\r\nContent-Disposition: form-data; ${part}\r\n`).join('')}--edge--\r\n`;

  const property = fc.asyncProperty(corruptFile(Buffer.from(body)), async (content) => {
    const response = await admin.api
      .post('/preplans')
      .type('multipart/form-data; boundary=edge')
      .timeout(HANG_TIMEOUT_MS)
      .send(content);

    expect(response.status, response.text).toBeLessThan(500);
  });

  await fc.assert(property, getRunParameters(60));
});

test.each([
  { kind: 'overlay', maxBytes: 5 * MEGABYTE },
  { kind: 'plan', maxBytes: 25 * MEGABYTE },
] as const)(
  'a $kind one byte over $maxBytes answers 413 and names the limit',
  async ({ kind, maxBytes }) => {
    const { admin } = await createTestDepartment(server);

    const response = await uploadFile(admin, Buffer.alloc(maxBytes + 1), { kind }).expect(413);

    expect(response.body.message).toContain(String(maxBytes));
  },
);
