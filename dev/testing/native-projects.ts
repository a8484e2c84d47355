import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { OFFLINE_EXPO_ENVIRONMENT } from '../stack/expo-environment';

const PREBUILD_INPUTS = ['app.config.ts', 'package.json', 'assets', 'plugins'];

interface ExpoModules {
  modules: { projects: { sourceDir: string }[] }[];
}

interface ReactNativeModules {
  dependencies: Record<string, { platforms: { android: { sourceDir: string } | null } }>;
}

function runCommand(commandArguments: string[], cwd?: string): string {
  const env = { ...process.env, ...OFFLINE_EXPO_ENVIRONMENT, CI: '1' };
  return execFileSync('npx', commandArguments, { cwd, env, encoding: 'utf8', stdio: 'pipe' });
}

/** Runs `expo prebuild` in a temporary directory, and returns that directory. */
export function generateNativeProjects(): string {
  const directory = mkdtempSync(path.join(tmpdir(), 'bugle-prebuild-'));
  for (const name of PREBUILD_INPUTS) cpSync(name, path.join(directory, name), { recursive: true });
  symlinkSync(path.resolve('node_modules'), path.join(directory, 'node_modules'));
  runCommand(['expo', 'prebuild', '--no-install'], directory);
  return directory;
}

/** Reads the manifests that Gradle merges into the app's from the libraries' sources. */
export function readLibraryManifests(): string[] {
  const runAutolinking = (command: string): string =>
    runCommand(['expo-modules-autolinking', command, '--platform', 'android', '--json']);
  const { modules }: ExpoModules = JSON.parse(runAutolinking('resolve'));
  const { dependencies }: ReactNativeModules = JSON.parse(runAutolinking('react-native-config'));
  return [
    ...modules.flatMap(({ projects }) => projects),
    ...Object.values(dependencies).flatMap(({ platforms }) => platforms.android ?? []),
  ]
    .map(({ sourceDir }) => path.join(sourceDir, 'src/main/AndroidManifest.xml'))
    .filter((manifestPath) => existsSync(manifestPath))
    .map((manifestPath) => readFileSync(manifestPath, 'utf8'));
}

/** Lists the permissions that remain after merging `manifests`, without the platform's prefix. */
export function listMergedPermissions(manifests: string[], otherPermissions: string[]): string[] {
  const elements = manifests.join('').match(/<uses-permission[^>]*>/g) ?? [];
  const getName = (element: string): string =>
    /android:name="(?:android\.permission\.)?([^"]+)"/.exec(element)?.[1] ?? element;
  const removedNames = elements.filter((element) => element.includes('node="remove"')).map(getName);
  return [...new Set([...elements.map(getName), ...otherPermissions])]
    .filter((name) => !removedNames.includes(name))
    .sort();
}
