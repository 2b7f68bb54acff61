const UNTRANSPILED_PACKAGES = [
  "react-native",
  "@react-native",
  "expo",
  "@expo",
  "@react-navigation",
  "standard-navigation",
  "nativewind",
  "@shopify/react-native-skia",
  "@noble",
  "fast-check",
  "pure-rand",
];

const createProject = (platform, testFilePattern, ignorePatterns = []) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  resolver: "react-native-reanimated/jest/resolver.js",
  roots: ["<rootDir>/src", "<rootDir>/dev", "<rootDir>/test"],
  testMatch: [testFilePattern],
  testPathIgnorePatterns: ["<rootDir>/test/(contract|faults)/", ...ignorePatterns],
  testEnvironment: "<rootDir>/test/jest/environment.js",
  setupFiles: ["react-native-gesture-handler/jestSetup.js"],
  setupFilesAfterEnv: ["<rootDir>/test/jest/setup.js"],
  transform: { "\\.css$": "<rootDir>/test/jest/css-transformer.js" },
  transformIgnorePatterns: [
    `/node_modules/(?!(${UNTRANSPILED_PACKAGES.join("|")}))`,
    "/node_modules/react-native-reanimated/plugin/",
    "/node_modules/@react-native/babel-preset/",
  ],
});

// These tests start other processes and use Node's own networking.
const integrationProject = {
  displayName: "integration",
  roots: ["<rootDir>/test/contract", "<rootDir>/test/faults"],
  testMatch: ["**/*.test.ts"],
  transformIgnorePatterns: ["/node_modules/(?!@noble)"],
};

// Only tests that render depend on the platform, so the others run once.
module.exports = {
  projects: [
    createProject("ios", "**/*.test.{ts,tsx}", ["\\.android\\.test\\."]),
    createProject("android", "**/*.test.tsx"),
    integrationProject,
  ],
  testTimeout: 60_000,
};
