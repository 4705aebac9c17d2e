const { aliases } = require('./config/aliases');

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    ['module-resolver', { alias: aliases, extensions: ['.ts', '.tsx', '.js'] }],
    // zod 4 uses `export * as`, which the React Native preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    'react-native-worklets/plugin',
  ],
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
