import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';

/**
 * Keeps the directory of MMKV and the photos out of iOS backups, which would copy victim details
 * to iCloud, and this device's id and queue to another device. Android has `allowBackup: false`.
 */
export async function excludeDataFromBackup(): Promise<void> {
  if (Platform.OS !== 'ios') return;
  await BlobUtil.ios.excludeFromBackupKey(BlobUtil.fs.dirs.DocumentDir);
}
