import { buildData } from "../test/builders";
import { expect, launchApp, test } from "./support/fixtures";
import { getButton, pressButton } from "./support/interactions";

test("a sample is loaded from the address", async ({ page }) => {
  await page.goto("/?sample=legend");
  await expect(getButton(page, /^Semester Wrapped/)).toBeVisible();
});

test("the dev panel wipes the app back to a fresh install", async ({ page }) => {
  await page.setViewportSize({ width: 1200, height: 900 });
  await launchApp(page, { data: buildData() });
  await pressButton(page, "Wipe");
  await expect(getButton(page, "Set up my semester")).toBeVisible();
});
