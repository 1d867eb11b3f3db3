import { readFile } from "node:fs/promises";
import { updateDevSettings } from "../scripts/preview";
import { encodeBackup } from "../src/domain/codes/backupCode";
import { updateProfile } from "../src/domain/semester/settings";
import { buildData, buildSlot } from "../test/builders";
import { expect, launchApp, readCollection, readStorage, test } from "./support/fixtures";
import { fillField, getText, pressButton } from "./support/interactions";

const data = buildData({ slots: [buildSlot()] });
const rawEntries = [["leeway:sessions", "[{"]];

test('a failed write shows "Could not save", and Retry saves the mark', async ({ page }) => {
  await launchApp(page, { data, settings: { failsWrites: true } });
  await pressButton(page, "Present");
  await expect(getText(page, "Could not save")).toBeVisible();

  await updateDevSettings(page, { failsWrites: false });
  await pressButton(page, "Retry");

  await expect(getText(page, "Could not save")).toBeHidden();
  expect(await readCollection(page, "sessions")).toHaveLength(1);
});

test("unreadable data shows the notice and is not overwritten", async ({ page }) => {
  await launchApp(page, { data, rawEntries });
  await expect(getText(page, "Your saved data could not be read")).toBeVisible();
  expect(await readStorage(page)).toMatchObject(Object.fromEntries(rawEntries));
});

test("the readable collections can be kept", async ({ page }) => {
  await launchApp(page, { data, rawEntries });
  await pressButton(page, "Keep what can be read");
  await page.reload();
  await expect(page.getByRole("group", { name: "Operating Systems" })).toBeVisible();
});

test("a backup can be restored from the notice", async ({ page }) => {
  await launchApp(page, { rawEntries });
  await pressButton(page, "Restore backup");
  await fillField(page, "Code", encodeBackup(data).text);
  await pressButton(page, "Restore");
  await expect(getText(page, "Morning, Asha")).toBeVisible();
});

test("a QR backup restored from the notice keeps the readable photo", async ({ page }) => {
  const photoUri = `data:image/png;base64,${await readFile("assets/splash-icon.png", "base64")}`;
  const withPhoto = updateProfile(data, { photoUri });
  await launchApp(page, { data: withPhoto, rawEntries });
  await pressButton(page, "Restore backup");
  await fillField(page, "Code", encodeBackup(withPhoto).qr);
  await pressButton(page, "Replace and restore");
  await getText(page, "Backup restored").waitFor();
  expect((await readCollection(page, "profile")).photoUri).toBe(photoUri);
});
