import { readFile } from "node:fs/promises";
import { encodeBackup } from "../src/domain/codes/backupCode";
import { buildFullSemester } from "../test/buildFullSemester";
import { buildData, buildSubject } from "../test/builders";
import { omitIds } from "../test/omitIds";
import { captureQrCode, runWithCamera } from "./support/camera";
import { expect, launchApp, readAppData, readCollection, test } from "./support/fixtures";
import {
  chooseFile,
  downloadFile,
  fillField,
  getButton,
  getText,
  openSetting,
  pressButton,
  readClipboard,
  writeClipboard,
} from "./support/interactions";

const data = buildFullSemester();
const time = "2027-05-08T10:00";

async function openBackup(page) {
  await launchApp(page, { data, time });
  await openSetting(page, "Back up");
}

async function openRestoreOnFreshInstall(page) {
  await launchApp(page, { time });
  await pressButton(page, "Restore backup");
}

async function restoreAndReload(page) {
  await pressButton(page, "Restore");
  await getText(page, "Backup restored").waitFor();
  await page.reload();
  await expect(getText(page, "Morning, Asha")).toBeVisible();
  return readAppData(page);
}

function omitEditTimes(appData) {
  return omitIds({
    ...appData,
    sessions: appData.sessions.map(({ updatedAt, ...session }) => session),
  });
}

test.describe("check 9: subjects, sessions, holidays and profile all match on another device", () => {
  test.use({ deviceScaleFactor: 2 });

  test("by text code", async ({ page, secondPage }) => {
    await openBackup(page);
    await pressButton(page, "Copy");
    const code = await readClipboard(page);

    await openRestoreOnFreshInstall(secondPage);
    await fillField(secondPage, "Code", code);
    expect(omitIds(await restoreAndReload(secondPage))).toEqual(omitIds(data));
  });

  test("by scanned QR", async ({ page }) => {
    await openBackup(page);
    await runWithCamera(await captureQrCode(page), async (cameraPage) => {
      await openRestoreOnFreshInstall(cameraPage);
      await pressButton(cameraPage, "Scan QR");
      expect(omitEditTimes(await restoreAndReload(cameraPage))).toEqual(omitEditTimes(data));
    });
  });
});

test('check 10: "hello" pasted into Restore shows "Code not recognised." with the data unchanged', async ({
  page,
}) => {
  await launchApp(page, { data, time });
  await openSetting(page, "Restore backup");
  await writeClipboard(page, "hello");
  await pressButton(page, "Paste");
  await expect(getText(page, "Code not recognised.")).toBeVisible();
  expect(await readAppData(page)).toEqual(data);
});

test("a file saved again with a byte-order mark, a title, CRLF and wrapped lines restores the same", async ({
  page,
}) => {
  await openBackup(page);
  const text = await readFile(await downloadFile(page, "Save as file"), "utf8");
  const buffer = Buffer.from(
    `\uFEFFMy backup: May 2027\r\n\r\n${text.replace(/.{1,72}/g, "$&\r\n")}`,
  );

  await openRestoreOnFreshInstall(page);
  await chooseFile(page, "Choose a file", { name: "backup.txt", mimeType: "text/plain", buffer });
  expect(omitIds(await restoreAndReload(page))).toEqual(omitIds(data));
});

test("a restore over existing data can be undone", async ({ page }) => {
  await launchApp(page, { data, time });
  await openSetting(page, "Restore backup");
  await fillField(page, "Code", encodeBackup(buildData()).text);
  await pressButton(page, "Replace and restore");
  await expect(getButton(page, /^Operating Systems/)).toBeVisible();
  await pressButton(page, "Undo");
  expect(await readAppData(page)).toEqual(data);
});

test.describe("after starting a new semester from Today", () => {
  test.beforeEach(async ({ page }) => {
    await launchApp(page, {
      data: buildData({ subjects: [buildSubject({ baseAttended: 47, baseHeld: 50 })] }),
      time,
    });
    await pressButton(page, "Start new semester");
    await page.getByRole("heading", { name: "New semester" }).waitFor();
    await pressButton(page, "Start new semester");
  });

  test("the empty semester offers Import", async ({ page }) => {
    await expect(getButton(page, "Import classmate timetable")).toBeVisible();
  });

  test("the past semester keeps its report", async ({ page }) => {
    await openSetting(page, "Past semesters");
    await pressButton(page, "Report");
    await expect(page.getByTestId("report")).toContainText("47/50 · 94.0%");
  });

  test("the past semester keeps its Wrapped", async ({ page }) => {
    await openSetting(page, "Past semesters");
    await pressButton(page, "Wrapped");
    await expect(page.getByRole("heading", { name: /50 classes across 17 weeks/ })).toBeVisible();
  });

  test("the past semester can be deleted", async ({ page }) => {
    await openSetting(page, "Past semesters");
    await pressButton(page, "Delete semester");
    await pressButton(page, "Delete");
    expect(await readCollection(page, "archive")).toEqual([]);
  });
});
