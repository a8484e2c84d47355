import type { Config } from '../../config.js';
import { integrations } from '../../db/schema/integrations.js';
import { auditSettingsWrite } from '../audit/service.js';
import { findUrlProblem } from '../eoc/address-guard.js';
import type { SettingsWrite } from '../settings/settings-write.js';
import { integrationErrors } from './errors.js';
import { encryptKey, hashKey } from './keys.js';
import { findIntegration, matchIntegration } from './queries.js';
import type { EocLink, IntegrationKind } from './schemas.js';

const NAMES: Record<IntegrationKind, string> = { cad: 'CAD', eoc: 'the EOC' };

async function saveIntegration(
  write: SettingsWrite,
  kind: IntegrationKind,
  key: string,
  delivery?: { url: string; encryptedKey: string },
): Promise<void> {
  const { transaction, departmentId, now } = write;
  const wasLinked = (await findIntegration(transaction, { departmentId, kind })) !== null;
  const columns = { ...delivery, keyHash: hashKey(departmentId, key), keySetAt: now };
  await transaction
    .insert(integrations)
    .values({ departmentId, kind, ...columns })
    .onConflictDoUpdate({
      target: [integrations.departmentId, integrations.kind],
      set: { ...columns, lastErrorAt: null, lastErrorCode: null, lastErrorDetail: null },
    });
  const action = wasLinked ? 'Replaced the key for' : 'Linked';
  const address = delivery ? ` at ${new URL(delivery.url).host}` : '';
  await auditSettingsWrite(write, 'integration', `${action} ${NAMES[kind]}${address}`);
}

/** Links CAD, or replaces its key. */
export function linkCad(write: SettingsWrite, key: string): Promise<void> {
  return saveIntegration(write, 'cad', key);
}

/** The key is required with every address, so that a stored key is never sent to a new one. */
export function linkEoc(
  write: SettingsWrite,
  config: Config,
  { url, key }: EocLink,
): Promise<void> {
  const problem = findUrlProblem(new URL(url), config.eocAllowedOrigins);
  if (problem !== null) throw integrationErrors.addressNotAllowed(problem);
  const encryptedKey = encryptKey(config.secretKey, write.departmentId, key);
  return saveIntegration(write, 'eoc', key, { url, encryptedKey });
}

export async function unlinkIntegration(
  write: SettingsWrite,
  kind: IntegrationKind,
): Promise<void> {
  const deletedRows = await write.transaction
    .delete(integrations)
    .where(matchIntegration({ departmentId: write.departmentId, kind }))
    .returning({ kind: integrations.kind });
  if (deletedRows.length > 0)
    await auditSettingsWrite(write, 'integration', `Unlinked ${NAMES[kind]}`);
}
