const { transform, moduleNameMapper } = require("jest-expo/jest-preset");

function projectFor(platform) {
  const { watchPlugins: _, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...preset,
    roots: ["<rootDir>/e2e/native"],
    testMatch: ["**/*.test.tsx"],
    testPathIgnorePatterns: [platform === "ios" ? "android" : "ios"].map(
      (other) => `\\.${other}\\.test`,
    ),
    transform: {
      ...transform,
      "\\.[jt]sx?$": [
        "babel-jest",
        { presets: ["babel-preset-expo"], caller: { name: "metro", bundler: "metro", platform } },
      ],
    },
    setupFiles: [...preset.setupFiles, "react-native-gesture-handler/jestSetup"],
    setupFilesAfterEnv: ["<rootDir>/e2e/native/native-edge.ts"],
    moduleNameMapper: {
      ...moduleNameMapper,
      "^@/(.*)$": "<rootDir>/src/$1",
      "^lucide-react-native/icons/(.*)$":
        "<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js",
    },
  };
}

module.exports = {
  projects: ["android", "ios"].map(projectFor),
  // The default leaves one core idle, which is half of a small machine.
  maxWorkers: "100%",
  testTimeout: 300_000,
};
