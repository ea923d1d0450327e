module.exports = {
  presets: ['babel-preset-expo'],
  plugins: [
    // react-native-ui-datepicker imports all of lodash for isEqual; this imports it by path.
    [
      'babel-plugin-import',
      { libraryName: 'lodash', libraryDirectory: '', camel2DashComponentName: false },
    ],
  ],
};
