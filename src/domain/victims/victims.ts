import { listRecords } from '@/domain/log/records';
import type { IncidentRecord, IncidentState } from '@/domain/log/types';
import { memoizeByState } from '@/domain/units/memoize-by-state';

type VictimRecord = IncidentRecord<'victim'>;

export type Triage = NonNullable<VictimRecord['triage']>;
type VictimStatus = VictimRecord['status'];

export interface Victim extends VictimRecord {
  /** The tag, with a number after it when an earlier victim has the same tag: "V3 (2)". */
  label: string;
}

export const TRIAGE_LEVELS: readonly Triage[] = ['immediate', 'delayed', 'minor', 'deceased'];

export const VICTIM_STATUSES: readonly VictimStatus[] = [
  'found',
  'removed',
  'treated',
  'transported',
  'deceased',
];

const AUTOMATIC_TAG_PATTERN = /^V(\d{1,6})$/i;

/** Lists victims in the order they were added. Two offline devices can issue the same tag. */
export const listVictims = memoizeByState((state): readonly Victim[] => {
  const countsByTag = new Map<string, number>();
  return listRecords(state, 'victim').map((victim) => {
    const tagKey = victim.tag.toUpperCase();
    const tagCount = (countsByTag.get(tagKey) ?? 0) + 1;
    countsByTag.set(tagKey, tagCount);
    return { ...victim, label: tagCount === 1 ? victim.tag : `${victim.tag} (${tagCount})` };
  });
});

export function getVictim(state: IncidentState, victimId: string): Victim | undefined {
  return listVictims(state).find(({ id }) => id === victimId);
}

export function getNextTag(state: IncidentState): string {
  const victims = listRecords(state, 'victim');
  const numbers = victims.map(({ tag }) => Number(AUTOMATIC_TAG_PATTERN.exec(tag)?.[1] ?? 0));
  return `V${Math.max(victims.length, ...numbers) + 1}`;
}

export function countVictims(state: IncidentState, triage: Triage): number {
  return listRecords(state, 'victim').filter((victim) => victim.triage === triage).length;
}

/** A victim is on scene, and alive, until transported. */
export function isAwaitingTransport({ status }: VictimRecord): boolean {
  return status !== 'transported' && status !== 'deceased';
}

/** The status that normally follows, or null when the victim's status is final. */
export function getNextStatus(victim: VictimRecord): VictimStatus | null {
  if (!isAwaitingTransport(victim)) return null;
  return VICTIM_STATUSES[VICTIM_STATUSES.indexOf(victim.status) + 1] ?? null;
}
