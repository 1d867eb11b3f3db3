import sharp from "sharp";
import { addHistory, createSemester } from "../dev/samples/generateSemester";
import { ENGINEERING, SIX_DAYS_WITH_BATCHES } from "../dev/samples/timetables";
import { encodeBackup } from "../src/domain/codes/backupCode";
import { createSharedTimetable } from "../src/domain/codes/sharedTimetable";
import { decodeTimetable, encodeTimetable } from "../src/domain/codes/timetableCode";
import { editSlot } from "../src/domain/schedule/slotEdits";
import { formatReport } from "../src/utils/reportText";
import { buildData, buildNow } from "../test/builders";
import { frameJson } from "../test/codes";
import { captureQrCode, runWithCamera } from "./support/camera";
import { expect, launchApp, readAppData, readCollection, test } from "./support/fixtures";
import {
  chooseFile,
  downloadFile,
  fillField,
  getButton,
  getField,
  getText,
  openSetting,
  pressButton,
  readClipboard,
  selectOption,
  startCountingTaps,
  writeClipboard,
} from "./support/interactions";

const sender = addHistory(createSemester(ENGINEERING, "2027-04-30"), {
  lastDate: "2027-02-14",
  attendedShare: 0.8,
});
const code = encodeTimetable(createSharedTimetable(sender));
const time = "2027-02-15T07:00";

async function openShareScreen(page, data = sender) {
  await launchApp(page, { data, time });
  await openSetting(page, "Share timetable");
}

async function openImportOnFreshInstall(page) {
  await launchApp(page, { time });
  await pressButton(page, "Import classmate timetable");
}

async function finishFirstRun(page) {
  await pressButton(page, /^Add \d+ subjects/);
  await expect(getField(page, "Your name")).toBeFocused();
  await page.keyboard.type("Ravi");
  await pressButton(page, "Continue");
  await pressButton(page, "Skip");
  await page.getByTestId("overall").waitFor();
}

async function expectSendersTimetable(page) {
  const imported = await readAppData(page);
  expect(createSharedTimetable(imported)).toEqual(createSharedTimetable(sender));
  expect(imported.sessions).toEqual([]);
}

test.describe("check 8: a fresh setup gets the same subjects and slots, with no sessions", () => {
  test.use({ deviceScaleFactor: 2 });

  test("from the pasted message", async ({ page, secondPage }) => {
    await openShareScreen(page);
    await pressButton(page, "Send as a message");
    const message = await readClipboard(page);

    await openImportOnFreshInstall(secondPage);
    await fillField(secondPage, "Code", message);
    await finishFirstRun(secondPage);
    await expectSendersTimetable(secondPage);
  });

  test("from the camera", async ({ page }) => {
    await openShareScreen(page);
    await runWithCamera(await captureQrCode(page), async (cameraPage) => {
      await openImportOnFreshInstall(cameraPage);
      await pressButton(cameraPage, "Scan QR");
      await finishFirstRun(cameraPage);
      await expectSendersTimetable(cameraPage);
    });
  });

  test("from the poster at 800 pixels wide and JPEG quality 60", async ({ page, secondPage }) => {
    await openShareScreen(page);
    const buffer = await sharp(await downloadFile(page, "Share QR image"))
      .resize(800)
      .jpeg({ quality: 60 })
      .toBuffer();

    await openImportOnFreshInstall(secondPage);
    await chooseFile(secondPage, "Choose a picture", {
      name: "poster.jpg",
      mimeType: "image/jpeg",
      buffer,
    });
    await finishFirstRun(secondPage);
    await expectSendersTimetable(secondPage);
  });
});

test("a code with batches on the clipboard fills the Subjects list in at most 7 taps", async ({
  page,
}) => {
  await launchApp(page, { time });
  await writeClipboard(
    page,
    encodeTimetable(createSharedTimetable(createSemester(SIX_DAYS_WITH_BATCHES, "2027-04-30"))),
  );
  const readTapCount = await startCountingTaps(page);

  await pressButton(page, "Import classmate timetable");
  await pressButton(page, "Paste");
  await selectOption(page, "B2");
  await finishFirstRun(page);

  await expect(getButton(page, /^Compiler Design/)).toBeVisible();
  expect(await readTapCount()).toBeLessThanOrEqual(7);
});

test("portal numbers after an import end on the classmate's own status line", async ({ page }) => {
  await launchApp(page, { data: buildData({ subjects: [] }), time });
  await pressButton(page, "Import classmate timetable");
  await fillField(page, "Code", code);
  await pressButton(page, "Add 11 subjects");
  const subjectCard = page.getByRole("group", { name: "Materials Science Lab" });
  await fillField(subjectCard, "Attended so far", "9");
  await fillField(subjectCard, "Held so far", "9");
  await pressButton(page, "Save numbers");
  await expect(getButton(page, /^Materials Science Lab/)).toContainText("Can miss 3");
});

