import { buildData, buildSlot, buildSubject } from "../test/builders";
import { expect, launchApp, test } from "./support/fixtures";
import {
  getText,
  openSetting,
  openTab,
  pressButton,
  readClipboard,
  selectOption,
} from "./support/interactions";

test("check 6: a week with 2 slots at 31/41 predicts 31/43 = 72.1%, flagged", async ({ page }) => {
  const subjects = [buildSubject({ name: "X", baseAttended: 31, baseHeld: 41 })];
  await launchApp(page, {
    data: buildData({ subjects, slots: [buildSlot(), buildSlot({ id: "thu", weekday: 4 })] }),
  });
  await openTab(page, "Plan");
  await pressButton(page, /^From:/);
  await pressButton(page, "Monday 18 January 2027");
  await pressButton(page, "Sunday 24 January 2027");
  await expect(page.getByTestId("prediction-X")).toContainText(
    /75\.6%.*72\.1%.*31\/43.*Below target/,
  );
});

const threeClasses = buildData({
  subjects: [
    buildSubject({ id: "art", name: "Art", baseAttended: 38, baseHeld: 40 }),
    buildSubject({ id: "law", name: "Law", baseAttended: 36, baseHeld: 40, target: 89 }),
    buildSubject({ id: "zoo", name: "Zoology", baseAttended: 34, baseHeld: 40 }),
  ],
  slots: ["art", "law", "zoo"].map((id, index) =>
    buildSlot({ id, subjectId: id, start: `1${index}:00`, end: `1${index}:50` }),
  ),
});

test('check 7: with 3 classes and 1 to attend, the subject closest to its target is "Protect"', async ({
  page,
}) => {
  await launchApp(page, { data: threeClasses });
  await openTab(page, "Plan");
  await selectOption(page, "Triage");
  await expect(getText(page, "1 of 3")).toBeVisible();
  await expect(page.getByTestId("triage-entry")).toContainText([
    /Protect.*Law/,
    /Safe to skip.*Zoology/,
    /Safe to skip.*Art/,
  ]);
});

test("a class that has ended can be marked in triage", async ({ page }) => {
  await launchApp(page, { data: threeClasses, time: "2027-01-04T10:55" });
  await pressButton(page, "Later");
  await openTab(page, "Plan");
  await selectOption(page, "Triage");
  await pressButton(page, "Present");
  await expect(page.getByTestId("triage-entry")).toContainText(["Law", "Zoology"]);
  await expect(page.getByRole("heading", { name: "Done" })).toBeVisible();
});

test("the report that is sent is the one previewed", async ({ page }) => {
  await launchApp(page, { data: threeClasses });
  await openSetting(page, "Share report");
  const preview = await page.getByTestId("report").textContent();
  await pressButton(page, "Share report");
  expect(preview).toContain("Overall 108/120 · 90.0%");
  expect(await readClipboard(page)).toBe(preview);
});
