// Prints the source text that `createWidget` receives in a release build. It runs in a process of
// its own because Jest compiles with another Babel configuration.
const { runInNewContext } = require('node:vm');

const { transformFileSync } = require('@babel/core');

const { code } = transformFileSync('src/platform/homeWidget/ios/IosWidget.tsx', {
  envName: 'production',
  caller: { name: 'metro', bundler: 'metro', platform: 'ios', engine: 'hermes', isDev: false },
});
const moduleExports = {};
runInNewContext(code, { exports: moduleExports, require: () => ({}) });
process.stdout.write(moduleExports.IosWidget);