test("a code with dates sets the semester on a first run", async ({ page }) => {
  await openShareScreen(page);
  await page.getByRole("switch", { name: "Add dates and holidays" }).click();
  await pressButton(page, "Copy");
  await openImportOnFreshInstall(page);
  await pressButton(page, "Paste");
  await finishFirstRun(page);
  expect(await readCollection(page, "semester")).toMatchObject({
    startDate: "2027-01-04",
    endDate: "2027-04-30",
  });
});

test("an import on a first run can be undone from Welcome", async ({ page }) => {
  await openImportOnFreshInstall(page);
  await fillField(page, "Code", code);
  await pressButton(page, "Add 11 subjects");
  await getField(page, "Your name").waitFor();
  await pressButton(page, "Back");
  await pressButton(page, "Undo");
  expect(await readCollection(page, "subjects")).toEqual([]);
});

test("an unticked subject is left out of the code", async ({ page }) => {
  await openShareScreen(page);
  await pressButton(page, /^All 11 subjects/);
  await page.getByRole("checkbox").first().click();
  await pressButton(page, "Done");
  await pressButton(page, "Copy");
  expect(decodeTimetable(await readClipboard(page)).value.subjects).toEqual(
    createSharedTimetable(sender).subjects.slice(1),
  );
});

test.describe("a mid-term update after six marked weeks", () => {
  test.beforeEach(async ({ page }) => {
    const [moved, relocated] = sender.slots;
    const now = buildNow("2027-02-15");
    let updated = editSlot(
      sender,
      moved,
      { ...moved, start: "18:00", end: "18:45" },
      "future",
      now,
    );
    updated = editSlot(updated, relocated, { ...relocated, room: "310" }, "future", now);

    await launchApp(page, { data: sender, time });
    await openSetting(page, "Import timetable");
    await fillField(page, "Code", encodeTimetable(createSharedTimetable(updated)));
  });

  test("previews exactly the two changes", async ({ page }) => {
    await expect(page.getByRole("listitem")).toHaveText([
      "Mon 16:00 moves to 18:00",
      "Room TTB218 becomes 310 for Wed 17:00",
    ]);
  });

  test("keeps every figure and adds no unmarked class", async ({ page }) => {
    await pressButton(page, "Update 1 subject");
    await openSetting(page, "Share report");
    await expect(page.getByTestId("report")).toHaveText(
      formatReport(sender, buildNow("2027-02-15", "07:00")),
    );
  });

  test("can be undone", async ({ page }) => {
    await pressButton(page, "Update 1 subject");
    await pressButton(page, "Undo");
    expect(await readAppData(page)).toEqual(sender);
  });
});

test.describe("the import screen", () => {
  test.beforeEach(async ({ page }) => {
    await launchApp(page, { data: sender, time, settings: { deniesCamera: true } });
    await openSetting(page, "Import timetable");
  });

  test("says that the same code changes nothing", async ({ page }) => {
    await fillField(page, "Code", code);
    await expect(getText(page, "Nothing to change")).toBeVisible();
  });

  test("keeps paste available when the camera is denied", async ({ page }) => {
    await pressButton(page, "Scan QR");
    await expect(getButton(page, "Open settings")).toBeVisible();
    await expect(getButton(page, "Paste")).toBeEnabled();
  });

  test("refuses each kind of bad code with its cause, and changes nothing", async ({ page }) => {
    const textsByCause = {
      "No code found": "hello",
      "cut short": code.slice(0, 200),
      "is damaged": `${code.slice(0, -8)}00000000`,
      "newer version": code.replace("ATT1", "ATT2"),
      damaged: frameJson("ATT1", "[1]"),
      "a backup code": encodeBackup(sender).text,
      "too large": "a".repeat(1_000_001),
    };
    for (const [cause, text] of Object.entries(textsByCause)) {
      await writeClipboard(page, text);
      await pressButton(page, "Paste");
      await expect(page.getByRole("alert")).toContainText(
        new RegExp(`Code not recognised\\..*${cause}`),
      );
    }
    expect(await readAppData(page)).toEqual(sender);
  });

  test("passes a backup code on to Restore", async ({ page }) => {
    await fillField(page, "Code", encodeBackup(sender).text);
    await pressButton(page, "Continue");
    await pressButton(page, "Open in Restore backup");
    await expect(getText(page, "Restore this backup?")).toBeVisible();
  });
});
