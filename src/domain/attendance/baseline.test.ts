import { buildData, buildSlot, buildSubject } from "../../../test/builders";
import { findAmbiguousBaselines } from "./baseline";

function findAfterBackdating(baseline) {
  const before = buildData({
    subjects: [buildSubject(baseline)],
    slots: [buildSlot({ from: "2027-01-20" })],
  });
  return findAmbiguousBaselines(before, { ...before, slots: [buildSlot()] }, "2027-01-20");
}

test("backdating a slot makes an undated baseline ambiguous", () => {
  expect(findAfterBackdating({ baseAttended: 3, baseHeld: 3 })).toEqual(["os"]);
});

test("a dated baseline is never ambiguous", () => {
  expect(findAfterBackdating({ baseAttended: 3, baseHeld: 3, baseAsOf: "2027-01-19" })).toEqual([]);
});

test("an empty baseline is never ambiguous", () => {
  expect(findAfterBackdating({})).toEqual([]);
});
