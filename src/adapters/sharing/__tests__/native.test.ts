import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { nativeSharing } from '../native';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

it('shares the latest bytes as a cache file with the given name', async () => {
  const sharedFile = { fileName: 'log.csv', mimeType: 'text/csv' };
  await nativeSharing.shareFile({ ...sharedFile, bytes: Uint8Array.of(1, 2) });

  await nativeSharing.shareFile({ ...sharedFile, bytes: Uint8Array.of(3) });

  const file = new File(Paths.cache, 'log.csv');
  expect(shareAsync).toHaveBeenLastCalledWith(file.uri, {
    mimeType: 'text/csv',
    dialogTitle: 'log.csv',
  });
  expect([...(await file.bytes())]).toEqual([3]);
});
