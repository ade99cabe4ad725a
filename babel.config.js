module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod uses `export * as`, which the React Native preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    [
      'module-resolver',
      {
        alias: {
          '@domain': './src/domain',
          '@data': './src/data',
          '@ui': './src/ui',
          '@test': './test',
        },
      },
    ],
  ],
};
