import { updateRecord } from '@/domain/log/changes';
import type { Command, IncidentEntry, IncidentState } from '@/domain/log/types';

export const NOTE_MAX_LENGTH = 4000;
const EXCERPT_MAX_LENGTH = 60;

export const addNote: Command<{ text: string }> = (_state, { text }) => {
  const trimmedText = text.trim();
  return trimmedText ? { kind: 'note', text: trimmedText, changes: [] } : null;
};

export function isNoteDeleted(state: IncidentState, entryId: string): boolean {
  return Boolean(state.records.note.get(entryId)?.deletedAt);
}

function canDeleteNote(state: IncidentState, entry: IncidentEntry, memberId: string): boolean {
  return entry.kind === 'note' && entry.memberId === memberId && !isNoteDeleted(state, entry.id);
}

/** Cuts between code points, because the server rejects half of a surrogate pair. */
function getExcerpt(text: string): string {
  const characters = [...text.replace(/\s+/g, ' ')];
  const ellipsis = characters.length > EXCERPT_MAX_LENGTH ? '…' : '';
  return characters.slice(0, EXCERPT_MAX_LENGTH).join('') + ellipsis;
}

export const deleteNote: Command<{ entryId: string }> = (state, { entryId }, { at, member }) => {
  const entry = state.entries.find(({ id }) => id === entryId);
  if (!entry || !canDeleteNote(state, entry, member.id)) return null;
  return {
    kind: 'noteDeleted',
    text: `Note deleted: “${getExcerpt(entry.text)}”`,
    changes: [updateRecord('note', entryId, { deletedAt: at })],
  };
};
