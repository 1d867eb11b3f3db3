import { buildData, buildSession, buildSlot, buildSubject } from "../test/builders";
import {
  expect,
  launchApp,
  readAppData,
  readCollection,
  relaunchApp,
  resumeApp,
  test,
} from "./support/fixtures";
import {
  fillField,
  getButton,
  getText,
  getTopModal,
  openSetting,
  openTab,
  pickDate,
  pressButton,
  selectOption,
} from "./support/interactions";

const subjects = [buildSubject({ baseAttended: 30, baseHeld: 40 })];

async function openHolidayMode(page) {
  await openTab(page, "Calendar");
  await selectOption(page, "Holidays");
}

async function nameHoliday(page, name: string) {
  await pressButton(page, /^Add holiday/);
  await fillField(page, "Holiday name", name);
  await pressButton(page, "Save");
}

test("check 5: a holiday on a marked Friday lists 1 record, clears it and leaves no catch-up", async ({
  page,
}) => {
  await launchApp(page, {
    data: buildData({ slots: [buildSlot({ weekday: 5 })] }),
    time: "2027-01-08T09:00",
  });
  await pressButton(page, "Present");
  await openHolidayMode(page);
  await pressButton(page, "Friday 8 January 2027");
  await nameHoliday(page, "Fest");
  await expect(page.getByRole("listitem")).toHaveText([
    /Operating Systems.*Fri 8 January.*Present/,
  ]);

  await pressButton(page, "Clear and save");
  await relaunchApp(page, "2027-01-09T09:00");

  await expect(getText(page, "No classes today")).toBeVisible();
  await expect(getText(page, /unmarked/)).toBeHidden();
  expect(await readCollection(page, "sessions")).toEqual([]);
});

test("a range across two months is listed as one holiday", async ({ page }) => {
  await launchApp(page, { data: buildData() });
  await openHolidayMode(page);
  await selectOption(page, "Pick a range");
  await pressButton(page, "Friday 29 January 2027");
  await pressButton(page, "Next month");
  await pressButton(page, "Tuesday 2 February 2027");
  await nameHoliday(page, "Break");
  await expect(getButton(page, /^Break/)).toContainText("Fri 29 January – Tue 2 February");
});

test("deleting a holiday leaves its classes unmarked", async ({ page }) => {
  const holidays = [{ id: "1", date: "2027-01-04", name: "Fest" }];
  await launchApp(page, {
    data: buildData({ slots: [buildSlot()], holidays }),
    time: "2027-01-05T08:00",
  });
  await openTab(page, "Calendar");
  await pressButton(page, /^Fest/);
  await pressButton(page, "Delete holiday");
  await expect(getButton(page, "Operating Systems, Monday 4 January: Unmarked")).toBeVisible();
});

test("at 30/40, two periods missed on one day give 30/42, and each can be edited", async ({
  page,
}) => {
  const slots = [buildSlot(), buildSlot({ id: "second", start: "10:00", end: "10:50" })];
  const sessions = slots.map(({ id, start, end }) =>
    buildSession("2027-01-04", "absent", { slotId: id, start, end }),
  );
  await launchApp(page, {
    data: buildData({ subjects, slots, sessions }),
    time: "2027-01-05T08:00",
  });
  await openTab(page, "Calendar");
  await pressButton(page, /4 January: Absent, Absent/);
  const secondPeriod = page.getByRole("group", { name: "10:00–10:50" });
  await expect(secondPeriod).toContainText(/30\/42.*Attend 6 to recover/);

  await pressButton(secondPeriod, "Present");
  await pressButton(page, "Close");

  await expect(getButton(page, /4 January: Absent, Present/)).toHaveText("AP");
});

test("a cell without a class takes an extra", async ({ page }) => {
  await launchApp(page, { data: buildData() });
  await openTab(page, "Calendar");
  await pressButton(page, /4 January: No class/);
  await pressButton(page, "Absent");
  await pressButton(page, "Close");
  await expect(getButton(page, /4 January: Absent \(extra\)/)).toHaveText("E");
});

