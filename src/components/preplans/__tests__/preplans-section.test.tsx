import { FIREFIGHTER } from '@dev/testing/builders/department';
import { buildMapServer, buildPreplan } from '@dev/testing/builders/map';
import { enterText, pressControl } from '@dev/testing/interactions';
import { advanceApp } from '@dev/testing/render-app';
import { renderScreen } from '@dev/testing/render-screen';
import { screen } from '@testing-library/react-native';

import { PreplansSection } from '../preplans-section';

function buildServer() {
  return buildMapServer({ preplans: [buildPreplan()] });
}

it('says that a plan is not on the device, and opens it once the download succeeds', async () => {
  const server = buildServer();
  server.injectFault('GET', '/preplans/{preplanId}/file', 'networkError');
  const app = await renderScreen(PreplansSection, { server, member: FIREFIGHTER });
  await app.setConnected(false);
  await pressControl(/^Alder Apartments/);
  expect(screen.getByText('This plan isn’t on this device')).toBeOnTheScreen();

  await app.setConnected(true);
  await advanceApp(1_000);

  expect(screen.getByLabelText('Alder Apartments, PDF')).toBeOnTheScreen();
});

it('shows an edited hazard note in the list', async () => {
  await renderScreen(PreplansSection, { server: buildServer() });
  await pressControl(/^Alder Apartments/);
  await pressControl('Edit details');

  await enterText('Hazard note', 'Solar panels');
  await pressControl('Save');
  await pressControl('Close');

  expect(screen.getByText(/Solar panels/)).toBeOnTheScreen();
});

it('removes a deleted plan from the list and from the device', async () => {
  const app = await renderScreen(PreplansSection, { server: buildServer() });
  expect(await app.adapters.files.listNames()).toHaveLength(1);
  await pressControl(/^Alder Apartments/);

  await pressControl('Delete');
  await pressControl('Delete');

  expect(screen.getByText('No pre-plans yet')).toBeOnTheScreen();
  expect(await app.adapters.files.listNames()).toEqual([]);
});

it('asks where a new plan is before uploading it', async () => {
  const app = await renderScreen(PreplansSection, { server: buildServer() });
  app.adapters.documentPicker.selectFile('School.pdf');
  await pressControl('Upload');
  await pressControl(/^Building plan/);

  await pressControl('Upload');

  expect(screen.getByText(/^Enter the address or set a pin/)).toBeOnTheScreen();
});
