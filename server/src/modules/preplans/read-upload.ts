import { overlayAddresses } from '../../db/schema/preplans.js';
import { httpErrors } from '../../http/errors.js';
import { normalizeAddress } from '../addresses/normalize-address.js';
import { parseHydrantFile } from '../hydrants/import/parse-hydrant-file.js';
import { saveHydrants } from '../hydrants/import/save-hydrants.js';
import type { RowError } from '../hydrants/schemas.js';
import { countPdfPages } from './count-pdf-pages.js';
import { createFileError } from './errors.js';
import type { MapDataWrite } from './map-data-write.js';
import { parseOverlay } from './parse-overlay.js';
import { MAX_DATA_FILE_BYTES, type OverlayType, type PreplanUpload } from './schemas.js';

const ADDRESS_BATCH_SIZE = 2_000;

/** An uploaded file that has passed every check. */
export interface CheckedUpload {
  content: Buffer;
  contentType: string;
  detectedOverlayType: OverlayType | null;
  failedCount: number;
  rowErrors: RowError[];
  /** Stores what the file holds under its pre-plan, and returns the pre-plan's `itemCount`. */
  saveItems: (write: MapDataWrite, preplanId: string) => Promise<number>;
}

async function readPlan(content: Buffer): Promise<CheckedUpload> {
  const pageCount = await countPdfPages(content);
  return {
    content,
    contentType: 'application/pdf',
    detectedOverlayType: null,
    failedCount: 0,
    rowErrors: [],
    saveItems: () => Promise.resolve(pageCount),
  };
}

function readHydrants(
  content: Buffer,
  { mapping, allowMissingFlow }: PreplanUpload,
): CheckedUpload {
  const { hydrants, format, rowCount, rowErrors, rejection } = parseHydrantFile(content, {
    mapping,
    allowMissingFlow: allowMissingFlow === 'true',
  });
  if (rejection) throw createFileError(rejection.code, rejection.message, rowErrors);
  return {
    content,
    contentType: format === 'csv' ? 'text/csv' : 'application/geo+json',
    detectedOverlayType: null,
    failedCount: rowCount - hydrants.length,
    rowErrors,
    saveItems: ({ transaction, departmentId }, preplanId) =>
      saveHydrants(transaction, { departmentId, preplanId }, hydrants),
  };
}

function readOverlay(content: Buffer): CheckedUpload {
  const { collection, addresses, detectedType, failedCount, rowErrors } = parseOverlay(content);
  const featureCount = collection.features.length;
  return {
    content: Buffer.from(JSON.stringify(collection)),
    contentType: 'application/geo+json',
    detectedOverlayType: detectedType,
    failedCount,
    rowErrors,
    saveItems: async ({ transaction }, preplanId) => {
      for (let start = 0; start < addresses.length; start += ADDRESS_BATCH_SIZE) {
        const rows = addresses.slice(start, start + ADDRESS_BATCH_SIZE).map((item) => ({
          ...item,
          preplanId,
          normalizedAddress: normalizeAddress(item.address),
        }));
        await transaction.insert(overlayAddresses).values(rows);
      }
      return featureCount;
    },
  };
}

/** Checks the content against `upload.kind`, whatever the file's name and declared type. */
export async function readUpload(content: Buffer, upload: PreplanUpload): Promise<CheckedUpload> {
  if (upload.kind === 'plan') return readPlan(content);
  if (content.length > MAX_DATA_FILE_BYTES)
    throw httpErrors.payloadTooLarge('file', MAX_DATA_FILE_BYTES);
  return upload.kind === 'hydrants' ? readHydrants(content, upload) : readOverlay(content);
}
