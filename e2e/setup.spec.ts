import sharp from "sharp";
import { ENGINEERING } from "../dev/samples/timetables";
import { buildData } from "../test/builders";
import { expect, launchApp, readCollection, test } from "./support/fixtures";
import {
  chooseFile,
  fillField,
  getButton,
  getField,
  getText,
  openSetting,
  openTab,
  pressButton,
  startCountingTaps,
} from "./support/interactions";

test('check 1: setup with no subjects leads to "Add your first subject"', async ({ page }) => {
  await launchApp(page);
  await completeSetup(page);
  await expect(page.getByRole("heading", { name: "Subjects", exact: true })).toBeVisible();
  await expect(getButton(page, "Add your first subject")).toBeVisible();
});

test('check 2: baseline 30/40 marked present once is 31/41 = 75.6%, "Can miss 0"', async ({
  page,
}) => {
  await launchApp(page, { data: buildData({ subjects: [] }) });
  await fillNewSubject(page, "30", "40");
  await pressButton(page, "Add class");
  await page.getByRole("checkbox", { name: "Monday" }).click();
  await fillField(page, "Start", "9");
  await pressButton(page, "Add class");
  await pressButton(page, "Save");

  await pressButton(page, "Present");

  await expect(page.getByRole("group", { name: "Physics" })).toContainText(
    /31\/41.*75\.6%.*Can miss 0/,
  );
});

test('check 3: baseline 20/30 shows "Attend 10 to recover"', async ({ page }) => {
  await launchApp(page, { data: buildData({ subjects: [] }) });
  await openTab(page, "Subjects");
  await fillNewSubject(page, "20", "30");
  await pressButton(page, "Save");
  await expect(getText(page, "Attend 10 to recover")).toBeVisible();
});

test("a picked photo is stored as a 160-pixel data URI", async ({ page }) => {
  await launchApp(page, { data: buildData() });
  await openSetting(page, "Asha");
  await chooseFile(page, "Add a photo (optional)", "assets/icon.png");
  await getButton(page, "Change photo").waitFor();
  await pressButton(page, "Save");

  const [, base64] = (await readCollection(page, "profile")).photoUri.split(
    "data:image/jpeg;base64,",
  );
  expect(await sharp(Buffer.from(base64, "base64")).metadata()).toMatchObject({
    width: 160,
    height: 160,
  });
});

test("a 34-period timetable is entered in at most 240 taps", async ({ page }) => {
  test.slow();
  await page.emulateMedia({ reducedMotion: "reduce" });
  await launchApp(page);
  const readTapCount = await startCountingTaps(page);
  await completeSetup(page);

  for (const { name, code, slots } of ENGINEERING) {
    await pressButton(page, "Add subject");
    await tapAndType(page, "Name", name);
    await tapAndType(page, "Short code", code);
    for (const { weekday, start, end, room } of slots) {
      await pressButton(page, "Add class");
      await page
        .getByRole("checkbox")
        .nth(weekday - 1)
        .click();
      await tapAndType(page, "Start", start);
      await tapAndType(page, "End", end);
      await tapAndType(page, "Room", room);
      await pressButton(page, "Add class");
    }
    await pressButton(page, "Save");
  }

  expect(await readTapCount()).toBeLessThanOrEqual(240);
  expect(await readCollection(page, "slots")).toMatchObject(
    ENGINEERING.flatMap(({ slots }) => slots),
  );
});

/** Costs no tap when the form has already filled in `text`. */
async function tapAndType(page, label: string, text: string) {
  const field = getField(page, label);
  if ((await field.inputValue()) === text) return;
  await field.click();
  await field.fill(text);
}

async function completeSetup(page) {
  await pressButton(page, "Set up my semester");
  await tapAndType(page, "Your name", "Asha");
  await pressButton(page, "Continue");
}

async function fillNewSubject(page, attended: string, held: string) {
  await pressButton(page, "Add your first subject");
  await fillField(page, "Name", "Physics");
  await fillField(page, "Attended so far", attended);
  await fillField(page, "Held so far", held);
}
