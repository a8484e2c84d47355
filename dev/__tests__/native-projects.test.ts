import { readdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

import {
  generateNativeProjects,
  listMergedPermissions,
  readLibraryManifests,
} from '../testing/native-projects';

/** From the manifest inside the AAR of Notifee 9.1.8. */
const NOTIFEE_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'ACCESS_NOTIFICATION_POLICY',
  'BROADCAST_CLOSE_SYSTEM_DIALOGS',
  'FOREGROUND_SERVICE',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'SCHEDULE_EXACT_ALARM',
  'VIBRATE',
  'WAKE_LOCK',
];
const TONE_FILE_NAMES = ['alarm.wav', 'emergency.wav', 'notice.wav'];

let directory: string;

function readProjectFile(relativePath: string): string {
  return readFileSync(path.join(directory, relativePath), 'utf8');
}

beforeAll(() => {
  directory = generateNativeProjects();
});

afterAll(() => rmSync(directory, { recursive: true }));

describe('the Android project', () => {
  const readManifest = () => readProjectFile('android/app/src/main/AndroidManifest.xml');
  const listResources = (type: string) =>
    readdirSync(path.join(directory, 'android/app/src/main/res', type));

  it('asks only for the permissions that the app uses', () => {
    const manifests = [readManifest(), ...readLibraryManifests()];

    expect(listMergedPermissions(manifests, NOTIFEE_PERMISSIONS)).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'ACCESS_NETWORK_STATE',
      'ACCESS_NOTIFICATION_POLICY',
      'ACCESS_WIFI_STATE',
      'CAMERA',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
      'WAKE_LOCK',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it('requires neither a camera nor GPS', () => {
    const optionalFeatures = readManifest().match(/[\w.]+(?=" android:required="false")/g);

    expect(optionalFeatures).toEqual([
      'android.hardware.camera',
      'android.hardware.camera.autofocus',
      'android.hardware.location',
      'android.hardware.location.gps',
    ]);
  });

  it('leaves cleartext traffic off', () => {
    expect(readManifest()).not.toContain('usesCleartextTraffic="true"');
  });

  it('turns backups off', () => {
    expect(readManifest()).toContain('android:allowBackup="false"');
  });

  it('opens bugle:// links', () => {
    expect(readManifest()).toContain('<data android:scheme="bugle"/>');
  });

  it('embeds the alert tones', () => {
    expect(listResources('raw')).toEqual(TONE_FILE_NAMES);
  });

  it('embeds the notification icon', () => {
    expect(listResources('drawable')).toContain('notification_icon.xml');
  });
});

describe('the iOS project', () => {
  const readInfoPlist = () => readProjectFile('ios/Bugle/Info.plist');

  it('asks only for the permissions that the app uses', () => {
    expect(readInfoPlist().match(/\w+(?=UsageDescription)/g)).toEqual([
      'NSCamera',
      // The development launcher's, which a build phase strips from a release.
      'NSLocalNetwork',
      'NSLocationWhenInUse',
      'NSPhotoLibraryAdd',
      'NSPhotoLibrary',
    ]);
  });

  it('declares no background mode', () => {
    expect(readInfoPlist()).not.toContain('UIBackgroundModes');
  });

  it('leaves arbitrary HTTP loads off', () => {
    expect(readInfoPlist()).toMatch(/NSAllowsArbitraryLoads<\/key>\s*<false\/>/);
  });

  it('opens bugle:// links', () => {
    expect(readInfoPlist()).toMatch(/CFBundleURLSchemes<\/key>\s*<array>\s*<string>bugle</);
  });

  it.each(TONE_FILE_NAMES)('embeds %s', (fileName) => {
    expect(readProjectFile('ios/Bugle.xcodeproj/project.pbxproj')).toContain(
      `${fileName} in Resources`,
    );
  });
});
