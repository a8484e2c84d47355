import { FIREFIGHTER, OFFICER } from '@dev/testing/builders/department';
import { buildHydrant, buildMapServer, buildPreplan } from '@dev/testing/builders/map';
import { pressControl } from '@dev/testing/interactions';
import type { RenderAppOptions } from '@dev/testing/render-app';
import { renderScreen } from '@dev/testing/render-screen';
import { createTestAdapters } from '@dev/testing/test-adapters';
import { screen } from '@testing-library/react-native';

import { OfflineMapSection } from '../offline-map-section';

function renderOfflineMap(options: RenderAppOptions = {}) {
  const server = buildMapServer({ hydrants: [buildHydrant()], preplans: [buildPreplan()] });
  server.database.mapboxAccessToken = 'pk.test';
  return renderScreen(OfflineMapSection, { server, member: OFFICER, ...options });
}

it('lists what the device holds', async () => {
  await renderOfflineMap();

  for (const text of ['1 hydrant', '1 pre-plan', 'No district map']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

it('does not count a plan that a full disk could not store', async () => {
  const adapters = createTestAdapters();
  adapters.files.isFull = true;

  await renderOfflineMap({ adapters });

  expect(screen.getByText('0 of 1 pre-plans')).toBeOnTheScreen();
});

it('downloads the district, and still has it after a restart', async () => {
  const app = await renderOfflineMap();

  await pressControl('Download district');
  await app.restart();

  expect(screen.getByText('District map')).toBeOnTheScreen();
});

it('says when the download fails', async () => {
  const app = await renderOfflineMap();
  app.adapters.map.isDownloadFailing = true;

  await pressControl('Download district');

  expect(screen.getByText(/^The download stopped/)).toBeOnTheScreen();
});

it('offers a member no download', async () => {
  await renderOfflineMap({ member: FIREFIGHTER });

  expect(screen.queryByLabelText('Download district')).toBeNull();
});
