const moduleNameMapper = { "^@/(.*)$": "<rootDir>/src/$1", "^@test/(.*)$": "<rootDir>/test/$1" };

/** `*.test.ts` files test pure logic in plain Node. */
const logicProject = {
  displayName: "logic",
  testMatch: ["**/*.test.ts"],
  moduleNameMapper,
  transformIgnorePatterns: ["/node_modules/(?!(supercluster|kdbush)/)"],
};

/** `*.test.tsx` files run under both platform presets, and `*.<platform>.test.tsx` under one. */
function createPlatformProject(platform, otherPlatform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["**/*.test.tsx", `!**/*.${otherPlatform}.test.tsx`],
    moduleNameMapper,
    resolver: "react-native-worklets/jest/resolver",
    setupFilesAfterEnv: ["<rootDir>/test/setup.ts"],
    transformIgnorePatterns: [
      "/node_modules/(?!(@?react-native|@?expo|standard-navigation|@shopify|supercluster|kdbush))",
      "/node_modules/@react-native/babel-preset/",
    ],
  };
}

module.exports = {
  // The first test of a file includes the transformation of React Native's source.
  testTimeout: 120_000,
  projects: [
    logicProject,
    createPlatformProject("ios", "android"),
    createPlatformProject("android", "ios"),
  ],
};
