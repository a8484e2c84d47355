import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';

import { excludeDataFromBackup } from '../backup';

jest.mock('react-native-blob-util', () => ({
  fs: { dirs: { DocumentDir: '/app/Documents' } },
  ios: { excludeFromBackupKey: jest.fn() },
}));

it('excludes the document directory from backups, on iOS only', async () => {
  await excludeDataFromBackup();

  const expectedCalls = Platform.OS === 'ios' ? [['/app/Documents']] : [];
  expect(jest.mocked(BlobUtil.ios.excludeFromBackupKey).mock.calls).toEqual(expectedCalls);
});
