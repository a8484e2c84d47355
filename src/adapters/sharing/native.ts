import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { SharingAdapter } from './types';

export const nativeSharing: SharingAdapter = {
  async shareFile({ fileName, mimeType, bytes }) {
    // The receiving app may read the file after the sheet closes, so the system purges it later.
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(bytes);
    await shareAsync(file.uri, { mimeType, dialogTitle: fileName });
  },
  async shareText(text) {
    await Share.share({ message: text });
  },
};
