import type { Transaction } from '../../db/database.js';
import type { IncidentRow } from '../../db/schema/incidents.js';
import type { LogEntryRow } from '../../db/schema/log.js';
import type { Dependencies } from '../../dependencies.js';
import { insertIncidentRow, refreshIncidentRow } from '../incidents/projection.js';
import { findIncidentRow } from '../incidents/queries.js';
import { type LogEntry, type StoredLogEntry, toStoredLogEntry } from './schemas.js';
import { signEntry } from './signature.js';
import { insertEntryRows, lockDepartmentLog } from './storage.js';

export type LogDependencies = Pick<Dependencies, 'clock' | 'config'>;

/** An entry that has passed validation and authorization. */
export interface AcceptedEntry
  extends
    LogEntry,
    Pick<LogEntryRow, 'memberName' | 'uploaderMemberId' | 'isLate' | 'isRecovered'> {}

/**
 * Appends to one incident's log while holding the department's lock. Entries are buffered so that
 * a batch is one INSERT: call `flush` before reading the log, and before the transaction ends.
 */
export class LogWriter {
  private bufferedRows: LogEntryRow[] = [];

  private constructor(
    readonly transaction: Transaction,
    private readonly dependencies: LogDependencies,
    private readonly departmentId: string,
    private lastSequence: number,
    /** Reflects every appended entry. Null until the first one creates the incident. */
    public incident: IncidentRow | null,
  ) {}

  static async open(
    transaction: Transaction,
    dependencies: LogDependencies,
    departmentId: string,
    incidentId: string,
  ): Promise<LogWriter> {
    const lastSequence = await lockDepartmentLog(transaction, departmentId);
    const incident = await findIncidentRow(transaction, departmentId, incidentId);
    return new LogWriter(transaction, dependencies, departmentId, lastSequence, incident);
  }

  async append(acceptedEntry: AcceptedEntry): Promise<StoredLogEntry> {
    const row = this.buildRow(acceptedEntry);
    const entry = toStoredLogEntry(row);
    this.lastSequence = row.sequence;
    this.bufferedRows.push(row);

    if (!this.incident) {
      this.incident = await insertIncidentRow(this.transaction, this.departmentId, entry);
    } else if (entry.changes.some((change) => change.recordType === 'incident')) {
      await this.flush();
      this.incident = await refreshIncidentRow(this.transaction, this.incident, entry);
    }
    return entry;
  }

  /** Returns `incident`, which exists once an entry has been appended. */
  getIncident(): IncidentRow {
    if (!this.incident) throw new Error('LogWriter has no incident before its first entry');
    return this.incident;
  }

  async flush(): Promise<void> {
    await insertEntryRows(this.transaction, this.bufferedRows);
    this.bufferedRows = [];
  }

  private buildRow({ baseSequence, ...entry }: AcceptedEntry): LogEntryRow {
    const { clock, config } = this.dependencies;
    const receivedAt = clock.now();
    const at = new Date(Math.min(Date.parse(entry.at), receivedAt.getTime()));
    const deviceTime = new Date(entry.deviceTime);
    const storedTimes = { at: at.toISOString(), deviceTime: deviceTime.toISOString() };
    return {
      ...entry,
      departmentId: this.departmentId,
      sequence: this.lastSequence + 1,
      at,
      deviceTime,
      receivedAt,
      undoesEntryId: entry.undoesEntryId ?? null,
      signature: signEntry(config.secretKey, this.departmentId, { ...entry, ...storedTimes }),
    };
  }
}
