const { dirname, join } = require("node:path");

const rootDir = dirname(dirname(__dirname));
const STAND_INS = ["hermes.js", "nativeModules.js"].map((name) => join(__dirname, "testing", name));

module.exports = {
  testTimeout: 60_000,
  // The app's clock and sync timer never stop.
  forceExit: true,
  // One for each platform's long test, on two cores too.
  maxWorkers: 2,
  projects: ["ios", "android"].map((platform) => {
    const preset = require(`jest-expo/${platform}/jest-preset`);
    const { watchPlugins: _, ...settings } = preset;
    return {
      ...settings,
      rootDir,
      roots: ["<rootDir>/apps/mobile", "<rootDir>/packages"],
      testMatch: ["**/*.test.tsx"],
      transform: {
        ...preset.transform,
        "\\.[jt]sx?$": [
          "babel-jest",
          {
            configFile: join(__dirname, "babel.config.js"),
            plugins: ["@babel/plugin-transform-dynamic-import"],
            caller: { name: "metro", bundler: "metro", platform, supportsReactCompiler: true },
          },
        ],
      },
      transformIgnorePatterns: [
        "node_modules/(?!(.*react-native|expo|@expo|@gorhom|@legendapp|standard-navigation|uuid))",
      ],
      moduleNameMapper: {
        ...preset.moduleNameMapper,
        "^@nhip/app/(.*)$": "<rootDir>/packages/app/src/$1",
      },
      setupFiles: [...preset.setupFiles, ...STAND_INS],
    };
  }),
};
