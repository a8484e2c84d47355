import { getTimestamp, mergeStates, runCommand } from '@dev/testing/builders/incident';
import {
  buildHouseFire,
  getCrewIdByName,
  getLastText,
  withAccounted,
  withMayday,
  withMissing,
  withPar,
} from '@dev/testing/builders/safety';

import type { IncidentState } from '@/domain/log/types';
import { undoEntry } from '@/domain/log/undo-entry';

import { getCurrentPar } from '../current-par';
import { type MissingResolution, resolveMissing, updateMissing } from '../missing-commands';
import { listMissingCrews } from '../missing-crews';

const openPar = withPar(buildHouseFire());
const crewId = getCrewIdByName(openPar, 'Engine 1');

function getRowState(state: IncidentState): string | undefined {
  return getCurrentPar(state)?.rows.find(({ crew }) => crew.id === crewId)?.state;
}

function resolveCrew(
  state: IncidentState,
  resolution: MissingResolution,
  at?: string,
): IncidentState {
  return runCommand(state, resolveMissing, { crewId, resolution }, { at });
}

describe('Missing', () => {
  it('logs the crew with its last location and task', () => {
    expect(getLastText(withMissing(openPar, 'Engine 1'))).toBe(
      'Engine 1 marked missing (Floor 1, Fire attack)',
    );
  });

  it('opens one alert for a double tap', () => {
    const state = withMissing(openPar, 'Engine 1');
    expect(withMissing(state, 'Engine 1')).toBe(state);
  });

  it('can follow an Accounted', () => {
    expect(getRowState(withMissing(withAccounted(openPar, ['Engine 1']), 'Engine 1'))).toBe(
      'missing',
    );
  });

  it('logs the count and who is missing', () => {
    const state = runCommand(withMissing(openPar, 'Engine 1'), updateMissing, {
      crewId,
      presentCount: 2,
      missingNames: ['FF Kim'],
    });
    expect(getLastText(state)).toBe('Engine 1: 2 of 3 present, missing FF Kim');
  });

  it('cannot be undone', () => {
    const state = withMissing(openPar, 'Engine 1');
    expect(runCommand(state, undoEntry, { entryId: state.entries.at(-1)?.id ?? '' })).toBe(state);
  });

  it('survives a later Accounted from another device', () => {
    const merged = mergeStates(
      withMissing(openPar, 'Engine 1', getTimestamp(5)),
      withAccounted(openPar, ['Engine 1'], getTimestamp(6)),
    );
    expect(getRowState(merged)).toBe('missing');
  });

  it('carries over to the PAR that a Mayday starts', () => {
    expect(getRowState(withMayday(withMissing(openPar, 'Engine 1'), 'Ladder 1'))).toBe('missing');
  });

  it('combines two reports into the lowest count and every name', () => {
    const reportMissing = (presentCount: number, missingNames: string[]): IncidentState =>
      runCommand(withMissing(openPar, 'Engine 1'), updateMissing, {
        crewId,
        presentCount,
        missingNames,
      });
    expect(
      listMissingCrews(mergeStates(reportMissing(2, ['FF Kim']), reportMissing(1, ['FF Bell']))),
    ).toMatchObject([{ presentCount: 1, missingNames: ['FF Kim', 'FF Bell'] }]);
  });
});

describe('resolving Missing', () => {
  it('accounts for a crew that is found', () => {
    expect(getRowState(resolveCrew(withMissing(openPar, 'Engine 1'), 'found'))).toBe('accounted');
  });

  it('calls a crew again that was marked in error', () => {
    expect(getRowState(resolveCrew(withMissing(openPar, 'Engine 1'), 'markedInError'))).toBe(
      'pending',
    );
  });

  it('still asks a found crew for its count in a PAR that started after it went missing', () => {
    expect(
      getRowState(resolveCrew(withMayday(withMissing(openPar, 'Engine 1'), 'Ladder 1'), 'found')),
    ).toBe('pending');
  });

  it('leaves open a report that the resolving device had not seen', () => {
    const resolved = resolveCrew(
      withMissing(openPar, 'Engine 1', getTimestamp(5)),
      'found',
      getTimestamp(7),
    );
    expect(
      getRowState(mergeStates(resolved, withMissing(openPar, 'Engine 1', getTimestamp(6)))),
    ).toBe('missing');
  });
});
