const { getAndroidPreset, getIOSPreset } = require('jest-expo/config');

const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@gluestack',
  '@legendapp',
  '@shopify',
  'lucide-react-native',
  'd3-',
  'internmap',
];

function buildProject({ watchPlugins, ...preset }) {
  return {
    ...preset,
    displayName: preset.haste.defaultPlatform,
    transform: { ...preset.transform, '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
    setupFiles: [...preset.setupFiles, 'react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/src/testing/setup.ts'],
  };
}

// West of UTC, where a date that is read as UTC midnight shows as the previous day.
process.env.TZ = 'America/Los_Angeles';

module.exports = {
  projects: [getIOSPreset(), getAndroidPreset()].map(buildProject),
  // The default leaves one core idle, which is half of a small CI machine.
  maxWorkers: '100%',
  testTimeout: 60_000,
};
