const { devDependencies } = require('./package.json');

module.exports = {
  presets: [
    // Without the version, Babel copies every helper newer than 7.0.0 into each module that uses it.
    [
      'module:@react-native/babel-preset',
      { enableBabelRuntime: devDependencies['@babel/runtime'] },
    ],
    'nativewind/babel',
  ],
  plugins: [
    // zod ships `export * as` statements, which the React Native preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    ['module-resolver', { alias: { '@': './src' } }],
  ],
};
