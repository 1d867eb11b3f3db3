const path = require("node:path");
const { expo: releaseConfig } = require("../app.json");

// Config plugins affect only native builds, which are made from the repository's root.
const { plugins, android, ios, ...sharedConfig } = releaseConfig;
const icon = path.join("..", releaseConfig.icon);

module.exports = {
  ...sharedConfig,
  icon,
  platforms: [...releaseConfig.platforms, "web"],
  web: { output: "single", favicon: icon },
};
