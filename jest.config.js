// Jest runs CommonJS, so the `import()` calls that split the bundle are compiled to `require`.
function createTransform(platform) {
  const babelOptions = {
    presets: ["babel-preset-expo"],
    plugins: ["@babel/plugin-transform-dynamic-import"],
    caller: { name: "metro", bundler: "metro", platform },
  };
  return { "\\.[jt]sx?$": ["babel-jest", babelOptions] };
}

function createPhoneProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["<rootDir>/{src,test}/**/*.test.tsx", "<rootDir>/src/device/**/*.test.ts"],
    transform: createTransform(platform),
    setupFiles: ["<rootDir>/test/setUpNativeLibraries.ts"],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: "logic",
      testMatch: ["<rootDir>/{src,test,dev}/**/*.test.ts"],
      testPathIgnorePatterns: ["/node_modules/", "<rootDir>/src/device/"],
      transform: createTransform("android"),
      setupFiles: ["<rootDir>/test/seedProperties.ts"],
    },
    createPhoneProject("android"),
    createPhoneProject("ios"),
  ],
};
