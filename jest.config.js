require('./scripts/helpers/digests').writeDigests();

const SHIPPED_AS_SOURCE = [
  '@react-native[^/]*',
  'react-native[^/]*',
  '@react-navigation',
  '@shopify/flash-list',
  '@exodus/bytes',
  '@notifee',
  'saxen',
  'uuid',
  'react-error-boundary',
];

const app = {
  rootDir: 'app',
  setupFiles: ['<rootDir>/test/setupNode.js'],
  transform: { '\\.m?js$|\\.tsx?$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${SHIPPED_AS_SOURCE.join('|')})/)`],
};

module.exports = {
  testTimeout: 120000,
  projects: [
    { displayName: 'api', rootDir: 'api', transform: {} },
    // Rules and services, on real SQLite, with no React Native loaded.
    { ...app, displayName: 'logic', testPathIgnorePatterns: ['\\.phone\\.test\\.js$'] },
    // The phone's own code path: real screens and services over stand-ins for the native modules.
    {
      ...app,
      displayName: 'phone',
      preset: '@react-native/jest-preset',
      testMatch: ['**/*.phone.test.js'],
      moduleNameMapper: { '\\.ttf$': '<rootDir>/test/fontFile.js' },
      setupFilesAfterEnv: ['<rootDir>/test/setupPhone.js'],
    },
  ],
};
