import type { ErrorResponse, Member, Settings, StoredLogEntry } from '@/api/generated/types.gen';
import { reduceLogEntries } from '@/domain/log/reduce-log-entries';
import type { IncidentEntry, IncidentState } from '@/domain/log/types';
import type { Subscribe } from '@/lib/async';
import { createEmitter } from '@/lib/emitter';

import { FakeApiError } from './route';

/** One department's data. Tests read and change it directly. */
export interface FakeDatabase {
  settings: Settings;
  mapboxAccessToken: string | null;
  /** In sequence order. Truncating it simulates a restore from a backup. */
  entries: StoredLogEntry[];
  /** Member ids by token. Clearing it revokes every session. */
  sessions: Map<string, string>;
  resourceVersions: Record<string, number>;
  /** Stands in for the server's rules: return an error to reject an uploaded entry. */
  getRejection: (entry: IncidentEntry) => ErrorResponse | undefined;
  onChange: Subscribe;
  /** Stores the entry as if any device had written it. Idempotent by id. */
  appendEntry(entry: IncidentEntry): StoredLogEntry;
  notifyResourceChanged(name: string): void;
  getMember(memberId: string): Member;
  listIncidents(): IncidentState[];
  /** @throws A 404 when there is no such incident. */
  getIncident(incidentId: string): IncidentState;
}

export function createFakeDatabase(settings: Settings): FakeDatabase {
  const changed = createEmitter();

  const database: FakeDatabase = {
    settings,
    mapboxAccessToken: null,
    entries: [],
    sessions: new Map(),
    resourceVersions: {},
    getRejection: () => undefined,
    onChange: changed.subscribe,
    appendEntry({ baseSequence, ...entry }) {
      const existingEntry = database.entries.find(({ id }) => id === entry.id);
      if (existingEntry) return existingEntry;
      const author = database.settings.members.find(({ id }) => id === entry.memberId);
      const storedEntry = {
        memberName: author?.name ?? null,
        isLate: false,
        isRecovered: false,
        ...entry,
        sequence: database.entries.length + 1,
      };
      database.entries.push(storedEntry);
      changed.emit();
      return storedEntry;
    },
    notifyResourceChanged(name) {
      database.resourceVersions[name] = (database.resourceVersions[name] ?? 0) + 1;
      changed.emit();
    },
    getMember(memberId) {
      const member = database.settings.members.find(({ id }) => id === memberId);
      if (!member) throw new FakeApiError(404, 'notFound');
      return member;
    },
    listIncidents: () =>
      [...new Set(database.entries.map((entry) => entry.incidentId))].map(database.getIncident),
    getIncident(incidentId) {
      const entries = database.entries.filter((entry) => entry.incidentId === incidentId);
      if (entries.length === 0) throw new FakeApiError(404, 'notFound');
      return reduceLogEntries(incidentId, entries);
    },
  };
  return database;
}
