import { createMMKV } from 'react-native-mmkv';

import { createNativeStorage } from '../native';

jest.mock('react-native-mmkv', () => ({ createMMKV: jest.fn() }));

it('opens MMKV so that a checksum error does not discard the queue', () => {
  createNativeStorage();

  expect(createMMKV).toHaveBeenCalledWith({ id: 'bugle', recoveryStrategy: 'recover-on-error' });
});
