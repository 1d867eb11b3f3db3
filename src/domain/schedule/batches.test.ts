import { buildData, buildNow, buildSession, buildSlot, getFractions } from "../../../test/builders";
import { listUnmarked } from "../attendance/unmarked";
import { createSharedTimetable } from "../codes/sharedTimetable";
import { setStudentBatch } from "./batches";
import { findNextClass } from "./nextClass";

const now = buildNow("2027-01-13");
const data = buildData({
  semester: { batch: "B1" },
  slots: [buildSlot({ batch: "B1" }), buildSlot({ id: "tue", weekday: 2, batch: "B2" })],
  sessions: [buildSession("2027-01-04", "present"), buildSession("2027-01-11", "absent")],
});
const moved = setStudentBatch(data, "B2", now.date);

test("changing batch keeps the old batch's sessions", () => {
  expect(getFractions(moved)).toEqual(["1/2"]);
});

test("changing batch adds no past class", () => {
  expect(listUnmarked(moved, now)).toEqual([]);
});

test("the next class is the new batch's", () => {
  expect(findNextClass(moved, now)).toMatchObject({ slotId: "tue", date: "2027-01-19" });
});

test("the old batch runs until the change begins", () => {
  expect(findNextClass(setStudentBatch(data, "B2", "2027-01-25"), now)).toMatchObject({
    date: "2027-01-18",
  });
});

test("changing batch and back keeps the unmarked classes of the past", () => {
  const later = buildNow("2027-01-27");
  const returned = setStudentBatch(setStudentBatch(data, "B2", later.date), "B1", later.date);
  expect(listUnmarked(returned, later).map(({ date }) => date)).toEqual([
    "2027-01-18",
    "2027-01-25",
  ]);
});

test("changing batch does not change what is shared", () => {
  expect(createSharedTimetable(moved)).toEqual(createSharedTimetable(data));
});
