import { lockAsync, OrientationLock } from 'expo-screen-orientation';

import { nativeOrientation } from '../native';

jest.mock('expo-screen-orientation', () => ({
  ...jest.requireActual<object>('expo-screen-orientation'),
  lockAsync: jest.fn(),
}));

it.each([
  ['landscape', OrientationLock.LANDSCAPE],
  ['portrait', OrientationLock.PORTRAIT_UP],
] as const)('locks the screen to %s', async (orientation, expected) => {
  await nativeOrientation.lock(orientation);

  expect(lockAsync).toHaveBeenLastCalledWith(expected);
});
