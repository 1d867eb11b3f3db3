import type { Page } from "@playwright/test";
import { addHistory, createSemester } from "../../dev/samples/generateSemester";
import { ENGINEERING, SIX_DAYS_WITH_BATCHES } from "../../dev/samples/timetables";
import { encodeBackup } from "../../src/domain/codes/backupCode";
import { createSharedTimetable } from "../../src/domain/codes/sharedTimetable";
import { encodeTimetable } from "../../src/domain/codes/timetableCode";
import { setHolidays } from "../../src/domain/schedule/calendarEdits";
import { startNewSemester } from "../../src/domain/semester/rollover";
import { updateProfile } from "../../src/domain/semester/settings";
import { buildData } from "../../test/builders";
import { launchApp } from "./fixtures";
import { fillField, openSetting, openTab, pressButton, selectOption } from "./interactions";

// Together the tours visit every screen and sheet. Each calls `inspect` once on each of them.

const time = "2027-03-10T09:40";
const history = addHistory(createSemester(ENGINEERING, "2027-04-30"), {
  lastDate: "2027-03-08",
  attendedShare: 0.8,
});
const semester = setHolidays(history, ["2027-03-05"], "Founders' Day");

type Tour = (page: Page, theme: string, inspect: () => Promise<void>) => Promise<void>;

function launchWithTheme(page: Page, theme: string, data, options = {}) {
  return launchApp(page, { data: updateProfile(data, { theme }), time, ...options });
}

export const SCREEN_TOURS: Record<string, Tour> = {
  async "first run"(page, theme, inspect) {
    await launchWithTheme(page, theme, buildData({ subjects: [], profile: { name: "" } }));
    await page.getByText("Know what you can miss.").waitFor();
    await inspect();
    await pressButton(page, "Set up my semester");
    await pressButton(page, "Continue");
    await inspect();
    await pressButton(page, /^First day/);
    await inspect();
    await pressButton(page, "Close");
    await fillField(page, "Your name", "Asha");
    await pressButton(page, "Continue");
    await inspect();
    await launchWithTheme(page, theme, semester, { rawEntries: [["leeway:swaps", "{"]] });
    await pressButton(page, "Try again");
    await inspect();
  },

  async tracking(page, theme, inspect) {
    await launchWithTheme(page, theme, semester);
    await pressButton(page, "Present");
    await inspect();
    await pressButton(page, /^Mark all of/);
    await inspect();
    await pressButton(page, "All present");
    await inspect();
    await pressButton(page, "+ Extra class");
    await selectOption(page, "Materials Science");
    await inspect();
    await pressButton(page, "Add extra class");
    await pressButton(page, "Timetable");
    await inspect();
    await pressButton(page, /^Materials Science Lab/);
    await inspect();
  },

  async subjects(page, theme, inspect) {
    await launchWithTheme(page, theme, semester);
    await pressButton(page, "Later");
    await openTab(page, "Subjects");
    await inspect();
    await pressButton(page, /^Professional Communication/);
    await inspect();
    await pressButton(page, "Update from portal");
    await fillField(page, "Attended so far", "18");
    await fillField(page, "Held so far", "20");
    await inspect();
    await pressButton(page, "Save");
    await pressButton(page, "Edit subject");
    await inspect();
  },

  async "calendar and plan"(page, theme, inspect) {
    await launchWithTheme(page, theme, semester);
    await pressButton(page, "Later");
    await openTab(page, "Calendar");
    await inspect();
    await pressButton(page, "Monday 8 March");
    await inspect();
    await pressButton(page, "Close");
    await pressButton(page, /^Activity/);
    await inspect();
    await pressButton(page, "Back");
    await selectOption(page, "Holidays");
    await pressButton(page, "Monday 8 March 2027");
    await inspect();
    await openTab(page, "Plan");
    await inspect();
    await selectOption(page, "Triage");
    await inspect();
  },

  async sharing(page, theme, inspect) {
    const classmate = createSemester(SIX_DAYS_WITH_BATCHES, "2027-04-30");
    await launchWithTheme(page, theme, semester);
    await pressButton(page, "Later");
    await openTab(page, "Settings");
    await inspect();
    for (const title of ["Share timetable", "Back up", "Share report", "Start new semester"]) {
      await openSetting(page, title);
      await inspect();
      await pressButton(page, "Back");
    }
    await openSetting(page, "Import timetable");
    await pressButton(page, "Continue");
    await inspect();
    await fillField(
      page,
      "Code",
      encodeTimetable(createSharedTimetable(classmate, { includesCalendar: true })),
    );
    await selectOption(page, "B1");
    await inspect();
    await pressButton(page, "Add 5 subjects");
    await inspect();
  },

  async "past semesters"(page, theme, inspect) {
    const data = startNewSemester(semester, { startDate: "2027-03-08", endDate: "2027-06-30" });
    await launchWithTheme(page, theme, data, { settings: { hasScreenReader: true } });
    await openSetting(page, "Restore backup");
    await fillField(page, "Code", encodeBackup(data).text);
    await inspect();
    await pressButton(page, "Replace and restore");
    await openSetting(page, "Past semesters");
    await inspect();
    await pressButton(page, "Wrapped");
    for (let turnCount = 0; turnCount < 6; turnCount += 1) {
      await inspect();
      await pressButton(page, "Next");
    }
    await inspect();
  },
};
