module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // The FormatJS polyfills contain static class blocks.
    '@babel/plugin-transform-class-static-block',
    'react-native-worklets/plugin',
  ],
};
