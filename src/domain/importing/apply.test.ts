import * as fc from "fast-check";
import { addHistory, createSemester } from "../../../dev/samples/generateSemester";
import { FIVE_SUBJECTS } from "../../../dev/samples/timetables";
import { dates, sharedTimetables } from "../../../test/arbitraries";
import { buildData, buildNow, buildSession, buildSlot, buildSubject } from "../../../test/builders";
import { summarizeSemester } from "../attendance/summary";
import { listUnmarked } from "../attendance/unmarked";
import { createSharedTimetable } from "../codes/sharedTimetable";
import { getOccurrencesOn } from "../schedule/occurrences";
import { applyImport, createImportOptions } from "./apply";
import { listConflictingDates } from "./calendar";
import { listClashes } from "./clashes";

const now = buildNow("2027-01-20", "00:00");

function importInto(data, timetable, options = {}) {
  return applyImport(data, timetable, { ...createImportOptions(data, now.date), ...options }, now);
}

describe("for any timetable and options", () => {
  const data = addHistory(createSemester(FIVE_SUBJECTS, "2027-04-30"), {
    lastDate: "2027-01-19",
    attendedShare: 0.8,
  });
  const importOptions = fc.record({
    mode: fc.constantFrom("merge", "replace"),
    batch: fc.constantFrom("", "B1"),
    startDate: dates,
    includesCalendar: fc.boolean(),
  });

  test("importing a second time changes nothing", () => {
    fc.assert(
      fc.property(sharedTimetables, importOptions, (timetable, options) => {
        const imported = importInto(data, timetable, options);
        expect(importInto(imported, timetable, options)).toBe(imported);
      }),
    );
  });

  test("no subject's attended or held count changes", () => {
    const expected = summarizeSemester(data).subjects.map(({ subject, attended, held }) => ({
      subject,
      attended,
      held,
    }));
    fc.assert(
      fc.property(sharedTimetables, importOptions, (timetable, options) => {
        const { subjects } = summarizeSemester(importInto(data, timetable, options));
        expect(subjects.slice(0, expected.length)).toMatchObject(expected);
      }),
    );
  });

  test("an import from today adds no unmarked class to the past", () => {
    fc.assert(
      fc.property(sharedTimetables, importOptions, (timetable, { mode, batch }) => {
        expect(listUnmarked(importInto(data, timetable, { mode, batch }), now)).toEqual([]);
      }),
    );
  });
});

describe("with a subject of the same name", () => {
  const slots = [buildSlot(), buildSlot({ id: "thu", weekday: 4 })];
  const data = buildData({ subjects: [buildSubject({ target: 80 })], slots });
  const timetable = createSharedTimetable(
    buildData({
      subjects: [buildSubject({ name: "operating systems", color: "#000000" })],
      slots: [slots[0], { ...slots[1], start: "11:00", end: "11:50" }],
    }),
  );

  test("the subject's own fields stay", () => {
    expect(importInto(data, timetable).subjects).toEqual(data.subjects);
  });

  test("an unchanged slot keeps its id", () => {
    expect(importInto(data, timetable).slots[0]).toEqual(slots[0]);
  });

  test("the new schedule begins on the chosen date", () => {
    const imported = importInto(data, timetable, { startDate: "2027-01-25" });
    expect(getOccurrencesOn(imported, "2027-01-21")).toMatchObject([{ start: "09:00" }]);
    expect(getOccurrencesOn(imported, "2027-01-28")).toMatchObject([{ start: "11:00" }]);
  });

  test("a class moved to a time that has passed today is not expected today", () => {
    const evening = buildNow("2027-01-21", "20:00");
    const imported = applyImport(data, timetable, createImportOptions(data, evening.date), evening);
    expect(getOccurrencesOn(imported, evening.date)).toMatchObject([{ start: "09:00" }]);
  });

  test("Skip leaves the subject alone", () => {
    expect(importInto(data, timetable, { excludedNames: ["operating systems"] })).toBe(data);
  });
});

describe("with subjects that are not in the code", () => {
  const data = buildData({
    subjects: [buildSubject(), buildSubject({ id: "art", name: "Art" })],
    slots: [buildSlot()],
    sessions: [buildSession("2027-01-11", "present")],
  });
  const timetable = createSharedTimetable(
    buildData({ subjects: [buildSubject({ name: "Ethics" })], slots: [buildSlot()] }),
  );

  test("Merge keeps their classes", () => {
    expect(getOccurrencesOn(importInto(data, timetable), "2027-01-25")).toHaveLength(2);
  });

  test("Merge reports the clash with a kept class", () => {
    expect(listClashes(data, importInto(data, timetable))).toMatchObject([
      { subjectName: "Ethics", otherSubjectName: "Operating Systems" },
    ]);
  });

  test("Replace ends their slots", () => {
    expect(
      getOccurrencesOn(importInto(data, timetable, { mode: "replace" }), "2027-01-25"),
    ).toHaveLength(1);
  });

  test("Replace keeps a class of theirs that ended earlier today", () => {
    const evening = buildNow("2027-01-18", "20:00");
    const options = {
      ...createImportOptions(data, evening.date),
      mode: "replace",
      excludedNames: ["Ethics"],
    };
    expect(
      getOccurrencesOn(applyImport(data, timetable, options, evening), evening.date),
    ).toMatchObject([{ subjectId: "os" }]);
  });

  test("Replace removes only those without attendance", () => {
    const { subjects } = importInto(data, timetable, { mode: "replace" });
    expect(subjects.map(({ name }) => name)).toEqual(["Operating Systems", "Ethics"]);
  });
});

describe("with a calendar in the code", () => {
  const data = buildData({
    sessions: [buildSession("2027-01-04", "present"), buildSession("2027-01-11", "present")],
  });
  const calendar = {
    startDate: "2027-01-04",
    endDate: "2027-05-14",
    holidays: [
      { date: "2027-01-11", name: "Fest" },
      { date: "2027-01-26", name: "Republic Day" },
    ],
    swaps: [{ date: "2027-01-04", weekday: 3 }],
  };
  const timetable = { ...createSharedTimetable(data), calendar };

  test("it is ignored by default after setup", () => {
    expect(importInto(data, timetable)).toBe(data);
  });

  test("entries on dates with sessions are left out and reported", () => {
    expect(importInto(data, timetable, { includesCalendar: true })).toMatchObject({
      holidays: [{ date: "2027-01-26" }],
      swaps: [],
    });
    expect(listConflictingDates(data, calendar)).toEqual(["2027-01-04", "2027-01-11"]);
  });
});
