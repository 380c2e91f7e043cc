/** Component tests run on jest-expo's native preset. Vitest runs everything that needs no React Native. */
export default {
  preset: "jest-expo/ios",
  roots: ["<rootDir>/packages/app", "<rootDir>/packages/watch"],
  testMatch: ["**/*.test.ts?(x)"],
  testTimeout: 120_000,
  resolver: "react-native-worklets/jest/resolver.js",
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/packages/app/src/$1" },
  transform: {
    "\\.[jt]sx?$": [
      "babel-jest",
      { presets: ["babel-preset-expo"], caller: { name: "metro", bundler: "metro", platform: "ios" } },
    ],
  },
  transformIgnorePatterns: [
    "/node_modules/(?!(@?react-native|@?expo|@react-navigation|@gorhom|@shopify|standard-navigation))",
  ],
  setupFiles: [
    "react-native-gesture-handler/jestSetup.js",
    "react-native-unistyles/mocks",
    "<rootDir>/packages/app/src/testing/setUpNativeMocks.ts",
  ],
};
