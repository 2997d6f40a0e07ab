const { getAndroidPreset, getIOSPreset } = require('jest-expo/config');

// Watch plugins are not an option of a project.
const project = ({ watchPlugins, ...preset }) => ({
  ...preset,
  testMatch: ['<rootDir>/test/screens/**/*.test.js'],
  testEnvironment: '<rootDir>/test/support/environment.mjs',
  setupFiles: [...preset.setupFiles, 'react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.js'],
  moduleNameMapper: {
    ...preset.moduleNameMapper,
    // The build for phones needs XMLHttpRequest, which reaches no server here.
    '^axios$': require.resolve('axios/dist/node/axios.cjs'),
  },
});

module.exports = { projects: [getIOSPreset(), getAndroidPreset()].map(project), testTimeout: 120_000 };
