import { defineFakeRoute, FakeApiError } from '@dev/fake-server/route';
import { FIREFIGHTER } from '@dev/testing/builders/department';
import { buildHydrant, buildMapServer } from '@dev/testing/builders/map';
import { enterText, pressControl } from '@dev/testing/interactions';
import { advanceApp, type RenderAppOptions } from '@dev/testing/render-app';
import { renderScreen } from '@dev/testing/render-screen';
import { screen } from '@testing-library/react-native';

import type { HydrantPreview, PreviewHydrantsData } from '@/api/generated/types.gen';

import { HydrantsSection } from '../hydrants-section';

const PREVIEW_WITHOUT_FLOWS: HydrantPreview = {
  format: 'geojson',
  columns: [],
  mapping: {
    lat: 'Y',
    lon: 'X',
    gpm: null,
    label: null,
    address: null,
    status: null,
    comments: [],
  },
  rowCount: 2,
  validCount: 0,
  missingFlowCount: 2,
  rowErrors: [1, 2].map((lineNumber) => ({
    lineNumber,
    code: 'missingFlow',
    message: '',
    value: '',
  })),
  rejectionCode: 'tooManyBadRows',
  canImportUntested: true,
};

function renderHydrants(options: RenderAppOptions = {}) {
  const hydrants = [buildHydrant(), buildHydrant({ label: 'H-42', address: '9 Birch Street' })];
  return renderScreen(HydrantsSection, { server: buildMapServer({ hydrants }), ...options });
}

describe('the list', () => {
  it('finds a hydrant by its address', async () => {
    await renderHydrants();

    await enterText('Search label, address or comment', 'birch');

    expect(screen.getByText(/^H-42/)).toBeOnTheScreen();
    expect(screen.queryByText(/^H-41/)).toBeNull();
  });

  it('marks a hydrant out of service, sending only that field', async () => {
    const app = await renderHydrants();

    await pressControl(/^H-41/);
    await pressControl(/^In service/, 'switch');
    await pressControl('Save');

    expect(screen.getByText('H-41 · Out of service')).toBeOnTheScreen();
    expect(app.server.listRequests('PATCH', '/hydrants/{hydrantId}')[0]?.body).toEqual({
      isInService: false,
    });
  });

  it('keeps what was typed when a save fails', async () => {
    const app = await renderHydrants();
    app.server.injectFault('PATCH', '/hydrants/{hydrantId}', 'networkError');
    await pressControl(/^H-41/);
    await enterText('Comment', 'Leaking cap');

    await pressControl('Save');

    expect(screen.getByText(/^Can’t reach the server/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Leaking cap')).toBeOnTheScreen();
  });

  it('offers a member no import', async () => {
    await renderHydrants({ member: FIREFIGHTER });

    expect(screen.queryByLabelText('Import')).toBeNull();
  });
});

describe('importing', () => {
  it('is disabled offline, with the reason', async () => {
    const app = await renderHydrants();

    await app.setConnected(false);

    expect(screen.getByLabelText('Import')).toBeDisabled();
    expect(screen.getByText(/needs a connection/)).toBeOnTheScreen();
  });

  it('refuses a file over 5 MB without sending it', async () => {
    const app = await renderHydrants();
    app.adapters.documentPicker.selectFile('state.csv', 5 * 1024 * 1024 + 1);

    await pressControl('Import');

    expect(screen.getByText(/state.csv is over the 5 MB limit/)).toBeOnTheScreen();
    expect(app.server.listRequests('POST', '/hydrants/preview')).toEqual([]);
  });

  it('names the line of a file that cannot be read', async () => {
    const app = await renderHydrants();
    const rowErrors = [{ lineNumber: 7, message: '' }];
    app.server.injectFault(
      'POST',
      '/hydrants/preview',
      new FakeApiError(422, 'fileHasBrokenQuote', { rowErrors }),
    );
    app.adapters.documentPicker.selectFile('hydrants.csv');

    await pressControl('Import');

    expect(screen.getByText(/^Line 7 has an unclosed/)).toBeOnTheScreen();
  });

  it('allows a file with no flows only once it is marked untested', async () => {
    const app = await renderHydrants();
    app.server.addRoutes(
      defineFakeRoute<PreviewHydrantsData, HydrantPreview>({
        method: 'POST',
        url: '/hydrants/preview',
        handle: () => PREVIEW_WITHOUT_FLOWS,
      }),
    );
    app.adapters.documentPicker.selectFile('dry.geojson');
    await pressControl('Import');
    await advanceApp(100);
    expect(screen.getByText('Feature 2')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Import 2 hydrants')).toBeNull();

    await pressControl(/^Import these as untested/, 'checkbox');

    expect(screen.getByLabelText('Import 2 hydrants')).toBeEnabled();
  });
});
