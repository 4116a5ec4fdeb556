module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: ['./scripts/babel-inline-icons', 'react-native-worklets/plugin'],
};
