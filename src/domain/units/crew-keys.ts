import type { PersonInput } from '@/domain/staffing/person-changes';

/** Ignores case, accents, punctuation and word order, as the server does for CAD's names. */
function getNameKey(name: string): string {
  const letters = name.normalize('NFKD').replace(/[\p{M}'’]/gu, '');
  const words: string[] = letters.toLowerCase().match(/[\p{L}\p{N}]+/gu) ?? [];
  return words.sort().join(' ');
}

/**
 * Returns the key from which the membership id of `crew[index]` derives: the member's id, else the
 * name, else the seat. Another device or CAD that lists the same person derives the same key.
 */
export function getCrewMemberKey(
  unitOnSceneId: string,
  crew: readonly PersonInput[],
  index: number,
): string {
  const { id, name } = crew[index] ?? {};
  if (id) return id;
  if (!name) return `${unitOnSceneId}:${index}`;
  const nameKey = getNameKey(name);
  const nameCount = crew
    .slice(0, index + 1)
    .filter((person) => person.name && getNameKey(person.name) === nameKey).length;
  return `${unitOnSceneId}:${nameKey}:${nameCount}`;
}
