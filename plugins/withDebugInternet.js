const path = require("node:path");
const { AndroidConfig, withDangerousMod } = require("expo/config-plugins");

const INTERNET_PERMISSION = "android.permission.INTERNET";

/**
 * app.json blocks INTERNET in the main manifest. A debug build needs it to reach Metro, and the
 * debug manifest has the higher priority in Gradle's merge, so it is declared again there.
 */
module.exports = function withDebugInternet(config) {
  return withDangerousMod(config, [
    "android",
    async (modConfig) => {
      const { platformProjectRoot } = modConfig.modRequest;
      const manifestPath = path.join(platformProjectRoot, "app/src/debug/AndroidManifest.xml");
      const manifest = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
      AndroidConfig.Permissions.ensurePermission(manifest, INTERNET_PERMISSION);
      await AndroidConfig.Manifest.writeAndroidManifestAsync(manifestPath, manifest);
      return modConfig;
    },
  ]);
};
