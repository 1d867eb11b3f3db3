import { buildSlot } from "../../test/builders";
import { describeSlotChanges, formatImportAction } from "./importText";

const before = buildSlot({ weekday: 4, start: "10:00", end: "10:50" });

test.each([
  [{ start: "11:00", end: "11:50" }, "Thu 10:00 moves to 11:00"],
  [{ weekday: 5 }, "Thu 10:00 moves to Fri 10:00"],
  [{ end: "11:40" }, "Thu 10:00 now ends at 11:40"],
  [{ room: "310" }, "Room 204 becomes 310 for Thu 10:00"],
  [{ block: "" }, "Block C is removed for Thu 10:00"],
  [{ weight: 2 }, "Thu 10:00 now counts as 2 periods"],
  [{ weeks: "a" }, "Thu 10:00 now runs on alternate weeks"],
  [{ batch: "B2" }, "Thu 10:00 is now for batch B2"],
])("the change %j reads %j", (changes, expected) => {
  expect(
    describeSlotChanges([{ kind: "changed", before, after: { ...before, ...changes } }], String),
  ).toEqual([expected]);
});

test.each([
  [{ add: 5, update: 0, remove: 0 }, "Add 5 subjects"],
  [{ add: 2, update: 1, remove: 0 }, "Add 2, update 1"],
  [{ add: 0, update: 0, remove: 0 }, "Apply changes"],
])("the button for %j reads %j", (counts, expected) => {
  expect(formatImportAction(counts)).toBe(expected);
});

test("one change of room for many classes is said once", () => {
  const change = { kind: "changed", before, after: { ...before, room: "310" } };
  expect(describeSlotChanges(Array(6).fill(change), String)).toEqual([
    "Room 204 becomes 310 for 6 classes",
  ]);
});
