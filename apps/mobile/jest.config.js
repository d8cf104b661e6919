// East of UTC, so that a calendar date handled as an instant moves to another day.
process.env.TZ = "Asia/Kolkata";

const androidProject = {
  preset: "jest-expo/android",
  setupFiles: ["react-native-unistyles/mocks", "react-native-gesture-handler/jestSetup"],
  setupFilesAfterEnv: ["<rootDir>/test/support/setup.ts"],
  // The Node build of axios, which has the HTTP adapter.
  moduleNameMapper: { "^axios$": require.resolve("axios") },
  transformIgnorePatterns: [
    "/node_modules/(?!(react-native|@react-native|expo|@expo|standard-navigation|@lodev09|@eabdullazyanov))",
    "/node_modules/react-native-reanimated/plugin/",
    "/node_modules/@react-native/babel-preset/",
  ],
};

module.exports = {
  // The first test of a file also transforms and loads every route.
  testTimeout: 300_000,
  // Jest kills a worker that takes over 500 ms to exit, and freeing this suite's heap takes longer.
  // `npm run test:android` therefore runs shards in parallel, each without workers.
  maxWorkers: 1,
  projects: [
    {
      ...androidProject,
      displayName: "acceptance",
      testMatch: ["<rootDir>/test/acceptance/*.test.{ts,tsx}"],
      globalSetup: "<rootDir>/test/support/startServer.ts",
      globalTeardown: "<rootDir>/test/support/stopServer.ts",
    },
    {
      ...androidProject,
      displayName: "unit",
      testMatch: ["<rootDir>/**/*.test.{ts,tsx}"],
      testPathIgnorePatterns: ["/node_modules/", "/test/acceptance/"],
    },
  ],
};
