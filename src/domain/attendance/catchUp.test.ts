import { buildData, buildNow, buildSlot, buildSubject } from "../../../test/builders";
import { advanceCatchUp, listNewUnmarked } from "./catchUp";
import { listUnmarked } from "./unmarked";

const now = buildNow("2027-01-13");
const data = buildData({ slots: [buildSlot()] });

function listNewDates(current, time = now) {
  return listNewUnmarked(current, time).map(({ date }) => date);
}

test("cards come oldest first", () => {
  expect(listNewDates(data)).toEqual(["2027-01-04", "2027-01-11"]);
});

test.each([
  ["09:49", []],
  ["09:50", ["2027-01-04"]],
])("at %s, today's 09:00–09:50 class gives %j", (time, expected) => {
  expect(listNewDates(data, buildNow("2027-01-04", time))).toEqual(expected);
});

test("days inside the portal's numbers are left out", () => {
  const subjects = [buildSubject({ baseHeld: 1, baseAsOf: "2027-01-08" })];
  expect(listNewDates({ ...data, subjects })).toEqual(["2027-01-11"]);
});

test("nothing is new after the semester's end", () => {
  expect(listNewDates(data, buildNow("2027-05-01"))).toEqual([]);
});

describe("after skipping the first card", () => {
  const [first, ...remaining] = listNewUnmarked(data, now);
  const skipped = advanceCatchUp(data, [first], remaining);

  test("only the rest are new", () => {
    expect(listNewDates(skipped)).toEqual(["2027-01-11"]);
  });

  test("the skipped class is still unmarked", () => {
    expect(listUnmarked(skipped, now)).toHaveLength(2);
  });
});

test("answering a long class does not pass an unanswered one that ended inside it", () => {
  const overlapping = buildData({
    slots: [buildSlot({ id: "lab", start: "08:00", end: "11:00" }), buildSlot()],
  });
  const [lab, ...remaining] = listNewUnmarked(overlapping, now);
  expect(listNewUnmarked(advanceCatchUp(overlapping, [lab], remaining), now)).toEqual(
    expect.arrayContaining(remaining),
  );
});
