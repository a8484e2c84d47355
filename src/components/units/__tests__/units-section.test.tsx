import { FIREFIGHTER, OFFICER } from '@dev/testing/builders/department';
import { buildRosterUnit } from '@dev/testing/builders/settings';
import { enterText, pressControl } from '@dev/testing/interactions';
import { advanceApp } from '@dev/testing/render-app';
import { renderScreen } from '@dev/testing/render-screen';
import { screen } from '@testing-library/react-native';

import { UnitsSection } from '../units-section';

it('says what to do when there are no units', async () => {
  await renderScreen(UnitsSection);

  expect(screen.getByText('No units yet')).toBeOnTheScreen();
});

it('gives units with the same initial and number different abbreviations', async () => {
  const units = ['Battalion 1', 'Brush 1'].map((callSign) => buildRosterUnit({ callSign }));
  await renderScreen(UnitsSection, { settings: { units } });

  expect(screen.getByText('Ba1', { includeHiddenElements: true })).toBeOnTheScreen();
  expect(screen.getByText('Br1', { includeHiddenElements: true })).toBeOnTheScreen();
});

it('creates a unit with its type and default crew', async () => {
  const { server } = await renderScreen(UnitsSection);

  await pressControl('Add unit');
  await enterText('Call sign', ' Tender 2 ');
  await pressControl('Tender', 'radio');
  await pressControl(/Choose crew/);
  await pressControl('Sam Bell', 'checkbox');
  await pressControl('Done');
  await pressControl('Save');

  expect(server.database.settings.units).toMatchObject([
    { callSign: 'Tender 2', type: 'tender', defaultCrewMemberIds: [FIREFIGHTER.id] },
  ]);
});

it.each([
  ['Truck 3', 'Ladder'],
  ['Brush truck 2', 'Brush'],
  ['Battalion 1', 'Chief'],
])('suggests a type for the call sign %s', async (callSign, expectedType) => {
  await renderScreen(UnitsSection);
  await pressControl('Add unit');

  await enterText('Call sign', callSign);

  expect(screen.getByRole('radio', { name: expectedType })).toBeChecked();
});

it('keeps a chosen type when the call sign names another', async () => {
  await renderScreen(UnitsSection);
  await pressControl('Add unit');
  await pressControl('Other', 'radio');

  await enterText('Call sign', 'Truck 3');

  expect(screen.getByRole('radio', { name: 'Other' })).toBeChecked();
});

it.each([
  ['   ', 'Enter the unit’s call sign.'],
  ['engine 1', 'Another unit already has this call sign.'],
  ['E'.repeat(41), 'Use 40 characters or fewer.'],
])('keeps the call sign "%s" and says why it is invalid', async (callSign, expectedError) => {
  await renderScreen(UnitsSection, { settings: { units: [buildRosterUnit()] } });

  await pressControl('Add unit');
  await enterText('Call sign', callSign);
  await pressControl('Save');

  expect(screen.getByText(expectedError)).toBeOnTheScreen();
  expect(screen.getByLabelText('Call sign')).toHaveDisplayValue(callSign);
});

it("keeps another admin's edit to a different field", async () => {
  const unit = buildRosterUnit();
  const { server } = await renderScreen(UnitsSection, { settings: { units: [unit] } });
  await pressControl(/Engine 1/);
  server.database.settings.units = [{ ...unit, capacity: 6 }];
  await advanceApp(0, () => server.database.notifyResourceChanged('settings'));

  await pressControl('Retired', 'switch');
  await pressControl('Save');

  expect(server.database.settings.units).toMatchObject([{ capacity: 6, isRetired: true }]);
});

it('lists a unit added offline, and uploads it after a restart and reconnection', async () => {
  const app = await renderScreen(UnitsSection);
  await app.setConnected(false);
  await pressControl('Add unit');
  await enterText('Call sign', 'Brush 4');
  await pressControl('Save');
  expect(screen.getByText('Brush 4')).toBeOnTheScreen();

  const restartedApp = await app.restart();
  await restartedApp.setConnected(true);

  expect(app.server.database.settings.units).toMatchObject([{ callSign: 'Brush 4' }]);
});

it('shows an officer the list with no way to change it', async () => {
  await renderScreen(UnitsSection, { member: OFFICER, settings: { units: [buildRosterUnit()] } });

  expect(screen.getByText('Engine 1')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Add unit|Engine 1/ })).toBeNull();
});
