import { buildData, buildSlot } from "../../../test/builders";
import { listDates } from "../dates";
import { getScheduledSlots, getWeekParity } from "./schedule";

/** The days of January 2027 on which a Monday slot is scheduled. */
function listScheduledDays(slot, overrides = {}) {
  const data = buildData({ slots: [buildSlot(slot)], ...overrides });
  return listDates("2027-01-01", "2027-01-31")
    .filter((date) => getScheduledSlots(data, date).length > 0)
    .map((date) => Number(date.slice(8)));
}

test("a slot runs only within the semester", () => {
  expect(
    listScheduledDays({}, { semester: { startDate: "2027-01-11", endDate: "2027-01-18" } }),
  ).toEqual([11, 18]);
});

test("from and until are inclusive", () => {
  expect(listScheduledDays({ from: "2027-01-11", until: "2027-01-18" })).toEqual([11, 18]);
});

test("an alternate-week slot runs every second week", () => {
  expect(listScheduledDays({ weeks: "a" })).toEqual([11, 25]);
});

test("the student's own batch is scheduled", () => {
  expect(listScheduledDays({ batch: "B1" }, { semester: { batch: "B1" } })).toEqual([
    4, 11, 18, 25,
  ]);
});

test("another batch is never scheduled", () => {
  expect(listScheduledDays({ batch: "B2" }, { semester: { batch: "B1" } })).toEqual([]);
});

test("a holiday has no classes", () => {
  expect(
    listScheduledDays({}, { holidays: [{ id: "1", date: "2027-01-11", name: "Fest" }] }),
  ).toEqual([4, 18, 25]);
});

test("a swapped date follows the other weekday instead of its own", () => {
  const swaps = [
    { date: "2027-01-09", weekday: 1 },
    { date: "2027-01-11", weekday: 5 },
  ];
  expect(listScheduledDays({}, { swaps })).toEqual([4, 9, 18, 25]);
});

test.each([
  ["2023-12-31", "b"],
  ["2024-01-01", "a"],
  ["2024-01-07", "a"],
  ["2024-01-08", "b"],
  ["2027-01-04", "b"],
])("%s is in week %s", (date, expected) => {
  expect(getWeekParity(date)).toBe(expected);
});
