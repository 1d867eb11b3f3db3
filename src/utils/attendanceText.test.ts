import { formatShare, formatShortfall, formatStatusLine } from "./attendanceText";

describe("formatStatusLine", () => {
  test.each([
    [31, 41, 75, "Can miss 0"],
    [20, 30, 75, "Attend 10 to recover"],
    [30, 40, 80, "Attend 10 to recover"],
    [11, 14, 85, "Attend 6 to recover"],
    [33, 60, 55, "Can miss 0"],
    [2, 3, 66.7, "Attend 1 to recover"],
    [0, 0, 75, "No classes yet"],
    [10, 10, 100, "Can miss 0"],
    [9, 10, 100, "Can't reach 100%"],
  ])("%i/%i at %d reads %s", (attended, held, target, expected) => {
    expect(formatStatusLine({ attended, held, target, isWeighted: false })).toBe(expected);
  });

  test("names the unit for a subject with weighted slots", () => {
    expect(formatStatusLine({ attended: 15, held: 16, target: 75, isWeighted: true })).toBe(
      "Can miss 4 periods",
    );
  });
});

describe("formatShare", () => {
  test("rounds a half up", () => {
    expect(formatShare({ attended: 51, held: 80 }, 75)).toBe("63.8%");
  });

  test("is a dash with nothing held", () => {
    expect(formatShare({ attended: 0, held: 0 }, 75)).toBe("—");
  });

  test.each([
    ["the target", 96, 113, "84.9%"],
    ["a persona bound", 80, 87, "91.9%"],
    ["100", 2999, 3000, "99.9%"],
  ])("never rounds up onto %s", (_, attended, held, expected) => {
    expect(formatShare({ attended, held }, 85)).toBe(expected);
  });
});

describe("formatShortfall", () => {
  const summary = { attended: 23, held: 32, target: 85 };

  test("gives the best finish when too few classes remain", () => {
    expect(formatStatusLine(summary)).toBe("Attend 28 to recover");
    expect(formatShortfall(summary, { remainingPeriods: 27, unmarkedCount: 0 })).toBe(
      "Only 27 left: best finish 84.7%",
    );
  });

  test("says when unmarked classes could still change the finish", () => {
    expect(formatShortfall(summary, { remainingPeriods: 27, unmarkedCount: 5 })).toBe(
      "Only 27 left: best finish 84.7%, not counting 5 unmarked",
    );
  });

  test("is null when enough classes remain", () => {
    expect(formatShortfall(summary, { remainingPeriods: 28, unmarkedCount: 0 })).toBeNull();
  });

  test("is null for a subject without slots", () => {
    expect(formatShortfall(summary, undefined)).toBeNull();
  });
});
