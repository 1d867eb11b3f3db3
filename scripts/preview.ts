import type { Page } from "@playwright/test";
import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import sirv from "sirv";
import { DEV_SETTINGS_KEY, type DevSettings } from "../dev/settings";

// Drives an exported preview for the browser tests, the benchmark and the screenshots.

/** Serves `directory` on a free loopback port until the process exits, and returns its origin. */
export async function serveDirectory(directory: string): Promise<string> {
  const server = createServer(sirv(directory)).listen(0, "127.0.0.1").unref();
  await once(server, "listening");
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}

export async function updateDevSettings(page: Page, changes: Partial<DevSettings>): Promise<void> {
  await page.evaluate(
    ({ key, values }) => {
      const settings = JSON.parse(sessionStorage.getItem(key) ?? "{}");
      sessionStorage.setItem(key, JSON.stringify({ ...settings, ...values }));
    },
    { key: DEV_SETTINGS_KEY, values: changes },
  );
}

/** Sets the app's clock to `localTime`, from which it keeps running. */
export async function setClock(page: Page, localTime: string): Promise<void> {
  const clockOffsetMs = await page.evaluate(
    (time) => new Date(time).getTime() - Date.now(),
    localTime,
  );
  await updateDevSettings(page, { clockOffsetMs });
}

/** Replaces storage and sets the clock, from a document of the app's origin that runs no script. */
export async function prepareLaunch(
  page: Page,
  storageEntries: [key: string, value: string][],
  localTime: string,
): Promise<void> {
  await page.goto("/metadata.json");
  await page.evaluate((entries) => {
    localStorage.clear();
    for (const [key, value] of entries) localStorage.setItem(key, value);
  }, storageEntries);
  await setClock(page, localTime);
}
