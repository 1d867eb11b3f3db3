import { buildData, buildNow, buildSession, buildSlot, getFractions } from "../../../test/builders";
import { listUnmarked } from "../attendance/unmarked";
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
