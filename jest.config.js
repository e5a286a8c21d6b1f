// A zone with daylight saving, for the tests of local days. A test cannot change it from its sandbox.
process.env.TZ = 'Europe/Berlin';

const HEADLESS_DIRECTORIES = [
  'src/domain',
  'src/scene',
  'src/state',
  'src/storage',
  'src/theme',
  'plugins',
];

/** Packages that publish untranspiled source or only ES modules for the `react-native` condition. */
const TRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@gorhom',
  '@shopify/flash-list',
  '@kingstinct',
  '@reactvision',
];

const pathAliases = {
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@test/(.*)$': '<rootDir>/test/$1',
};

function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/{src,test}/**/*.test.ts?(x)'],
    testPathIgnorePatterns: HEADLESS_DIRECTORIES.map(
      (directory) => `<rootDir>/${directory}/.*\\.ts$`,
    ),
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFilesAfterEnv: ['<rootDir>/test/jest-setup.ts'],
    moduleNameMapper: {
      ...pathAliases,
      // Metro reads these packages from source; the worklets of their CommonJS builds do not run.
      '^(@gorhom/bottom-sheet|react-native-reorderable-list)$': '<rootDir>/node_modules/$1/src',
      '^(react-native-gesture-handler)/(ReanimatedSwipeable)$':
        '<rootDir>/node_modules/$1/src/components/$2',
      '^lucide-react-native/icons/(.*)$':
        '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    },
    transformIgnorePatterns: [
      `/node_modules/(?!(${TRANSPILED_PACKAGES.join('|')}))`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = {
  // The first test of a screen file also transpiles the app.
  testTimeout: 120_000,
  maxWorkers: '100%',
  workerIdleMemoryLimit: '2GB',
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: HEADLESS_DIRECTORIES.map((directory) => `<rootDir>/${directory}/**/*.test.ts`),
      moduleNameMapper: pathAliases,
      transformIgnorePatterns: ['/node_modules/(?!three/examples/)'],
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
