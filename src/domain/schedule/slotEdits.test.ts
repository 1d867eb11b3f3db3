import { buildData, buildNow, buildSession, buildSlot, getFractions } from "../../../test/builders";
import { listUnmarked } from "../attendance/unmarked";
import { getOccurrencesOn } from "./occurrences";
import { addSlot, deleteSlot, editSlot, getEditScopes } from "./slotEdits";

const now = buildNow("2027-01-20");
const slot = buildSlot();
const sessions = ["2027-01-04", "2027-01-11", "2027-01-18"].map((date) =>
  buildSession(date, "present"),
);
const data = buildData({ slots: [slot], sessions });

describe("editSlot", () => {
  test("three Mondays marked, then moved to Tuesday: still 3/3 and nothing to catch up", () => {
    const edited = editSlot(data, slot, { ...slot, weekday: 2 }, "future", now);
    expect(getFractions(edited)).toEqual(["3/3"]);
    expect(listUnmarked(edited, now)).toEqual([]);
  });

  test("a change from today ends the old slot and starts a new one", () => {
    expect(editSlot(data, slot, { ...slot, weeks: "a" }, "future", now).slots).toMatchObject([
      { id: "mon", weeks: "all", until: "2027-01-19" },
      { weeks: "a", from: "2027-01-20", until: null },
    ]);
  });

  test("a class marked today is not repeated at its new time", () => {
    const monday = buildNow("2027-01-18");
    const edited = editSlot(
      data,
      slot,
      { ...slot, start: "15:00", end: "15:50" },
      "future",
      monday,
    );
    expect(getOccurrencesOn(edited, monday.date)).toMatchObject([{ start: "09:00" }]);
  });

  test("moving a class to a time that has passed today adds nothing to catch up", () => {
    const tuesdayEvening = buildNow("2027-01-19", "18:00");
    const edited = editSlot(data, slot, { ...slot, weekday: 2 }, "future", tuesdayEvening);
    expect(listUnmarked(edited, tuesdayEvening)).toEqual([]);
  });

  test("a class that has ended on a swapped day keeps its time on that day", () => {
    const saturdayEvening = buildNow("2027-01-23", "18:00");
    const swapped = { ...data, swaps: [{ date: saturdayEvening.date, weekday: 1 }] };
    const edited = editSlot(
      swapped,
      slot,
      { ...slot, start: "15:00", end: "15:50" },
      "future",
      saturdayEvening,
    );
    expect(getOccurrencesOn(edited, saturdayEvening.date)).toMatchObject([{ start: "09:00" }]);
  });

  test("a correction updates the slot's sessions", () => {
    expect(getFractions(editSlot(data, slot, { ...slot, weight: 2 }, "always", now))).toEqual([
      "6/6",
    ]);
  });

  test("a new room keeps the slot", () => {
    expect(editSlot(data, slot, { ...slot, room: "310" }, "future", now).slots).toEqual([
      { ...slot, room: "310" },
    ]);
  });
});

describe("getEditScopes", () => {
  test.each([
    [{ start: "08:00" }, ["future", "always"]],
    [{ weekday: 2 }, ["future"]],
    [{ batch: "B1" }, ["future"]],
    [{ room: "310" }, []],
  ])("for %j offers %j", (changes, expected) => {
    expect(getEditScopes(data, slot, { ...slot, ...changes }, now.date)).toEqual(expected);
  });

  test("offers none for a slot without past classes", () => {
    const newSlot = buildSlot({ from: now.date });
    expect(
      getEditScopes(buildData({ slots: [newSlot] }), newSlot, { ...newSlot, weekday: 2 }, now.date),
    ).toEqual([]);
  });
});

describe("deleteSlot", () => {
  const deleted = deleteSlot(data, slot);

  test("keeps the sessions", () => {
    expect(getFractions(deleted)).toEqual(["3/3"]);
  });

  test("schedules no further class", () => {
    expect(getOccurrencesOn(deleted, "2027-01-25")).toEqual([]);
  });

  test("also stops the earlier version of a class whose change has not begun", () => {
    const edited = editSlot(data, slot, { ...slot, weekday: 2, from: "2027-02-01" }, "future", now);
    expect(getOccurrencesOn(deleteSlot(edited, edited.slots[1]), "2027-01-25")).toEqual([]);
  });

  test("adding the class again from the semester's start repeats no marked class", () => {
    expect(listUnmarked(addSlot(deleted, "os", slot, now.date), now)).toEqual([]);
  });
});

test("a backdated slot moves the catch-up cursor back", () => {
  const upToDate = buildData({
    profile: { lastCatchUpDate: "2027-01-19", lastCatchUpTime: "17:00" },
  });
  expect(addSlot(upToDate, "os", { ...slot, from: "2027-01-11" }, now.date).profile).toMatchObject({
    lastCatchUpDate: "2027-01-11",
    lastCatchUpTime: "00:00",
  });
});
