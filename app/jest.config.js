const { getAndroidPreset, getIOSPreset } = require('jest-expo/config');

const support = (file) => `<rootDir>/test/phone/support/${file}`;

// These reach a phone as ES modules or as source, which Node can't run as they are.
const UNCOMPILED = [
  '@?expo',
  '@?react-native',
  '@formatjs',
  '@react-navigation',
  '@reduxjs',
  'd3-',
  'gifted-charts-core',
  'immer',
  'marked',
  'react-redux',
  'remend',
  'standard-navigation',
  'uuid',
];

// Flow's types and `jest.mock` need Babel. TypeScript compiles the rest several times as fast.
const FOR_BABEL = '/(@?react-native|datetimepicker|test/phone)/.*\\.[jt]s$|/jestSetup\\.js$';

function project(platform, { watchPlugins, ...preset }) {
  const [reactNativeSetup, expoSetup] = preset.setupFiles;
  const babel = {
    presets: [require.resolve('expo/internal/babel-preset')],
    plugins: ['dynamic-import-node'],
    caller: { name: 'metro', bundler: 'jest', engine: 'hermes', platform },
  };
  return {
    ...preset,
    testMatch: ['<rootDir>/test/phone/*.spec.ts'],
    transform: {
      [FOR_BABEL]: ['babel-jest', babel],
      '\\.m?[jt]sx?$': support('transpile.js'),
      ...preset.transform,
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNCOMPILED.join('|')})`,
      '/Renderer/implementations/',
    ],
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      // It names no file for `require`.
      '^remend$': '<rootDir>/../node_modules/remend/dist/index.js',
    },
    setupFiles: [reactNativeSetup, support('runtime.ts'), expoSetup, support('nativeModules.ts')],
  };
}

module.exports = {
  projects: [project('ios', getIOSPreset()), project('android', getAndroidPreset())],
  globalSetup: support('startServer.mjs'),
  globalTeardown: support('stopServer.mjs'),
  // Never in Jest's own process, where a journey's leftovers could fail the run.
  maxWorkers: 2,
  // An error in the console fails its journey, which prints it.
  silent: true,
  // A first run compiles each screen's code as a journey comes to it.
  testTimeout: 600_000,
};
