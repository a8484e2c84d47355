import * as SecureStore from 'expo-secure-store';

import { nativeSecureStore } from '../native';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

describe('native secure store', () => {
  it('stores items so that they can be read while the device is locked', async () => {
    await nativeSecureStore.setItem('sessionToken', 'secret');

    expect(SecureStore.setItemAsync).toHaveBeenCalledWith('sessionToken', 'secret', {
      keychainAccessible: 1,
    });
  });

  it('does not report a failed read as an absent item', async () => {
    jest
      .mocked(SecureStore.getItemAsync)
      .mockRejectedValue(new Error('User interaction is not allowed'));

    await expect(nativeSecureStore.getItem('sessionToken')).rejects.toThrow();
  });
});
