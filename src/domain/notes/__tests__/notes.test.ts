import { OFFICER } from '@dev/testing/builders/department';
import {
  buildEntry,
  buildIncident,
  getTimestamp,
  runCommand,
} from '@dev/testing/builders/incident';

import { applyLogEntry } from '@/domain/log/reduce-log-entries';
import { undoEntry } from '@/domain/log/undo-entry';
import { addVictim } from '@/domain/victims/victim-commands';

import { listLatestEntries, listLogItems } from '../log-items';
import { addNote, deleteNote } from '../notes';

function buildIncidentWithNote(text = 'Smoke from the eaves') {
  const state = runCommand(buildIncident(), addNote, { text });
  return { state, entryId: state.entries.at(-1)?.id ?? '' };
}

describe('notes', () => {
  it('writes nothing for a blank note', () => {
    expect(buildIncidentWithNote(' \n').state.entries).toHaveLength(1);
  });

  it('keeps a deleted note in the log, marked as deleted', () => {
    const { state, entryId } = buildIncidentWithNote();

    const [deletion, note] = listLogItems(runCommand(state, deleteNote, { entryId }));

    expect(deletion?.entry.text).toBe('Note deleted: “Smoke from the eaves”');
    expect(note).toMatchObject({ entry: { text: 'Smoke from the eaves' }, withdrawal: 'deleted' });
  });

  it('leaves a deleted note out of the latest entries', () => {
    const { state, entryId } = buildIncidentWithNote();

    const entries = listLatestEntries(runCommand(state, deleteNote, { entryId }), 3);

    expect(entries.map(({ kind }) => kind)).toEqual(['noteDeleted', 'started']);
  });

  it('does not delete another member’s note', () => {
    const { state, entryId } = buildIncidentWithNote();

    expect(runCommand(state, deleteNote, { entryId }, { member: OFFICER })).toBe(state);
  });

  it('shortens a long note in its deletion entry without splitting an emoji', () => {
    const { state, entryId } = buildIncidentWithNote(`a${'🔥'.repeat(70)}`);

    expect(runCommand(state, deleteNote, { entryId }).entries.at(-1)?.text).toBe(
      `Note deleted: “a${'🔥'.repeat(59)}…”`,
    );
  });
});

describe('listLogItems', () => {
  it('marks an entry that was undone', () => {
    const added = runCommand(buildIncident(), addVictim, {});
    const state = runCommand(added, undoEntry, { entryId: added.entries.at(-1)?.id ?? '' });

    expect(listLogItems(state).map(({ withdrawal }) => withdrawal)).toEqual([null, 'undone', null]);
  });

  it('lists an entry of an unknown kind', () => {
    const state = applyLogEntry(
      buildIncident(),
      buildEntry({ kind: 'droneLaunched', at: getTimestamp(1) }),
    );

    expect(listLogItems(state)[0]).toMatchObject({
      group: 'command',
      entry: { kind: 'droneLaunched' },
    });
  });
});
