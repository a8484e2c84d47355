import {
  buildIncident,
  getTimestamp,
  mergeStates,
  runCommand,
} from '@dev/testing/builders/incident';
import { buildIncidentWithTasks, getUnit, withUnit } from '@dev/testing/builders/units';

import { addVictim, updateVictim } from '../victim-commands';
import { countVictims, getNextTag, listVictims } from '../victims';

function buildIncidentWithVictim() {
  const state = runCommand(withUnit(buildIncidentWithTasks(), 'Medic 1'), addVictim, {
    triage: 'immediate',
  });
  return { state, victimId: listVictims(state)[0]?.id ?? '' };
}

describe('addVictim', () => {
  it('logs the tag and triage', () => {
    expect(buildIncidentWithVictim().state.entries.at(-1)?.text).toBe(
      'Victim V1 found, triaged immediate',
    );
  });

  it('continues after the highest tag', () => {
    expect(getNextTag(runCommand(buildIncident(), addVictim, { tag: 'v7' }))).toBe('V8');
  });

  it('gives a black-tagged victim the deceased status', () => {
    expect(
      listVictims(runCommand(buildIncident(), addVictim, { triage: 'deceased' })),
    ).toMatchObject([{ status: 'deceased' }]);
  });

  it('keeps both victims when two offline devices issue the same tag', () => {
    const state = buildIncident();
    const first = runCommand(state, addVictim, { triage: 'immediate' });
    const second = runCommand(state, addVictim, { triage: 'minor' }, { at: getTimestamp(1) });

    const merged = mergeStates(second, first);

    expect(listVictims(merged)).toMatchObject([
      { label: 'V1', triage: 'immediate' },
      { label: 'V1 (2)', triage: 'minor' },
    ]);
    expect(getNextTag(merged)).toBe('V3');
  });
});

describe('updateVictim', () => {
  it('logs every changed detail in one entry', () => {
    const { state, victimId } = buildIncidentWithVictim();
    const unitOnSceneId = getUnit(state, 'Medic 1').id;

    const next = runCommand(state, updateVictim, {
      victimId,
      status: 'transported',
      destination: 'Mercy General',
      unitOnSceneId,
    });

    expect(next.entries.at(-1)?.text).toBe(
      'Victim V1 transported, destination Mercy General, with Medic 1',
    );
  });

  it('writes nothing when the status is already set', () => {
    const { state, victimId } = buildIncidentWithVictim();

    expect(runCommand(state, updateVictim, { victimId, status: 'found' })).toBe(state);
  });

  it('moves a victim who died to the deceased total', () => {
    const { state, victimId } = buildIncidentWithVictim();

    const next = runCommand(state, updateVictim, { victimId, status: 'deceased' });

    expect([countVictims(next, 'immediate'), countVictims(next, 'deceased')]).toEqual([0, 1]);
  });

  it('returns a victim who was black-tagged in error to those awaiting transport', () => {
    const state = runCommand(buildIncident(), addVictim, { triage: 'deceased' });

    const next = runCommand(state, updateVictim, {
      victimId: listVictims(state)[0]?.id ?? '',
      triage: 'immediate',
    });

    expect(listVictims(next)).toMatchObject([{ triage: 'immediate', status: 'found' }]);
  });

  it('keeps the edits of two offline devices to the same victim', () => {
    const { state, victimId } = buildIncidentWithVictim();
    const first = runCommand(
      state,
      updateVictim,
      { victimId, location: 'Floor 2' },
      { at: getTimestamp(1) },
    );
    const second = runCommand(
      state,
      updateVictim,
      { victimId, status: 'removed' },
      { at: getTimestamp(2) },
    );

    expect(listVictims(mergeStates(first, second))).toMatchObject([
      { location: 'Floor 2', status: 'removed' },
    ]);
    expect(listVictims(mergeStates(second, first))).toEqual(
      listVictims(mergeStates(first, second)),
    );
  });
});
