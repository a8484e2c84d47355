import { nativeAdapters } from '@/adapters/native-adapters';
import { excludeDataFromBackup } from '@/adapters/storage/backup';
import { parseApiUrl } from '@/lib/api-url';
import { registerApp } from '@/register-app';

void excludeDataFromBackup();

registerApp({
  adapters: nativeAdapters,
  apiUrl: parseApiUrl(process.env.EXPO_PUBLIC_API_URL, { isHttpAllowed: __DEV__ }),
});
