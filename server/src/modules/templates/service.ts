import type { Transaction } from '../../db/database.js';
import { templates } from '../../db/schema/templates.js';
import { ApiError, httpErrors } from '../../http/errors.js';
import { hasRecord } from '../settings/ownership.js';
import type { SettingsWrite } from '../settings/settings-write.js';
import { applyTemplatePatch } from './apply-patch.js';
import { buildBuiltInTemplates } from './built-in/index.js';
import { listTemplates, storeTemplate } from './queries.js';
import type { Template, TemplatePatch } from './schemas.js';
import { assertValidTemplate } from './validation.js';

export async function seedBuiltInTemplates(
  transaction: Transaction,
  departmentId: string,
): Promise<void> {
  for (const template of buildBuiltInTemplates()) {
    await storeTemplate(transaction, departmentId, template);
  }
}

export async function createTemplate(write: SettingsWrite, template: Template): Promise<void> {
  if (await hasRecord(write, templates, template.id)) return;
  assertValidTemplate(template);
  await storeTemplate(write.transaction, write.departmentId, template);
}

export async function updateTemplate(
  { transaction, departmentId }: SettingsWrite,
  id: string,
  patch: TemplatePatch,
): Promise<void> {
  const departmentTemplates = await listTemplates(transaction, departmentId);
  const template = departmentTemplates.find((candidate) => candidate.id === id);
  if (!template) throw httpErrors.notFound('Template', id);

  // Every incident starts from a template.
  if (
    patch.isRetired &&
    !departmentTemplates.some((other) => other.id !== id && !other.isRetired)
  ) {
    throw new ApiError(409, 'lastTemplate', `Template ${id} is the last one that is not retired`);
  }
  const updatedTemplate = applyTemplatePatch(template, patch);
  assertValidTemplate(updatedTemplate);
  await storeTemplate(transaction, departmentId, updatedTemplate);
}
