const moduleNameMapper = {
  '^~/(.*)$': '<rootDir>/src/$1',
  '^@core/(.*)$': '<rootDir>/core/$1',
  '^@test/(.*)$': '<rootDir>/test/$1',
};

/** Jest loads CommonJS, so the packages that ship only ES modules pass through Babel. */
function createTransformIgnorePatterns(packagePrefixes) {
  return [`node_modules/(?!(.*/node_modules/)?(${packagePrefixes.join('|')}))`];
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/{core,server,dev,bench}/**/*.test.ts'],
      moduleNameMapper,
      transform: { '\\.m?[jt]s$': ['babel-jest', { caller: { isServer: true } }] },
      transformIgnorePatterns: createTransformIgnorePatterns(['cookie', 'nanoid']),
    },
  ],
};
