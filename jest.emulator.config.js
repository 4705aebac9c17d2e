const { emulators } = require('./firebase.dev.json');
const { transformIgnorePatterns } = require('./jest.config');

const formatAddress = ({ host, port }) => `${host}:${port}`;

// Set here too, so that a run without the emulators fails on loopback instead
// of reaching a hosted service or a metadata server.
process.env.FIRESTORE_EMULATOR_HOST = formatAddress(emulators.firestore);
process.env.FIREBASE_AUTH_EMULATOR_HOST = formatAddress(emulators.auth);
process.env.METADATA_SERVER_DETECTION = 'none';

module.exports = {
  testEnvironment: 'node',
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/functions/src'],
  testMatch: ['**/*.emulator.test.ts', '<rootDir>/functions/src/**/*.test.ts'],
  transformIgnorePatterns,
  testTimeout: 120_000,
};
