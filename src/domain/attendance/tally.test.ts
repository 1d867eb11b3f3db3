import * as fc from "fast-check";
import {
  countMissesByEnd,
  countPeriodsToRecover,
  countSafeMisses,
  getDisplayPermille,
  getZone,
} from "./tally";

const tallies = fc
  .tuple(fc.nat(300), fc.nat(60))
  .map(([attended, missed]) => ({ attended, held: attended + missed }));
const permilles = fc.integer({ min: 10, max: 995 });

function meetsPermille(attended: number, held: number, permille: number) {
  return attended * 1000 >= permille * held;
}

test("safe misses equal the count found by missing one class at a time", () => {
  fc.assert(
    fc.property(tallies, permilles, (tally, permille) => {
      let expected = 0;
      while (meetsPermille(tally.attended, tally.held + expected + 1, permille)) expected += 1;
      expect(countSafeMisses(tally, permille / 10)).toBe(expected);
    }),
    { numRuns: 2000 },
  );
});

test("periods to recover equal the count found by attending one class at a time", () => {
  fc.assert(
    fc.property(tallies, permilles, (tally, permille) => {
      let expected = 0;
      while (!meetsPermille(tally.attended + expected, tally.held + expected, permille))
        expected += 1;
      expect(countPeriodsToRecover(tally, permille / 10)).toBe(expected);
    }),
    { numRuns: 2000 },
  );
});

test("the displayed figure reaches the target exactly when the share does", () => {
  fc.assert(
    fc.property(tallies, (tally) => {
      fc.pre(tally.held > 0);
      const permille = Math.round((1000 * tally.attended) / tally.held);
      expect(getDisplayPermille(tally, permille / 10) >= permille).toBe(
        meetsPermille(tally.attended, tally.held, permille),
      );
    }),
    { numRuns: 2000 },
  );
});

test.each([
  [20, 30, 1, "below"],
  [31, 41, 1, "edge"],
  [16, 20, 1, "safe"],
  [16, 20, 2, "edge"],
  [0, 0, 1, "empty"],
])("%i/%i at 75 with a miss weight of %i is %s", (attended, held, missWeight, expected) => {
  expect(getZone({ attended, held }, 75, missWeight)).toBe(expected);
});

test("misses by the end equal the count found by trying each number of misses", () => {
  fc.assert(
    fc.property(tallies, permilles, fc.nat(80), ({ attended, held }, permille, remainingCount) => {
      let expected = remainingCount;
      while (
        expected > 0 &&
        !meetsPermille(attended + remainingCount - expected, held + remainingCount, permille)
      )
        expected -= 1;
      expect(countMissesByEnd({ attended, held }, permille / 10, remainingCount)).toBe(expected);
    }),
    { numRuns: 2000 },
  );
});
