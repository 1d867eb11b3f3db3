import * as fc from "fast-check";
import { createTimeRange, doRangesOverlap, toClockTime } from "../times";
import { computeWeekLayout, getWorkingWeek } from "./weekLayout";

const entryLists = fc.array(
  fc
    .tuple(
      fc.integer({ min: 1, max: 7 }),
      fc.integer({ min: 480, max: 900 }),
      fc.integer({ min: 5, max: 180 }),
    )
    .map(([weekday, start, duration]) => ({
      weekday,
      ...createTimeRange(toClockTime(start), duration),
    })),
  { maxLength: 40, size: "max" },
);

test.each([
  [[2], [1, 2, 3, 4, 5]],
  [
    [1, 6],
    [1, 2, 3, 4, 5, 6],
  ],
  [
    [7, 4],
    [7, 1, 2, 3, 4],
  ],
  [
    [6, 7],
    [1, 2, 3, 4, 5, 6, 7],
  ],
])("weekdays %j give the week %j", (weekdays, expected) => {
  expect(getWorkingWeek(weekdays)).toEqual(expected);
});

test("every entry is positioned once, within the rows", () => {
  fc.assert(
    fc.property(entryLists, fc.boolean(), (entries, skipEmptyHours) => {
      const { days, hours } = computeWeekLayout(entries, { skipEmptyHours });
      const inBounds = days
        .flatMap((day) => day.entries)
        .filter(({ top, height }) => top >= 0 && top + height < hours.length + 1e-9);
      expect(inBounds).toHaveLength(entries.length);
    }),
  );
});

test("overlapping entries never share a lane", () => {
  fc.assert(
    fc.property(entryLists, (entries) => {
      for (const day of computeWeekLayout(entries).days) {
        for (const item of day.entries) {
          const collisions = day.entries.filter(
            (other) =>
              other.laneIndex === item.laneIndex && doRangesOverlap(other.entry, item.entry),
          );
          expect(collisions).toEqual([item]);
        }
      }
    }),
  );
});
