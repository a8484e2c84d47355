import { notificationAsync } from 'expo-haptics';

import { nativeHaptics } from '../native';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(() => Promise.reject(new Error('Haptics are unavailable'))),
}));

it('plays the notification type, and tolerates a device with no haptic engine', () => {
  nativeHaptics.play('error');

  expect(notificationAsync).toHaveBeenCalledWith('error');
});
