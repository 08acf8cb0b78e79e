// Packages that ship only as ES modules, or as source for Metro.
const SOURCE_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  'uuid',
];

const EVERY_TEST = ['<rootDir>/**/*.test.{js,ts,tsx}'];
/** Wording, dates, layout sums and prints are the same on both platforms, so one preset runs them. */
const NO_PLATFORM = [
  '<rootDir>/src/(context|printing|utils)/',
  '<rootDir>/src/(components|screens)/.*\\.test\\.ts$',
];

const project = (platform, leftOut = []) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  testMatch: EVERY_TEST,
  testPathIgnorePatterns: ['/node_modules/', ...leftOut],
  modulePathIgnorePatterns: ['<rootDir>/.cache'],
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/jest/nativeModules.js'],
  setupFilesAfterEnv: ['<rootDir>/jest/afterAll.js'],
  // As the preset's, but through the React Compiler, like the bundles.
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      { caller: { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true } },
    ],
  },
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  transformIgnorePatterns: [
    `/node_modules/(?!(${SOURCE_PACKAGES.join('|')}))`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
});

module.exports = {
  projects: [project('ios'), project('android', NO_PLATFORM)],
  testTimeout: 60_000,
};
