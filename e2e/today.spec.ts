import { buildData, buildSession, buildSlot, buildSubject } from "../test/builders";
import { expect, launchApp, test } from "./support/fixtures";
import {
  fillField,
  getButton,
  getField,
  getText,
  openSetting,
  openTab,
  pressButton,
} from "./support/interactions";

const data = buildData({
  subjects: [buildSubject({ baseAttended: 30, baseHeld: 40 })],
  slots: [buildSlot(), buildSlot({ id: "late", start: "14:00", end: "14:50" })],
});

function getFirstClass(page) {
  return page.getByRole("group", { name: "09:00–09:50" });
}

test("the next class shows its room, block and minutes", async ({ page }) => {
  await launchApp(page, { data, time: "2027-01-04T08:48" });
  await expect(page.getByTestId("next-class")).toContainText(
    /in 12 min.*Operating Systems.*Room 204 · Block C/,
  );
});

test("times follow the phone's 12-hour setting", async ({ page }) => {
  await launchApp(page, { data, time: "2027-01-04T09:10", settings: { uses12HourFormat: true } });
  await expect(getText(page, "Now, until 9:50 AM")).toBeVisible();
});

test("a double tap marks once, and the mark survives a reload", async ({ page }) => {
  await launchApp(page, { data });
  await getButton(getFirstClass(page), "Present").dblclick();
  await page.reload();
  await expect(getFirstClass(page)).toContainText("31/41");
});

test("a mark can be cleared", async ({ page }) => {
  await launchApp(page, { data: { ...data, sessions: [buildSession("2027-01-04", "absent")] } });
  await pressButton(getFirstClass(page), "Clear mark");
  await expect(getFirstClass(page)).toContainText("30/40");
});

test("Mark all can be undone", async ({ page }) => {
  await launchApp(page, { data });
  await pressButton(page, "Mark all");
  await pressButton(page, "All absent");
  await expect(getFirstClass(page)).toContainText("30/42");
  await pressButton(page, "Undo");
  await expect(getFirstClass(page)).toContainText("30/40");
});

test("an extra class counts at once", async ({ page }) => {
  await launchApp(page, { data });
  await pressButton(page, "+ Extra class");
  await fillField(page, "Start", "4.30");
  await pressButton(page, "Add extra class");
  await expect(page.getByRole("group", { name: "16:30–17:30" })).toContainText("31/41");
});

test("a holiday is shown by name", async ({ page }) => {
  await launchApp(page, {
    data: { ...data, holidays: [{ id: "1", date: "2027-01-04", name: "Pongal" }] },
  });
  await expect(getText(page, "Holiday: Pongal")).toBeVisible();
});

test("marking moves none of the buttons", async ({ page }) => {
  await launchApp(page, { data });
  const button = getButton(getFirstClass(page), /^Cancelled/);
  await button.waitFor();
  await page.evaluate(() => document.fonts.ready);
  const boxBefore = await button.boundingBox();
  await button.click();
  expect(await button.boundingBox()).toEqual(boxBefore);
});

test("a form does not offer to undo a change made before it opened", async ({ page }) => {
  await launchApp(page, { data });
  await pressButton(page, "Mark all");
  await pressButton(page, "All absent");
  await openSetting(page, "Asha");
  await expect(getField(page, "Your name")).toBeVisible();
  await expect(getButton(page, "Undo")).toBeHidden();
});

test("every tab that was hidden during a change shows it on return", async ({ page }) => {
  await launchApp(page, { data });
  for (const [tabName, text] of [
    ["Subjects", "30/40"],
    ["Plan", /30\/42$/],
    ["Calendar", "Activity"],
  ]) {
    await openTab(page, tabName);
    await getText(page, text).waitFor();
  }
  await pressButton(page, /4 January: Unmarked/);
  await pressButton(page, "Absent");
  await pressButton(page, "Close");

  for (const [tabName, text] of [
    ["Subjects", "30/41"],
    ["Plan", /30\/43$/],
    ["Today", "Attend 3"],
  ]) {
    await openTab(page, tabName);
    await expect(getText(page, text)).toBeVisible();
  }
  await expect(getButton(page, "Absent, selected")).toBeVisible();
});
