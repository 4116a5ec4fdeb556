module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: ['./scripts/babel-inline-icons', 'react-native-worklets/plugin'],
  env: {test: {plugins: ['./__tests__/support/babel-require-imports']}},
};
