const { defineConfig } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");

// Top to bottom: a layer imports only from the layers after it.
const LAYERS = [
  "navigation",
  "screens",
  "components",
  "hooks",
  "state",
  "db",
  "utils",
  "domain",
  "constants",
  "types",
];

const DEVICE_PACKAGES = [
  "@react-native-async-storage/async-storage",
  "expo-camera",
  "expo-clipboard",
  "expo-document-picker",
  "expo-file-system",
  "expo-haptics",
  "expo-image-manipulator",
  "expo-image-picker",
  "expo-localization",
  "expo-notifications",
  "expo-sharing",
  "expo-splash-screen",
  "expo-system-ui",
  "react-native-view-shot",
];

const BARREL_PACKAGES = ["date-fns", "react-native-calendars", "@expo-google-fonts/fredoka"];
const HERMES_MESSAGE = "Hermes does not implement this, and browser tests cannot detect that.";
const TEST_FILES = ["**/*.test.{ts,tsx}", "test/**", "e2e/**"];

const layerZones = LAYERS.map((layer, index) => ({
  target: `./src/${layer}`,
  from: [...LAYERS.slice(0, index), "device"].map((upperLayer) => `./src/${upperLayer}`),
}));

module.exports = defineConfig([
  { ignores: ["dist", "**/.expo", "test-results", "playwright-report"] },
  expoConfig,
  {
    files: ["**/*.js"],
    languageOptions: { globals: { __dirname: "readonly" } },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    rules: {
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/no-non-null-assertion": "error",
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
    },
  },
  {
    files: ["src/**", "App.tsx"],
    ignores: TEST_FILES,
    rules: {
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/no-restricted-paths": [
        "error",
        { zones: [...layerZones, { target: "./src", from: ["./dev", "./test", "./e2e"] }] },
      ],
      curly: ["error", "multi-line"],
      "no-nested-ternary": "error",
      "no-restricted-globals": [
        "error",
        "__DEV__",
        "process",
        "crypto",
        "fetch",
        "document",
        "window",
      ],
      "no-restricted-properties": [
        "error",
        { property: "toSorted", message: HERMES_MESSAGE },
        { object: "Object", property: "groupBy", message: HERMES_MESSAGE },
        { object: "Map", property: "groupBy", message: HERMES_MESSAGE },
        { object: "Intl", property: "Segmenter", message: HERMES_MESSAGE },
      ],
    },
  },
  {
    files: ["src/**", "App.tsx"],
    ignores: [...TEST_FILES, "src/device/**"],
    rules: {
      "no-restricted-imports": [
        "error",
        ...DEVICE_PACKAGES.map((name) => ({ name, message: "Use the Device interface." })),
        ...BARREL_PACKAGES.map((name) => ({
          name,
          message: "Import one module by its path: Metro bundles the whole barrel.",
        })),
      ],
    },
  },
]);
