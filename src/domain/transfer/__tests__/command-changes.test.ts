import { FIREFIGHTER, OFFICER } from '@dev/testing/builders/department';
import {
  buildIncident,
  getTimestamp,
  mergeStates,
  runCommand,
} from '@dev/testing/builders/incident';

import { assumeCommand, recordRadioTransfer } from '../command-changes';

describe('assumeCommand', () => {
  it('makes an officer the IC and logs who had command', () => {
    const state = runCommand(buildIncident(), assumeCommand, undefined, { member: OFFICER });

    expect(state.incident).toMatchObject({ icMemberId: OFFICER.id, icName: 'Capt Shaw' });
    expect(state.entries.at(-1)?.text).toBe('Capt Shaw assumed command from BC Morgan');
  });

  it('does nothing for a firefighter while there is an IC', () => {
    const state = buildIncident();

    expect(runCommand(state, assumeCommand, undefined, { member: FIREFIGHTER })).toBe(state);
  });

  it('lets a firefighter take a vacant command', () => {
    const state = buildIncident({ icMemberId: null, icName: null });

    expect(
      runCommand(state, assumeCommand, undefined, { member: FIREFIGHTER }).incident.icName,
    ).toBe('FF Bell');
  });
});

describe('recordRadioTransfer', () => {
  it('clears the IC member for someone who is not on the roster', () => {
    const state = runCommand(buildIncident(), recordRadioTransfer, {
      name: ' Chief Okafor ',
      memberId: null,
    });

    expect(state.incident).toMatchObject({ icMemberId: null, icName: 'Chief Okafor' });
  });

  it('leaves one IC, the later, when another device assumed command offline', () => {
    const state = buildIncident();
    const assumed = runCommand(state, assumeCommand, undefined, {
      member: OFFICER,
      at: getTimestamp(5),
    });
    const transferred = runCommand(
      state,
      recordRadioTransfer,
      { name: 'Chief Okafor', memberId: null },
      { at: getTimestamp(6) },
    );

    expect(mergeStates(transferred, assumed).incident).toMatchObject({
      icMemberId: null,
      icName: 'Chief Okafor',
    });
  });
});
