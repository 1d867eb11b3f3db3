import { buildData, buildNow, buildSession, buildSlot, getFractions } from "../../../test/builders";
import { markOccurrences } from "../attendance/marking";
import { listUnmarked } from "../attendance/unmarked";
import { setSemesterDates } from "../semester/settings";
import { getMarkableOccurrences, getOccurrencesOn } from "./occurrences";
import { editSlot } from "./slotEdits";

test("a slot made on 20 January, with 11 January marked in the grid, counts once", () => {
  const now = buildNow("2027-01-20");
  const slot = buildSlot({ from: "2027-01-20" });
  const data = buildData({ slots: [slot] });
  const marked = markOccurrences(
    data,
    getMarkableOccurrences(data, "os", "2027-01-11"),
    "present",
    now,
  );

  const backdated = editSlot(marked, slot, { ...slot, from: null }, "future", now);

  expect(getFractions(backdated)).toEqual(["1/1"]);
  expect(listUnmarked(backdated, now).map(({ date }) => date)).toEqual([
    "2027-01-04",
    "2027-01-18",
  ]);
});

test("before a slot's start, only its first version can be marked", () => {
  const slots = [
    buildSlot({ id: "old", from: "2027-01-20", until: "2027-02-01" }),
    buildSlot({ id: "new", from: "2027-02-02", start: "11:00", end: "11:50" }),
  ];
  expect(getMarkableOccurrences(buildData({ slots }), "os", "2027-01-11")).toMatchObject([
    { slotId: "old" },
  ]);
});

test("a weekday without a slot has nothing to mark", () => {
  expect(getMarkableOccurrences(buildData({ slots: [buildSlot()] }), "os", "2027-01-12")).toEqual(
    [],
  );
});

describe.each([
  [
    "a later semester start",
    (data) => setSemesterDates(data, { startDate: "2027-02-01", endDate: "2027-04-30" }),
  ],
  ["a swap", (data) => ({ ...data, swaps: [{ date: "2027-01-04", weekday: 5 }] })],
])("after %s", (_, applyChange) => {
  const session = buildSession("2027-01-04", "present");
  const data = applyChange(buildData({ slots: [buildSlot()], sessions: [session] }));

  test("a session that left the schedule still counts", () => {
    expect(getFractions(data)).toEqual(["1/1"]);
  });

  test("that session is still listed on its date", () => {
    expect(getOccurrencesOn(data, "2027-01-04")).toMatchObject([{ session }]);
  });
});
