import { execFileSync } from "node:child_process";

// The native configuration as the config plugins would write it for a release build.
const introspection = execFileSync(
  process.execPath,
  [require.resolve("expo/bin/cli"), "config", "--type", "introspect", "--json"],
  {
    env: { ...process.env, EXPO_OFFLINE: "1" },
  },
);
const { android, ios } = JSON.parse(introspection.toString())._internal.modResults;
const { manifest } = android.manifest;

function listPermissions(isRemoved: boolean) {
  return manifest["uses-permission"]
    .filter((permission) => (permission.$["tools:node"] === "remove") === isRemoved)
    .map((permission) => permission.$["android:name"].replace("android.permission.", ""));
}

test("the Android app asks only for the camera and vibration", () => {
  expect(listPermissions(false).sort()).toEqual(["CAMERA", "VIBRATE"]);
});

test.each([
  "INTERNET",
  "RECORD_AUDIO",
  "READ_EXTERNAL_STORAGE",
  "WRITE_EXTERNAL_STORAGE",
  "SYSTEM_ALERT_WINDOW",
])("no library can add the %s permission", (permission) => {
  expect(listPermissions(true)).toContain(permission);
});

test("Android's cloud backup is off", () => {
  expect(manifest.application[0].$["android:allowBackup"]).toBe("false");
});

test("the iOS app has no push entitlement", () => {
  expect(ios.entitlements).not.toHaveProperty("aps-environment");
});

test("the iOS app cannot ask for the microphone", () => {
  expect(ios.infoPlist).not.toHaveProperty("NSMicrophoneUsageDescription");
});
