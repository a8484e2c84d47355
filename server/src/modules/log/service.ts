import { runTransaction } from '../../db/database.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError, httpErrors } from '../../http/errors.js';
import { idSchema } from '../../lib/schemas.js';
import type { Session } from '../auth/sessions.js';
import { canUploadToIncident } from '../incidents/access.js';
import { createEntryAcceptor } from './accept-entry.js';
import { auditDeletions } from './audit-deletions.js';
import { logErrors } from './errors.js';
import { LogWriter } from './log-writer.js';
import { parseEntry } from './parse-entry.js';
import { findEntries, type IncidentReference, listEntries } from './queries.js';
import { findReferencedId, getInputId, listCreatedRecordIds } from './rejected-records.js';
import type { AppendResult, StoredLogEntry, UploadedLogEntry } from './schemas.js';

async function loadRecordIds(writer: LogWriter, incident: IncidentReference): Promise<Set<string>> {
  await writer.flush();
  const entries = await listEntries(writer.transaction, incident);
  return new Set(entries.flatMap(({ changes }) => changes.map((change) => change.recordId)));
}

/**
 * Appends a device's batch in one transaction, and returns one result per input, in order. An
 * entry that is already stored is accepted again without effect.
 */
export function appendEntries(
  dependencies: Dependencies,
  session: Session,
  incidentId: string,
  inputs: unknown[],
): Promise<AppendResult[]> {
  const { departmentId } = session;
  const candidates = inputs.map((input) => ({ input, parsed: parseEntry(input) }));
  const entryIds = candidates.flatMap(({ parsed }) =>
    parsed instanceof ApiError ? [] : parsed.id,
  );

  return runTransaction(dependencies.database, async (transaction) => {
    const writer = await LogWriter.open(transaction, dependencies, departmentId, incidentId);
    const { incident } = writer;
    if (!incident || !(await canUploadToIncident(transaction, session, incident))) {
      throw httpErrors.notFound('Incident', incidentId);
    }
    const acceptEntry = createEntryAcceptor(writer, session, dependencies.config.secretKey);
    const duplicates = await findEntries(transaction, departmentId, entryIds);
    const storedEntries = new Map(duplicates.map((entry) => [entry.id, entry]));
    // Rejected entries, and the records that only they would have created.
    const missingIds = new Set<string>();
    let existingRecordIds: Set<string> | undefined;

    async function storeEntry(entry: UploadedLogEntry): Promise<StoredLogEntry> {
      const duplicate = storedEntries.get(entry.id);
      if (duplicate?.incidentId === incidentId) return duplicate;
      if (duplicate) throw logErrors.entryIdInUse(entry.id);
      const missingId = findReferencedId(entry, missingIds);
      if (missingId !== undefined) throw logErrors.dependencyRejected(missingId);

      const storedEntry = await writer.append(await acceptEntry({ ...entry, incidentId }));
      await auditDeletions(writer, session, storedEntry);
      storedEntries.set(entry.id, storedEntry);
      for (const change of entry.changes) existingRecordIds?.add(change.recordId);
      return storedEntry;
    }

    const results: AppendResult[] = [];
    for (const { input, parsed } of candidates) {
      try {
        if (parsed instanceof ApiError) throw parsed;
        results.push({ id: parsed.id, status: 'accepted', entry: await storeEntry(parsed) });
      } catch (error) {
        if (!(error instanceof ApiError)) throw error;
        const id = getInputId(input);
        results.push({ id, status: 'rejected', error: error.toResponse() });
        if (idSchema.safeParse(id).success) missingIds.add(id);
        for (const recordId of listCreatedRecordIds(input)) {
          existingRecordIds ??= await loadRecordIds(writer, incident);
          if (!existingRecordIds.has(recordId)) missingIds.add(recordId);
        }
      }
    }
    await writer.flush();
    return results;
  });
}
