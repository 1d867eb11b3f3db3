import { buildData, buildSession, buildSlot, buildSubject } from "../test/builders";
import { expect, launchApp, readAppData, readCollection, test } from "./support/fixtures";
import {
  fillField,
  getButton,
  getField,
  getText,
  getTopModal,
  openTab,
  pickDate,
  pressButton,
  selectOption,
} from "./support/interactions";

const data = buildData({
  slots: [buildSlot()],
  sessions: ["2027-01-04", "2027-01-11", "2027-01-18"].map((date) => buildSession(date, "present")),
});
const time = "2027-01-20T08:00";

async function openSlot(page, launchData = data) {
  await launchApp(page, { data: launchData, time });
  await pressButton(page, "Timetable");
  await pressButton(page, /^Operating Systems/);
}

async function openNewSubject(page) {
  await launchApp(page, { data, time });
  await openTab(page, "Subjects");
  await pressButton(page, "Add subject");
}

test("an end that is not after the start is rejected", async ({ page }) => {
  await openSlot(page);
  await fillField(page, "End", "9");
  await pressButton(page, "Save class");
  await expect(getText(page, "The end must be after the start.")).toBeVisible();
  expect(await readCollection(page, "slots")).toEqual(data.slots);
});

test("an overlap warns and still saves", async ({ page }) => {
  await launchApp(page, { data, time });
  await pressButton(page, "Timetable");
  await page.getByTestId("cell-2-09:00").click();
  await selectOption(page, "Operating Systems");
  await page.getByRole("checkbox", { name: "Monday" }).click();
  await expect(getText(page, "Overlaps Operating Systems on Monday")).toBeVisible();
  await pressButton(page, "Add 2 classes");
  await expect(getButton(page, /Monday 09:00–09:50/)).toHaveCount(2);
});

test("moving a class to another weekday leaves its past alone", async ({ page }) => {
  await openSlot(page);
  await selectOption(page, "Tuesday");
  await pressButton(page, "Save class");
  await pressButton(page, "From today on");
  expect(await readAppData(page)).toMatchObject({
    sessions: data.sessions,
    slots: [
      { weekday: 1, until: "2027-01-19" },
      { weekday: 2, from: "2027-01-20" },
    ],
  });
});

test("the first labelled slot asks for the student's batch", async ({ page }) => {
  await openSlot(page, buildData({ slots: [buildSlot({ from: "2027-01-20" })] }));
  await pressButton(page, /^More/);
  await fillField(page, "Lab batch", "b2");
  await pressButton(page, "Save class");
  await selectOption(page.getByRole("dialog", { name: "Which batch are you in?" }), "B2");
  expect(await readCollection(page, "semester")).toMatchObject({ batch: "B2" });
});

test("backdating a slot asks which day the portal numbers run up to", async ({ page }) => {
  const subjects = [buildSubject({ baseAttended: 2, baseHeld: 3 })];
  await openSlot(page, buildData({ subjects, slots: [buildSlot({ from: "2027-01-20" })] }));
  await pressButton(page, /^More/);
  await pickDate(page, "Runs from", "4 January 2027");
  await pressButton(page, "Save class");
  await pressButton(page, "Use this day");
  expect(await readCollection(page, "subjects")).toMatchObject([{ baseAsOf: "2027-01-19" }]);
});

test("a repeated subject name is offered as a lab", async ({ page }) => {
  await openNewSubject(page);
  await fillField(page, "Name", " operating  SYSTEMS");
  await pressButton(page, 'Use "Operating Systems Lab"');
  await expect(getField(page, "Name")).toHaveValue("Operating Systems Lab");
});

test("leaving an edited form asks first", async ({ page }) => {
  await openNewSubject(page);
  await fillField(page, "Name", "Ethics");
  await pressButton(page, "Back");
  await pressButton(page, "Keep editing");
  await expect(getField(page, "Name")).toHaveValue("Ethics");
});

test("deleting a subject names its records and can be undone", async ({ page }) => {
  await launchApp(page, { data, time });
  await pressButton(page, /^Operating Systems:/);
  await pressButton(page, "Edit subject");
  await pressButton(page, "Delete subject");
  await expect(getTopModal(page)).toContainText("3 records");
  await pressButton(page, "Delete");
  await expect(getButton(page, "Add your first subject")).toBeVisible();
  await pressButton(page, "Undo");
  expect(await readAppData(page)).toEqual(data);
});
