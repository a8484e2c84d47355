import { buildIncident, getTimestamp, runCommand } from '@dev/testing/builders/incident';
import { buildIncidentWithTasks, getUnit, withUnit } from '@dev/testing/builders/units';

import { addTask } from '@/domain/incidents/edit-incident';
import { declareMayday } from '@/domain/mayday/mayday-commands';

import { deployRit, isRitMissing } from '../rit';

const inside = withUnit(buildIncidentWithTasks(), 'Engine 1', { task: 'Fire attack' });
const covered = withUnit(inside, 'Engine 4', { task: 'RIT' });
const unitOnSceneId = getUnit(covered, 'Engine 4').id;

it('warns when a crew is in the hazard zone with no RIT', () => {
  expect(isRitMissing(inside)).toBe(true);
});

it('does not warn while a RIT stands by', () => {
  expect(isRitMissing(covered)).toBe(false);
});

it('does not warn while everyone is outside', () => {
  expect(
    isRitMissing(withUnit(buildIncidentWithTasks(), 'Engine 1', { task: 'Water supply' })),
  ).toBe(false);
});

it('does not warn when the template has no RIT task', () => {
  const crash = runCommand(buildIncident(), addTask, { name: 'Extrication', isHighRisk: true });

  expect(isRitMissing(withUnit(crash, 'Rescue 1', { task: 'Extrication' }))).toBe(false);
});

it('warns when the RIT itself has a Mayday', () => {
  expect(isRitMissing(runCommand(covered, declareMayday, { crewId: unitOnSceneId }))).toBe(true);
});

it('puts a deployed RIT in the hazard zone on a new timer', () => {
  const state = runCommand(covered, deployRit, { unitOnSceneId }, { at: getTimestamp(12) });

  expect(getUnit(state, 'Engine 4')).toMatchObject({
    task: { name: 'RIT deployed' },
    isInHazardZone: true,
    timerStartedAt: getTimestamp(12),
  });
});

it('warns again once the RIT is deployed', () => {
  expect(isRitMissing(runCommand(covered, deployRit, { unitOnSceneId }))).toBe(true);
});