test("the grid opens scrolled to today", async ({ page }) => {
  await launchApp(page, { data: buildData(), time: "2027-01-27T08:00" });
  await openTab(page, "Calendar");
  await expect(getButton(page, "Wednesday 27 January")).toBeInViewport({ ratio: 1 });
});

test("a record from before a moved start date can be found and deleted", async ({ page }) => {
  await launchApp(page, {
    data: buildData({ sessions: [buildSession("2027-01-04", "absent")], slots: [buildSlot()] }),
    time: "2027-01-08T08:00",
  });
  await openSetting(page, "Dates and default target");
  await pickDate(page, "First day", "7 January 2027");
  await pressButton(page, "Save");

  await openTab(page, "Subjects");
  await pressButton(page, /^Operating Systems/);
  await pressButton(page, /^Mon 4 January/);
  await pressButton(page, "Clear mark");

  expect(await readAppData(page)).toMatchObject({
    semester: { startDate: "2027-01-07" },
    sessions: [],
  });
});

test.describe("a Saturday that follows Monday", () => {
  test.beforeEach(async ({ page }) => {
    await launchApp(page, {
      data: buildData({ slots: [buildSlot({ from: "2027-01-05" })] }),
      time: "2027-01-09T08:00",
    });
    await openTab(page, "Calendar");
    await pressButton(page, "Saturday 9 January");
    await pressButton(page, "This day follows another weekday's timetable");
    await selectOption(page, "Monday");
    await pressButton(page, "Close");
  });

  test("has Monday's class in the grid", async ({ page }) => {
    await expect(getButton(page, "Operating Systems, Saturday 9 January: Unmarked")).toBeVisible();
  });

  test("has Monday's class on Today", async ({ page }) => {
    await openTab(page, "Today");
    await expect(page.getByRole("group", { name: "Operating Systems, 09:00–09:50" })).toBeVisible();
  });

  test("has Monday's class in catch-up", async ({ page }) => {
    await resumeApp(page, "2027-01-10T08:00");
    await expect(page.getByTestId("catch-up-card")).toContainText("Saturday 9 January");
  });
});

test("Update from portal does not count a recorded class twice", async ({ page }) => {
  const sessions = ["2027-01-07", "2027-01-11"].map((date) =>
    buildSession(date, "absent", { slotId: null }),
  );
  await launchApp(page, { data: buildData({ sessions }), time: "2027-01-12T08:00" });
  await pressButton(page, /^Operating Systems:/);
  await pressButton(page, "Update from portal");
  await fillField(page, "Attended so far", "30");
  await fillField(page, "Held so far", "40");
  await pickDate(page, "These numbers run up to", "8 January 2027");
  await pressButton(page, "Save");
  await expect(page.getByTestId("subject-summary")).toContainText("30/41");
  await expect(getButton(page, /^Thu 7 January/)).toContainText("Inside the portal's numbers");
});

test("a day in Activity opens its classes", async ({ page }) => {
  await launchApp(page, {
    data: buildData({ slots: [buildSlot()], sessions: [buildSession("2027-01-04", "absent")] }),
  });
  await openTab(page, "Calendar");
  await pressButton(page, /^Activity/);
  await pressButton(page, "Monday 4 January: 0 of 1 attended");
  await expect(getButton(getTopModal(page), "Absent, selected")).toBeVisible();
});

test("Update all from portal leaves a blank subject as it is", async ({ page }) => {
  await launchApp(page, {
    data: buildData({ subjects: [...subjects, buildSubject({ id: "art", name: "Art" })] }),
  });
  await openTab(page, "Subjects");
  await pressButton(page, "Update all from portal");
  await fillField(page.getByRole("group", { name: "Art" }), "Attended so far", "9");
  await fillField(page.getByRole("group", { name: "Art" }), "Held so far", "10");
  await pressButton(page, "Save numbers");
  await expect(page.getByTestId("overall")).toContainText("39 of 50 classes");
});
