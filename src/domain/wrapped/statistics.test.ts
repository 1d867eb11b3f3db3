import * as fc from "fast-check";
import { SAMPLES } from "../../../dev/samples";
import { dates } from "../../../test/arbitraries";
import { buildData, buildSession, buildSubject } from "../../../test/builders";
import { summarizeSemester } from "../attendance/summary";
import { computeWrappedStatistics } from "./statistics";

function computeStatistics(collections) {
  return computeWrappedStatistics(buildData(collections), { isFinal: true });
}

describe("a three-week semester", () => {
  //            week 1   week 2   week 3
  // os   Mon   absent   absent   present
  // art  Tue   present  present  present
  // art  Fri   absent   cancelled
  const art = { subjectId: "art", slotId: "art" };
  const statistics = computeStatistics({
    subjects: [buildSubject(), buildSubject({ id: "art", name: "Art" })],
    sessions: [
      buildSession("2027-01-04", "absent"),
      buildSession("2027-01-11", "absent"),
      buildSession("2027-01-18", "present"),
      buildSession("2027-01-05", "present", art),
      buildSession("2027-01-12", "present", art),
      buildSession("2027-01-19", "present", art),
      buildSession("2027-01-08", "absent", art),
      buildSession("2027-01-15", "cancelled", art),
    ],
  });

  test.each([
    ["4 of 7 makes a Rebel", { overall: { attended: 4, held: 7 }, persona: "rebel" }],
    ["the most missed subject is os", { mostMissed: { subject: { id: "os" } } }],
    ["the best attended subject is art", { bestAttended: { subject: { id: "art" } } }],
    ["the best day is Tuesday", { bestDay: { weekday: 2, attended: 3, held: 3 } }],
    ["three 50-minute absences are 150 minutes", { absenceCount: 3, absentMinutes: 150 }],
    ["a cancelled class does not end the streak", { longestStreak: 3 }],
    [
      "the trend is the running total",
      {
        trend: [
          { attended: 1, held: 3 },
          { attended: 2, held: 5 },
          { attended: 4, held: 7 },
        ],
      },
    ],
  ])("%s", (_, expected) => {
    expect(statistics).toMatchObject(expected);
  });
});

test("there are no statistics with nothing held", () => {
  expect(computeStatistics({ sessions: [buildSession("2027-01-04", "cancelled")] })).toBeNull();
});

test("a tie for most missed goes to the lower share", () => {
  const subjects = [
    buildSubject({ baseAttended: 18, baseHeld: 20 }),
    buildSubject({ id: "art", baseAttended: 2, baseHeld: 4 }),
  ];
  expect(computeStatistics({ subjects }).mostMissed.subject.id).toBe("art");
});

test.each([
  ["more classes", ["2027-01-04", "2027-01-06", "2027-01-13"], 3],
  ["the earlier weekday", ["2027-01-06", "2027-01-11"], 1],
])("a tie for best day goes to %s", (_, presentDates, expected) => {
  const sessions = presentDates.map((date) => buildSession(date, "present"));
  expect(computeStatistics({ sessions }).bestDay.weekday).toBe(expected);
});

test("no best day is named when nothing was attended", () => {
  expect(
    computeStatistics({ sessions: [buildSession("2027-01-04", "absent")] }).bestDay,
  ).toBeUndefined();
});

test("no most missed subject is named when nothing was missed", () => {
  expect(
    computeStatistics({ sessions: [buildSession("2027-01-04", "present")] }).mostMissed,
  ).toBeUndefined();
});

describe("with a baseline that hides earlier classes", () => {
  const statistics = computeStatistics({
    subjects: [buildSubject({ baseAttended: 10, baseHeld: 12 })],
    sessions: [buildSession("2027-02-03", "present")],
  });

  test("session figures are dated from the first session", () => {
    expect(statistics.sinceDate).toBe("2027-02-03");
  });

  test("the trend starts in the week of the first session", () => {
    expect(statistics.trend).toEqual([{ weekNumber: 5, attended: 11, held: 13 }]);
  });
});

test("an update from the portal neither shortens the trend nor shows as a jump", () => {
  const { trend } = computeStatistics({
    subjects: [buildSubject({ baseAttended: 9, baseHeld: 10, baseAsOf: "2027-01-12" })],
    sessions: [buildSession("2027-01-04", "absent"), buildSession("2027-01-11", "present")],
  });
  expect(trend).toMatchObject([
    { attended: 8, held: 9 },
    { attended: 9, held: 10 },
  ]);
});

test("the headline and the end of the trend equal the Subjects total", () => {
  const sample = SAMPLES.strategist("2027-04-27");
  const baselines = fc.record({
    baseAttended: fc.nat(30),
    baseHeld: fc.constant(30),
    baseAsOf: fc.option(dates),
  });
  fc.assert(
    fc.property(
      fc.subarray(sample.sessions, { minLength: 1 }),
      fc.array(baselines, { minLength: 1 }),
      dates,
      (sessions, changes, startDate) => {
        const subjects = sample.subjects.map((subject, index) => ({
          ...subject,
          ...changes[index],
        }));
        const data = {
          ...sample,
          subjects,
          sessions,
          semester: { ...sample.semester, startDate, endDate: "2027-06-01" },
        };
        const { attended, held } = summarizeSemester(data).overall;
        const { overall, trend } = computeWrappedStatistics(data, { isFinal: true });
        expect([overall, trend.at(-1)]).toMatchObject([
          { attended, held },
          { attended, held },
        ]);
      },
    ),
  );
});
