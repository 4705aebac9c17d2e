const untranspiledPackages = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@exodus/bytes',
  '@miblanchard',
  '@react-navigation',
  '@reduxjs/toolkit',
  '@shopify/react-native-skia',
  '@tamagui',
  'dom(elementtype|handler|utils|-serializer)',
  'entities',
  'htmlparser2',
  'image-dimensions',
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
  moduleNameMapper: {
    '^react-native-keyboard-controller$':
      'react-native-keyboard-controller/jest',
  },
  testTimeout: 120_000,
};
