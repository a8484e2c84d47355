const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@gluestack-ui',
  '@notifee',
  '@rnmapbox',
  '@shopify/flash-list',
  'geokdbush',
  'kdbush',
  'lucide-react-native',
  'nativewind',
  'standard-navigation',
  'tinyqueue',
  'uuid',
];

function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/dev'],
    testMatch,
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/dev/testing/jest-setup.ts'],
    moduleNameMapper: {
      '\\.css$': '<rootDir>/dev/testing/empty-stylesheet.ts',
      '^@/(.*)$': '<rootDir>/src/$1',
      '^@dev/(.*)$': '<rootDir>/dev/$1',
    },
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [`/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`],
  };
}

module.exports = {
  testTimeout: 120_000,
  // A worker keeps part of each suite's module graph, so restart it before it slows down.
  workerIdleMemoryLimit: '1500MB',
  projects: [
    createProject('ios', ['**/__tests__/**/*.test.{ts,tsx}']),
    // What can differ by platform: the adapters, the UI kit, the drag, and whether each route renders.
    createProject('android', [
      '**/src/adapters/**/*.test.{ts,tsx}',
      '**/src/components/{ui,shell}/**/*.test.tsx',
      '**/task-drag.test.tsx',
    ]),
  ],
};
