import { defineConfig } from "@playwright/test";
import { getLaunchOptions, PHONE_VIEWPORT } from "./scripts/chromium";

const port = Number(process.env.PREVIEW_PORT ?? 4173);

export default defineConfig({
  testDir: "e2e",
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 10_000 },
  reporter: "list",
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    viewport: PHONE_VIEWPORT,
    permissions: ["clipboard-read", "clipboard-write"],
    launchOptions: getLaunchOptions(),
    actionTimeout: 15_000,
    screenshot: "only-on-failure",
  },
  webServer: { command: `sirv dist/preview --quiet --host 127.0.0.1 --port ${port}`, port },
});
