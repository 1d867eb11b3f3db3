import { buildData, buildSession, buildSubject, getFractions } from "../../../test/builders";
import { sortWorstFirst, summarizeSemester } from "./summary";

test("a cancelled class counts toward neither figure", () => {
  const sessions = [buildSession("2027-01-04", "present"), buildSession("2027-01-11", "cancelled")];
  expect(getFractions(buildData({ sessions }))).toEqual(["1/1"]);
});

test("a missed lab of weight 2 takes 14/16 to 14/18", () => {
  const data = buildData({
    subjects: [buildSubject({ baseAttended: 14, baseHeld: 16 })],
    sessions: [buildSession("2027-01-04", "absent", { weight: 2 })],
  });
  expect(getFractions(data)).toEqual(["14/18"]);
});

test("30/40 up to 8 January, with absences on the 7th and the 11th, is 30/41", () => {
  const data = buildData({
    subjects: [buildSubject({ baseAttended: 30, baseHeld: 40, baseAsOf: "2027-01-08" })],
    sessions: [buildSession("2027-01-07", "absent"), buildSession("2027-01-11", "absent")],
  });
  expect(getFractions(data)).toEqual(["30/41"]);
});

describe("with several subjects", () => {
  const { overall, subjects } = summarizeSemester(
    buildData({
      subjects: [
        buildSubject({ id: "empty" }),
        buildSubject({ id: "safe", baseAttended: 7, baseHeld: 10, target: 50 }),
        buildSubject({ id: "nearTarget", baseAttended: 29, baseHeld: 40 }),
        buildSubject({ id: "farBelow", baseAttended: 8, baseHeld: 10, target: 95 }),
      ],
    }),
  );

  test("the overall figure sums the counts, not the percentages", () => {
    expect(overall).toMatchObject({ attended: 44, held: 60 });
  });

  test("the worst subject is the one furthest under its own target", () => {
    expect(sortWorstFirst(subjects).map(({ subject }) => subject.id)).toEqual([
      "farBelow",
      "nearTarget",
      "safe",
      "empty",
    ]);
  });
});
