import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { nativeKeepAwake } from '../native';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

it('activates and deactivates under the given tag', async () => {
  await nativeKeepAwake.activate('dashboard');
  await nativeKeepAwake.deactivate('dashboard');

  expect(activateKeepAwakeAsync).toHaveBeenCalledWith('dashboard');
  expect(deactivateKeepAwake).toHaveBeenCalledWith('dashboard');
});
