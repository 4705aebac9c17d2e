const untranspiledPackages = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@miblanchard',
  '@react-navigation',
  '@reduxjs/toolkit',
  '@shopify/react-native-skia',
  '@tamagui',
  'entities',
  'immer',
  'react-redux',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/scripts'],
  testMatch: ['**/*.test.{ts,tsx}'],
  testPathIgnorePatterns: ['/node_modules/', '\\.emulator\\.test\\.ts$'],
  transformIgnorePatterns: [
    `node_modules/(?!(${untranspiledPackages.join('|')})/)`,
  ],
  testTimeout: 120_000,
};
