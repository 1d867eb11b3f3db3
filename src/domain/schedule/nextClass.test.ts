import { buildData, buildNow, buildSession, buildSlot } from "../../../test/builders";
import { findNextClass } from "./nextClass";

function findNextDate(now, overrides = {}) {
  return findNextClass(buildData({ slots: [buildSlot()], ...overrides }), now)?.date;
}

test("a class in progress is the next class", () => {
  expect(findNextDate(buildNow("2027-01-04", "09:49"))).toBe("2027-01-04");
});

test("the search passes the weekend and a holiday", () => {
  const holidays = [{ id: "1", date: "2027-01-11", name: "Fest" }];
  expect(findNextDate(buildNow("2027-01-04", "09:50"), { holidays })).toBe("2027-01-18");
});

test("a cancelled class is skipped", () => {
  const sessions = [buildSession("2027-01-04", "cancelled")];
  expect(findNextDate(buildNow("2027-01-04", "08:00"), { sessions })).toBe("2027-01-11");
});

test("there is none after the semester's last class", () => {
  expect(findNextDate(buildNow("2027-04-27"))).toBeUndefined();
});
