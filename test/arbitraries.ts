import * as fc from "fast-check";
import { shiftDate } from "../src/domain/dates";
import { hasUniqueNames } from "../src/domain/subjects/names";
import { createTimeRange, toClockTime } from "../src/domain/times";

/** Dates from three weeks before the test semester to three weeks after it. */
export const dates = fc
  .integer({ min: -21, max: 140 })
  .map((offset) => shiftDate("2027-01-04", offset));

const createTexts = (maxLength: number) => fc.string({ unit: "binary", maxLength, size: "max" });
const names = createTexts(40).filter((name) => name.trim() !== "");
const weekdays = fc.integer({ min: 1, max: 7 });

const sharedSlots = fc
  .tuple(
    fc.nat(1438),
    fc.integer({ min: 1, max: 300 }),
    fc.record({
      weekday: weekdays,
      room: fc.oneof(fc.constant("204"), createTexts(40)),
      block: fc.oneof(fc.constant(""), createTexts(40)),
      weight: fc.integer({ min: 1, max: 6 }),
      weeks: fc.constantFrom("all", "all", "a", "b"),
      batch: fc.constantFrom("", "", "B1", "B2"),
    }),
  )
  .map(([start, duration, fields]) => ({
    ...createTimeRange(toClockTime(start), duration),
    ...fields,
  }));

const sharedSubjects = fc.record({
  name: fc.oneof(fc.constantFrom("Operating Systems", "discrete  MATHS", "Economics"), names),
  code: createTexts(8),
  color: fc.constantFrom("#B49BFF", "#94A3B8", "#123abc"),
  slots: fc.array(sharedSlots, { maxLength: 6 }),
});

const byDate = { selector: (entry) => entry.date };

export const sharedTimetables = fc.record({
  title: createTexts(40),
  subjects: fc.array(sharedSubjects, { minLength: 1, maxLength: 6 }).filter(hasUniqueNames),
  calendar: fc.option(
    fc.record({
      startDate: dates,
      endDate: fc.constant("2027-06-30"),
      holidays: fc.uniqueArray(fc.record({ date: dates, name: names }), byDate),
      swaps: fc.uniqueArray(fc.record({ date: dates, weekday: weekdays }), byDate),
    }),
  ),
});

function listPaths(value, path = []) {
  if (typeof value !== "object" || value === null) return [path];
  return [path, ...Object.keys(value).flatMap((key) => listPaths(value[key], [...path, key]))];
}

function replaceAtPath(value, [key, ...rest], replacement) {
  if (key === undefined) return replacement;
  const copy = Array.isArray(value) ? [...value] : { ...value };
  copy[key] = replaceAtPath(value[key], rest, replacement);
  return copy;
}

/** Copies of the JSON `value` in which one node is replaced by an arbitrary value. */
export function createMutations(value) {
  const replacements = fc.oneof(
    fc.jsonValue({ maxDepth: 1 }),
    fc.integer({ min: -3, max: 1500 }),
    fc.constantFrom(1e21, 0.5, "", "2027-02-30", "9999-12-31", "24:00", null, []),
  );
  return fc
    .tuple(fc.constantFrom(...listPaths(value)), replacements)
    .map(([path, replacement]) => replaceAtPath(value, path, replacement));
}
