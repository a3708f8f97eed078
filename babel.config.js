module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    ['module-resolver', {alias: {'^~(\\w+)(.*)$': './src/\\1\\2'}}],
    'react-native-worklets/plugin',
  ],
};
