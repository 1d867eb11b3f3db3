import { buildData, buildNow, buildSession, buildSlot, buildSubject } from "../../../test/builders";
import { getDisplayPermille } from "../attendance/tally";
import { predictAbsence } from "./predictor";

const TWO_SLOTS = [buildSlot(), buildSlot({ id: "wed", weekday: 3 })];

function predictRange([baseAttended, baseHeld], startDate, endDate, overrides = {}) {
  const data = buildData({
    subjects: [buildSubject({ baseAttended, baseHeld })],
    slots: TWO_SLOTS,
    ...overrides,
  });
  return predictAbsence(data, { startDate, endDate }, buildNow("2027-01-03"));
}

test("31/41 with 2 classes missed is 31/43 and below the target", () => {
  expect(predictRange([31, 41], "2027-01-04", "2027-01-10").subjects).toMatchObject([
    { attended: 31, held: 43, zone: "below" },
  ]);
});

test("38/48 with 6 missed is 70.4%, or 75.8% with the 12 classes before it attended", () => {
  const [prediction] = predictRange([38, 48], "2027-02-15", "2027-03-07").subjects;
  expect([
    getDisplayPermille(prediction),
    getDisplayPermille(prediction.withPerfectLeadUp),
  ]).toEqual([704, 758]);
});

test("16/20 with a lab of weight 2 missed is 72.7%", () => {
  const { subjects } = predictRange([16, 20], "2027-01-04", "2027-01-04", {
    slots: [buildSlot({ weight: 2 })],
  });
  expect(getDisplayPermille(subjects[0])).toBe(727);
});

test("an alternate-week class is missed twice in four weeks", () => {
  expect(
    predictRange([0, 0], "2027-01-04", "2027-01-31", { slots: [buildSlot({ weeks: "a" })] })
      .missedClassCount,
  ).toBe(2);
});

test.each([
  ["holiday", { holidays: [{ id: "1", date: "2027-01-04", name: "Fest" }] }],
  ["marked", { sessions: [buildSession("2027-01-04", "cancelled")] }],
  ["beforeSlot", { slots: [buildSlot({ from: "2027-02-01" }), TWO_SLOTS[1]] }],
  ["afterSemester", { semester: { endDate: "2027-01-05" } }],
  ["beforeSemester", { semester: { startDate: "2027-01-05" } }],
  ["inBaseline", { subjects: [buildSubject({ baseHeld: 1, baseAsOf: "2027-01-04" })] }],
])("a class is left out for the reason %s", (reason, overrides) => {
  expect(predictRange([0, 0], "2027-01-04", "2027-01-10", overrides)).toMatchObject({
    missedClassCount: 1,
    exclusionCounts: new Map([[reason, 1]]),
  });
});

test("a subject without a class in the range is not blamed on it", () => {
  expect(predictRange([20, 30], "2027-01-05", "2027-01-05")).toMatchObject({
    subjects: [],
    unaffectedSubjects: [{ held: 30 }],
  });
});

test("a range in the last week leaves no periods to recover in", () => {
  expect(predictRange([31, 41], "2027-04-26", "2027-04-30").subjects[0].periodsAfterRange).toBe(0);
});
