import { buildMapServer, SCENE } from '@dev/testing/builders/map';
import { enterText, pressControl } from '@dev/testing/interactions';
import { advanceApp } from '@dev/testing/render-app';
import { renderScreen } from '@dev/testing/render-screen';
import { screen } from '@testing-library/react-native';
import { useState } from 'react';

import { LocationField } from '../location-field';
import type { LocationValue } from '../use-location-input';

const SCENE_TEXT = '40.00000, -100.00000';

function LocationForm() {
  const [value, setValue] = useState<LocationValue>({ address: '', lat: null, lon: null });
  return <LocationField value={value} onChange={setValue} />;
}

function renderField() {
  const addresses = [{ address: '418 Alder Street', source: 'overlay' as const, ...SCENE }];
  return renderScreen(LocationForm, { server: buildMapServer({ addresses }) });
}

async function typeAddress(address: string) {
  await enterText('Address', address);
  await advanceApp(300);
  await advanceApp(100);
}

it('sets the pin only when a suggestion is chosen, not from a partial address', async () => {
  await renderField();

  await typeAddress('418 Al');
  expect(screen.queryByText(SCENE_TEXT)).toBeNull();
  await pressControl('418 Alder Street');

  expect(screen.getByText(SCENE_TEXT)).toBeOnTheScreen();
});

it("drops the old address's pin, and asks for one, when the address changes to an unknown one", async () => {
  await renderField();
  await typeAddress('418 Alder Street');
  expect(screen.getByText(SCENE_TEXT)).toBeOnTheScreen();

  await typeAddress('419 Alder Street');

  expect(screen.queryByText(SCENE_TEXT)).toBeNull();
  expect(screen.getByText(/Drop a pin to put it on the map/)).toBeOnTheScreen();
});

it("keeps the device's position when an address is typed afterwards", async () => {
  const app = await renderField();
  app.adapters.location.setResult({ status: 'granted', position: { lat: 41, lon: -101 } });
  await pressControl('Use my location');

  await typeAddress('418 Alder Street');

  expect(screen.getByText('41.00000, -101.00000')).toBeOnTheScreen();
});

it('asks for the address when location is denied', async () => {
  const app = await renderField();
  app.adapters.location.setResult({ status: 'denied' });

  await pressControl('Use my location');

  expect(screen.getByText(/Location access is off.*Type the address/)).toBeOnTheScreen();
});

it('says that addresses cannot be looked up offline', async () => {
  const app = await renderField();
  await app.setConnected(false);

  await typeAddress('418 Alder Street');

  expect(screen.getByText(/can’t be looked up right now/)).toBeOnTheScreen();
});
