import { buildIncidentWithTasks, withUnit } from '@dev/testing/builders/units';

import { getShortCallSign } from '../short-call-signs';

function listShortCallSigns(callSigns: string[]): string[] {
  const state = callSigns.reduce(
    (previous, callSign) => withUnit(previous, callSign),
    buildIncidentWithTasks(),
  );
  return callSigns.map((callSign) => getShortCallSign(state, callSign));
}

it('uses initials when they are distinct', () => {
  expect(listShortCallSigns(['Engine 1', 'Engine 2', 'Brush 1'])).toEqual(['E1', 'E2', 'B1']);
});

it('adds letters only to the call signs that share their initials', () => {
  expect(listShortCallSigns(['Battalion 1', 'Brush 1', 'Engine 1'])).toEqual(['Ba1', 'Br1', 'E1']);
});

it('keeps call signs whole when three letters do not tell them apart', () => {
  expect(listShortCallSigns(['Rescue 1', 'Reserve 1'])).toEqual(['Rescue 1', 'Reserve 1']);
});
