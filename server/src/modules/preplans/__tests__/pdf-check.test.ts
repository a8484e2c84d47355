import { buffer } from 'node:stream/consumers';

import PDFDocument from 'pdfkit';
import { beforeEach, describe, expect, it } from 'vitest';

import { createTestDepartment, type TestUser } from '../../../testing/test-department.js';
import { useTestServer } from '../../../testing/test-server.js';
import { buildPdf, createPreplan, uploadFile } from '../../../testing/test-uploads.js';

const PLAN = { kind: 'plan' } as const;
const INVALID_CONTENT = 'text '.repeat(5_000_000);

const server = useTestServer();
let admin: TestUser;

beforeEach(async () => {
  ({ admin } = await createTestDepartment(server));
});

function buildEncryptedPdf(passwords: PDFKit.PDFDocumentOptions): Promise<Buffer> {
  const document = new PDFDocument({ pdfVersion: '1.7', ...passwords });
  document.end();
  return buffer(document);
}

describe('a plan is refused', () => {
  it.each([
    ['plain text', INVALID_CONTENT],
    ['plain text with a PDF header', `%PDF-1.7\n${INVALID_CONTENT}`],
    [
      'plain text with a PDF header and trailer',
      `%PDF-1.7\n${INVALID_CONTENT}\ntrailer <</Root 1 0 R>>\n%%EOF`,
    ],
  ])('when it is 25 MB of %s', async (_description, content) => {
    await uploadFile(admin, content, PLAN).expect(422, /fileNotPdf/);
  });

  it('when its download was cut short', async () => {
    const content = (await buildPdf(2)).subarray(0, 200);

    await uploadFile(admin, content, PLAN).expect(422, /fileNotPdf/);
  });

  it('when it needs a password to open', async () => {
    const content = await buildEncryptedPdf({ userPassword: 'secret' });

    await uploadFile(admin, content, PLAN).expect(422, /fileNotPdf/);
  });
});

describe('a plan is accepted', () => {
  it('when it is encrypted only to restrict editing', async () => {
    const content = await buildEncryptedPdf({ ownerPassword: 'secret' });

    expect(await createPreplan(admin, content, PLAN)).toMatchObject({ itemCount: 1 });
  });

  it('when it has other bytes before and after the document', async () => {
    const content = Buffer.concat([Buffer.from('\r\n'), await buildPdf(2), Buffer.alloc(100_000)]);

    expect(await createPreplan(admin, content, PLAN)).toMatchObject({ itemCount: 2 });
  });
});
