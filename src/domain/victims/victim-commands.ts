import { createRecord, updateRecord } from '@/domain/log/changes';
import { getRecord } from '@/domain/log/records';
import type { Command, IncidentState } from '@/domain/log/types';

import { getNextTag, getVictim, type Victim } from './victims';

const DETAIL_NAMES = [
  'tag',
  'triage',
  'status',
  'location',
  'destination',
  'unitOnSceneId',
] as const;

export type VictimDetails = Pick<Victim, (typeof DETAIL_NAMES)[number]>;

export const NEW_VICTIM: Omit<VictimDetails, 'tag'> = {
  triage: null,
  status: 'found',
  location: '',
  destination: '',
  unitOnSceneId: null,
};

/** Returns the entries of `details` that differ from `current`. */
export function pickChangedDetails(
  current: VictimDetails,
  details: Partial<VictimDetails>,
): Partial<VictimDetails> {
  const changedNames = DETAIL_NAMES.filter(
    (name) => details[name] !== undefined && details[name] !== current[name],
  );
  return Object.fromEntries(changedNames.map((name) => [name, details[name]]));
}

/** Keeps triage and status in agreement on whether the victim is deceased. */
function alignDeceased(
  current: VictimDetails,
  edits: Partial<VictimDetails>,
): Partial<VictimDetails> {
  const details = pickChangedDetails(current, edits);
  if (details.status === 'deceased') return { ...details, triage: 'deceased' };
  if (details.triage === 'deceased') return { status: 'deceased', ...details };
  const isTagCorrected = details.triage !== undefined && current.status === 'deceased';
  return isTagCorrected ? { status: 'found', ...details } : details;
}

function describeDetails(state: IncidentState, details: Partial<VictimDetails>): string[] {
  const { tag, triage, status, location, destination, unitOnSceneId } = details;
  const callSign = getRecord(state, 'unitOnScene', unitOnSceneId ?? null)?.callSign;
  return [
    tag !== undefined && `tag changed to ${tag}`,
    triage !== undefined && triage !== status && (triage ? `triaged ${triage}` : 'triage cleared'),
    status !== undefined && status,
    location !== undefined && (location ? `at ${location}` : 'location cleared'),
    destination !== undefined &&
      (destination ? `destination ${destination}` : 'destination cleared'),
    unitOnSceneId !== undefined && (callSign ? `with ${callSign}` : 'no unit assigned'),
  ].filter((description) => description !== false);
}

/** The id is random, never derived from the tag, so equal tags cannot merge two victims. */
export const addVictim: Command<Partial<VictimDetails>> = (state, input, { at, createId }) => {
  const tag = input.tag || getNextTag(state);
  const details = alignDeceased({ ...NEW_VICTIM, tag }, { ...input, tag });
  return {
    kind: 'victimAdded',
    text: [`Victim ${tag} found`, ...describeDetails(state, details)].join(', '),
    changes: [
      createRecord(state, 'victim', createId(), { tag, status: 'found', foundAt: at, ...details }),
    ],
  };
};

/** Writes only the details that differ, so another device's edit to the others survives. */
export const updateVictim: Command<{ victimId: string } & Partial<VictimDetails>> = (
  state,
  { victimId, ...input },
) => {
  const victim = getVictim(state, victimId);
  if (!victim) return null;

  const details = pickChangedDetails(victim, alignDeceased(victim, input));
  const descriptions = describeDetails(state, details);
  if (descriptions.length === 0) return null;
  return {
    kind: 'victimUpdated',
    text: `Victim ${victim.label} ${descriptions.join(', ')}`,
    changes: [updateRecord('victim', victimId, details)],
  };
};
