import type { QueryExecutor } from '../../db/database.js';
import { listUnits } from '../units/service.js';
import { CallSignMatcher } from './call-signs.js';
import { findTemplate } from './call-types.js';
import type { DispatchPreview, DispatchPreviewRequest } from './schemas.js';

/** Shows how a dispatch would be matched to the department's templates and units. */
export async function previewDispatch(
  executor: QueryExecutor,
  departmentId: string,
  { type, units }: DispatchPreviewRequest,
): Promise<DispatchPreview> {
  const template = await findTemplate(executor, departmentId, type);
  const rosterUnits = await listUnits(executor, departmentId);
  const matcher = new CallSignMatcher(rosterUnits.filter(({ isRetired }) => !isRetired));
  return {
    templateName: template?.incidentType ?? null,
    units: units.map(({ callSign }) => ({
      callSign,
      rosterCallSign: matcher.find(callSign)?.callSign ?? null,
    })),
  };
}
