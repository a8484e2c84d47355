import type { LogEntry } from '@/api/generated/types.gen';
import { reduceLogEntries } from '@/domain/log/reduce-log-entries';
import type { Command, CommandContext, EntryDraft, IncidentState } from '@/domain/log/types';

import type { ServerClock } from '../clock/server-clock';
import type { WriteQueue } from '../queue/write-queue';
import type { SyncPosition } from '../sync/sync-position';
import type { EntryCache } from './entry-cache';
import type { IncidentLogs } from './incident-logs';

const TEXT_MAX_LENGTH = 4000;

/**
 * The one write path, online or not. Each method returns null when there was nothing to write,
 * and throws, with nothing shown or queued, when the entry could not be stored.
 */
export interface EntryWriter {
  runCommand<Input>(incidentId: string, command: Command<Input>, input: Input): LogEntry | null;
  /** Runs `command` on the empty state of a new incident. */
  startIncident<Input>(command: Command<Input>, input: Input): LogEntry | null;
  /** Writes a time-driven entry, unless its deterministic id is already held or in review. */
  writeAutomaticEntry(incidentId: string, draft: EntryDraft): LogEntry | null;
}

interface EntryWriterDependencies {
  cache: EntryCache;
  clock: ServerClock;
  incidents: IncidentLogs;
  queue: WriteQueue;
  syncPosition: SyncPosition;
  createId: () => string;
  getDeviceTime: () => number;
  getMember: () => CommandContext['member'];
}

/** The server rejects a longer text, and half of a surrogate pair. */
function truncateText(text: string): string {
  if (text.length <= TEXT_MAX_LENGTH) return text;
  return `${text.slice(0, TEXT_MAX_LENGTH - 1).replace(/[\ud800-\udbff]$/, '')}…`;
}

export function createEntryWriter(dependencies: EntryWriterDependencies): EntryWriter {
  const { cache, clock, incidents, queue, syncPosition, createId, getDeviceTime, getMember } =
    dependencies;

  const getDeviceTimestamp = (): string => new Date(getDeviceTime()).toISOString();

  /** An entry must sort after every entry that its author saw, whatever the clocks say. */
  function getNextTimestamp(state: IncidentState): string {
    const latestEntry = state.entries.at(-1);
    const earliestTime = latestEntry ? Date.parse(latestEntry.at) + 1 : 0;
    return new Date(Math.max(clock.getTime(), earliestTime)).toISOString();
  }

  function queueDraft(incidentId: string, draft: EntryDraft | null, at: string): LogEntry | null {
    if (!draft) return null;
    const id = draft.id ?? createId();
    if (incidents.hasEntry(incidentId, id) || queue.has(id)) return null;

    const entry: LogEntry = {
      ...draft,
      id,
      incidentId,
      text: truncateText(draft.text),
      at: draft.at ?? at,
      deviceTime: getDeviceTimestamp(),
      memberId: getMember().id,
      baseSequence: syncPosition.getSequence(),
    };
    queue.appendEntry(entry);
    return entry;
  }

  function queueCommand<Input>(
    state: IncidentState,
    command: Command<Input>,
    input: Input,
  ): LogEntry | null {
    const at = getNextTimestamp(state);
    const draft = command(state, input, {
      at,
      deviceTime: getDeviceTimestamp(),
      member: getMember(),
      createId,
    });
    return queueDraft(state.incidentId, draft, at);
  }

  return {
    runCommand(incidentId, command, input) {
      const state = incidents.loadState(incidentId);
      const entry = state ? queueCommand(state, command, input) : null;
      if (!entry) return null;
      if (!incidents.hasLocalWrites(incidentId)) {
        cache.updateSummary(incidentId, { hasLocalWrites: true });
      }
      incidents.addPendingEntry(entry);
      return entry;
    },
    startIncident(command, input) {
      const entry = queueCommand(reduceLogEntries(createId(), []), command, input);
      if (!entry) return null;
      cache.updateSummary(entry.incidentId, { isComplete: true, hasLocalWrites: true });
      incidents.addPendingEntry(entry);
      return entry;
    },
    writeAutomaticEntry(incidentId, draft) {
      const state = incidents.loadState(incidentId);
      const entry = state ? queueDraft(incidentId, draft, getNextTimestamp(state)) : null;
      if (entry) incidents.addPendingEntry(entry);
      return entry;
    },
  };
}
