import { buildData, buildNow, buildSession, buildSlot } from "../../../test/builders";
import { listNewUnmarked } from "../attendance/catchUp";
import { setSwap } from "./calendarEdits";
import { getOccurrencesOn } from "./occurrences";

const swap = { date: "2027-01-09", weekday: 1 };

test.each([
  ["an extra class", null],
  ["the day's own class", "sat"],
])("%s at the time of a swapped-in class becomes that class", (_, slotId) => {
  const slots = [buildSlot(), buildSlot({ id: "sat", weekday: 6 })];
  const data = buildData({ slots, sessions: [buildSession(swap.date, "present", { slotId })] });
  expect(getOccurrencesOn(setSwap(data, swap), swap.date)).toMatchObject([
    { slotId: "mon", session: { status: "present" } },
  ]);
});

test("a swap in the past brings its classes into catch-up", () => {
  const data = buildData({ slots: [buildSlot()], profile: { lastCatchUpDate: "2027-01-12" } });
  expect(listNewUnmarked(setSwap(data, swap), buildNow("2027-01-13"))[0].date).toBe(swap.date);
});
