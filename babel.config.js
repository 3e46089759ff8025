module.exports = function createBabelConfig(api) {
  // drizzle's migration index imports each .sql file as a string.
  const plugins = [['inline-import', { extensions: ['.sql'] }]];

  // Jest compiles no stylesheet, so NativeWind's JSX transform has nothing to apply there.
  if (api.env('test')) return { presets: ['babel-preset-expo'], plugins };

  return {
    presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'],
    plugins,
  };
};
