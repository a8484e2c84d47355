import { hasTooManyFailures } from '../../preplans/import-limits.js';
import type { ColumnMapping, HydrantPreview } from '../schemas.js';
import { parseHydrantFile } from './parse-hydrant-file.js';

/** Reports what importing the file would do, and saves nothing. */
export function previewHydrantFile(bytes: Uint8Array, mapping?: ColumnMapping): HydrantPreview {
  const file = parseHydrantFile(bytes, { mapping, allowMissingFlow: false });
  const validCount = file.hydrants.length;
  const missingFlowCount = file.errorCounts.missingFlow ?? 0;
  const otherFailureCount = file.rowCount - validCount - missingFlowCount;
  return {
    format: file.format,
    columns: file.columns.map((name) => ({ name, example: file.examples.get(name) ?? '' })),
    mapping: file.mapping,
    rowCount: file.rowCount,
    validCount,
    missingFlowCount,
    rowErrors: file.rowErrors,
    rejectionCode: file.rejection?.code ?? null,
    canImportUntested:
      missingFlowCount > 0 && !hasTooManyFailures(otherFailureCount, file.rowCount),
  };
}
