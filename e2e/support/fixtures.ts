import { test as base, expect, type BrowserContext, type Page } from "@playwright/test";
import { toStorageEntries } from "../../dev/samples/storeSample";
import { prepareLaunch, setClock, updateDevSettings } from "../../scripts/preview";
import { COLLECTION_NAMES } from "../../src/domain/schema";

export { expect };

/** Returns a list that collects every console error, uncaught error and outside request. */
export async function collectViolations(context: BrowserContext) {
  const violations: string[] = [];
  context.on("weberror", (webError) => violations.push(`Uncaught: ${webError.error().stack}`));
  context.on("console", (message) => {
    if (message.type() === "error") violations.push(`Console error: ${message.text()}`);
  });
  await context.route(
    (url) => url.protocol.startsWith("http") && url.hostname !== "127.0.0.1",
    (route) => {
      violations.push(`Outside request: ${route.request().url()}`);
      return route.abort();
    },
  );
  return violations;
}

export const test = base.extend<{ violations: string[]; secondPage: Page }>({
  violations: [
    async ({ context }, provide) => {
      const violations = await collectViolations(context);
      await provide(violations);
      expect(violations).toEqual([]);
    },
    { auto: true },
  ],

  /** A page in a separate browser profile, which stands for a second phone. */
  secondPage: async ({ browser }, provide) => {
    const context = await browser.newContext();
    const violations = await collectViolations(context);
    await provide(await context.newPage());
    await context.close();
    expect(violations).toEqual([]);
  },
});

/** Launches the app with `data` in storage, or as a fresh install without it. */
export async function launchApp(
  page: Page,
  { data = null, time = "2027-01-04T08:00", settings = {}, rawEntries = [] } = {},
) {
  await prepareLaunch(page, [...(data ? toStorageEntries(data) : []), ...rawEntries], time);
  await updateDevSettings(page, settings);
  await page.goto("/");
}

export async function relaunchApp(page: Page, localTime: string) {
  await setClock(page, localTime);
  await page.reload();
}

/** Returns from the background at `localTime`, without a reload. */
export async function resumeApp(page: Page, localTime: string) {
  await setVisibility(page, "hidden");
  await setClock(page, localTime);
  await setVisibility(page, "visible");
}

export async function setVisibility(page: Page, visibilityState: "hidden" | "visible") {
  await page.evaluate((value) => {
    Object.defineProperty(document, "visibilityState", { value, configurable: true });
    document.dispatchEvent(new Event("visibilitychange"));
  }, visibilityState);
}

/** Reads after a timer, so that a save that the app has already queued is included. */
export function readStorage(page: Page) {
  return page.evaluate(
    () => new Promise((resolve) => setTimeout(() => resolve({ ...localStorage }))),
  );
}

export async function readAppData(page: Page) {
  const storage = await readStorage(page);
  return Object.fromEntries(
    COLLECTION_NAMES.map((name) => [name, JSON.parse(storage[`leeway:${name}`])]),
  );
}

export async function readCollection(page: Page, name: string) {
  return (await readAppData(page))[name];
}
