import { DEPARTMENT, FIREFIGHTER, OFFICER } from '@dev/testing/builders/department';
import { buildPlatoon, buildRosterUnit, buildShift } from '@dev/testing/builders/settings';
import { enterText, pressControl } from '@dev/testing/interactions';
import { type RenderAppOptions, type RenderedApp } from '@dev/testing/render-app';
import { renderScreen } from '@dev/testing/render-screen';
import { screen } from '@testing-library/react-native';

import { ShiftsSection } from '../shifts-section';

function renderShifts(options: RenderAppOptions = {}): Promise<RenderedApp> {
  return renderScreen(ShiftsSection, { now: '2027-01-10T12:00:00Z', ...options });
}

async function generateDefaultRotation(): Promise<void> {
  await pressControl('Generate rotation');
  await pressControl('Generate');
}

const UNIT = buildRosterUnit();
const PLATOON = buildPlatoon({ assignments: [{ memberId: OFFICER.id, unitId: UNIT.id }] });
const STAFFED_SETTINGS = {
  units: [UNIT],
  platoons: [PLATOON],
  shifts: [buildShift({ platoonId: PLATOON.id })],
};

it('fills the calendar with a 48/96 rotation', async () => {
  await renderShifts();

  await pressControl('Generate rotation');
  await pressControl('48/96', 'radio');
  await pressControl('Generate');

  expect(screen.getByLabelText('Monday, January 11, A shift')).toBeOnTheScreen();
  expect(screen.getByLabelText('Tuesday, January 12, B shift')).toBeOnTheScreen();
});

it("replaces an earlier rotation's shifts and reuses its platoons", async () => {
  const { server } = await renderShifts();
  await generateDefaultRotation();

  await pressControl('Generate rotation');
  await pressControl('Kelly', 'radio');
  await pressControl('Generate');

  expect(server.database.settings.shifts).toHaveLength(365);
  expect(server.database.settings.platoons).toHaveLength(3);
});

it('explains an invalid custom pattern', async () => {
  await renderShifts();

  await pressControl('Generate rotation');
  await pressControl('Custom', 'radio');
  await enterText('Pattern', '24/72');
  await pressControl('Generate');

  expect(screen.getByRole('alert')).toHaveTextContent(/letters and dashes/);
});

it("reads a picked time in the department's time zone", async () => {
  const department = { ...DEPARTMENT, timezone: 'America/Chicago' };
  const { server } = await renderShifts({ settings: { ...STAFFED_SETTINGS, department } });

  await pressControl(/01:00 to Jan 11/);
  await pressControl('Ends, time: 01:00');
  await enterText('Ends, time', '09:30');
  await pressControl('Save');

  expect(server.database.settings.shifts).toMatchObject([{ end: '2027-01-11T15:30:00.000Z' }]);
});

it('refuses an end before the start', async () => {
  await renderShifts({ settings: STAFFED_SETTINGS });

  await pressControl(/07:00 to Jan 11/);
  await pressControl(/^Ends, date/);
  await enterText('Ends, date', '2027-01-09');
  await pressControl('Save');

  expect(screen.getByText('Set the end later than the start.')).toBeOnTheScreen();
});

it("changes one shift's crew and leaves the platoon's alone", async () => {
  const { server } = await renderShifts({ settings: STAFFED_SETTINGS });

  await pressControl(/^Crews/);
  await pressControl(/Engine 1/);
  await pressControl('Lee Shaw', 'checkbox');
  await pressControl('Sam Bell', 'checkbox');
  await pressControl('Done');
  await pressControl('Save');

  const { shifts, platoons } = server.database.settings;
  expect(shifts[0]?.assignments).toEqual([{ memberId: FIREFIGHTER.id, unitId: UNIT.id }]);
  expect(platoons).toEqual([PLATOON]);
});

describe('renaming a platoon', () => {
  async function renamePlatoon(previousLabel: string, label: string): Promise<void> {
    await pressControl(`Rename ${previousLabel}`);
    await enterText('Name', label);
    await pressControl('Save');
  }

  it('renames its shifts on the calendar while offline', async () => {
    const app = await renderShifts({ settings: STAFFED_SETTINGS });
    await app.setConnected(false);

    await renamePlatoon('A shift', 'Red shift');

    expect(screen.getByLabelText('Sunday, January 10, Red shift')).toBeOnTheScreen();
  });

  it('keeps the name of a shift that has its own', async () => {
    const shifts = [buildShift({ platoonId: PLATOON.id, label: 'Storm coverage' })];
    await renderShifts({ settings: { ...STAFFED_SETTINGS, shifts } });

    await renamePlatoon('A shift', 'Red shift');

    expect(screen.getByLabelText('Sunday, January 10, Storm coverage')).toBeOnTheScreen();
  });

  it('names the shifts of a later rotation', async () => {
    await renderShifts();
    await generateDefaultRotation();
    await renamePlatoon('A shift', 'Red shift');

    await generateDefaultRotation();

    expect(screen.getByLabelText('Sunday, January 10, Red shift')).toBeOnTheScreen();
  });

  it("refuses another platoon's name", async () => {
    await renderShifts();
    await generateDefaultRotation();

    await renamePlatoon('A shift', 'b SHIFT');

    expect(screen.getByRole('alert')).toHaveTextContent('Another shift already has this name.');
  });
});

it('shows a member the crews with no way to save', async () => {
  await renderShifts({ member: FIREFIGHTER, settings: STAFFED_SETTINGS });

  await pressControl(/^Crews/);

  expect(screen.getByText('Shaw')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
});
