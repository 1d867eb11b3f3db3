import type { LaunchOptions } from "@playwright/test";
import which from "which";

export const PHONE_VIEWPORT = { width: 390, height: 844 };
export const SMALL_PHONE_VIEWPORT = { width: 320, height: 568 };

/** Launches the `chromium` on PATH, or the browser that CHROMIUM_PATH names. */
export function getLaunchOptions(args: string[] = []): LaunchOptions {
  return { executablePath: process.env.CHROMIUM_PATH ?? which.sync("chromium"), args };
}
