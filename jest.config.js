const androidPreset = require('jest-expo/android/jest-preset');
const iosPreset = require('jest-expo/ios/jest-preset');

/** Extends a preset's Babel options so that import() works without Node's experimental VM modules. */
function createTransform(preset) {
  const pattern = '\\.[jt]sx?$';
  const [transformer, options] = preset.transform[pattern];
  const babelOptions = {
    ...options,
    presets: ['babel-preset-expo'],
    plugins: ['dynamic-import-node'],
  };
  return { [pattern]: [transformer, babelOptions] };
}

function createScreenProject(platform, preset) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/screens/*.test.tsx'],
    transform: createTransform(preset),
    // These two resolve to untranspiled ES modules.
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', '(?!(marked|react-freeze|'),
    ),
    resolver: '<rootDir>/test/support/jest-resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'node',
      testMatch: ['<rootDir>/test/{domain,storage,state,config}/*.test.ts'],
      transform: { '\\.tsx?$': ['babel-jest', { presets: ['babel-preset-expo'] }] },
      moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
    },
    createScreenProject('ios', iosPreset),
    createScreenProject('android', androidPreset),
  ],
};
