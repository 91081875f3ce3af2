const moduleNameMapper = { "^@/(.*)$": "<rootDir>/src/$1", "^@test/(.*)$": "<rootDir>/test/$1" };

/** `*.test.ts` files test pure logic in plain Node. */
const logicProject = {
  displayName: "logic",
  testMatch: ["**/*.test.ts"],
  moduleNameMapper,
  transform: { "\\.[jt]sx?$": ["babel-jest", { presets: ["babel-preset-expo"] }] },
  transformIgnorePatterns: ["/node_modules/(?!(supercluster|kdbush)/)"],
};

module.exports = { projects: [logicProject] };
