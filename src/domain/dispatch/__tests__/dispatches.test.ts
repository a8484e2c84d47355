import { buildIncident, getTimestamp, runCommand } from '@dev/testing/builders/incident';
import { buildTemplate } from '@dev/testing/builders/template';

import type { IncidentState, RecordFields } from '@/domain/log/types';

import { chooseTemplate, isNewDispatch } from '../dispatches';
import { findNearbyIncident } from '../nearby-incident';

const NOW = Date.parse(getTimestamp(5));
const PIN = { lat: 42.37, lon: -71.1 };
const NO_LOCATION = { address: '', lat: null, lon: null };

function buildDispatch(fields: RecordFields<'incident'> = {}): IncidentState {
  return buildIncident({ source: 'cad', type: '69D05', icMemberId: null, icName: null, ...fields });
}

describe('isNewDispatch', () => {
  it('holds for a dispatch with no IC', () => {
    expect(isNewDispatch(buildDispatch(), NOW)).toBe(true);
  });

  it('ends when someone takes command', () => {
    expect(isNewDispatch(buildDispatch({ icName: 'BC Morgan' }), NOW)).toBe(false);
  });

  it('ends after 15 minutes', () => {
    expect(isNewDispatch(buildDispatch(), Date.parse(getTimestamp(15)))).toBe(false);
  });
});

describe('chooseTemplate', () => {
  const template = buildTemplate({ incidentType: 'Commercial fire', parIntervalMin: 10 });

  it("gives the incident the template's name and limits in one entry", () => {
    const state = runCommand(buildDispatch(), chooseTemplate, { template });

    expect(state.incident).toMatchObject({ type: 'Commercial fire', parIntervalMin: 10 });
    expect(state.entries.slice(1)).toMatchObject([
      { text: 'Commercial fire template chosen for 69D05' },
    ]);
  });

  it('writes nothing on a second tap', () => {
    const state = runCommand(buildDispatch(), chooseTemplate, { template });

    expect(runCommand(state, chooseTemplate, { template })).toBe(state);
  });
});

describe('findNearbyIncident', () => {
  it.each([
    ['418 alder st.', 'sameAddress'],
    ['418 Alder', 'sameAddress'],
    ['418 ALDER STREET, Riverton', 'sameAddress'],
    ['41 Alder Street', undefined],
    ['418 Alder Avenue', undefined],
    ['418', undefined],
  ])('compares "%s" with 418 Alder Street: %s', (address, expected) => {
    expect(findNearbyIncident([buildIncident()], { ...NO_LOCATION, address }, NOW)?.reason).toBe(
      expected,
    );
  });

  it.each([
    [42.372, 'distance'],
    [42.373, undefined],
  ])('compares a pin at latitude %f with one at 42.37: %s', (lat, expected) => {
    expect(
      findNearbyIncident([buildIncident(PIN)], { address: '', lat, lon: PIN.lon }, NOW)?.reason,
    ).toBe(expected);
  });

  it('offers a dispatch that has no IC when no location is entered', () => {
    expect(findNearbyIncident([buildDispatch()], NO_LOCATION, NOW)?.reason).toBe('unclaimed');
  });

  it('does not match two incidents that both lack an address', () => {
    expect(findNearbyIncident([buildIncident({ address: '' })], NO_LOCATION, NOW)).toBeNull();
  });

  it.each([{ status: 'closed' }, { isSimulation: true }] as const)(
    'ignores an incident with %o',
    (fields) => {
      expect(
        findNearbyIncident([buildIncident({ ...PIN, ...fields })], { address: '', ...PIN }, NOW),
      ).toBeNull();
    },
  );
});
