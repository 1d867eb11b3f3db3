import { buildData, buildNow, buildSession, buildSlot, buildSubject } from "../../../test/builders";
import { createBaselineInput, parseBaselineInput } from "./baseline";

function getSavedDate(data, changes = {}) {
  const input = createBaselineInput(data, data.subjects[0], buildNow("2027-01-20"));
  return parseBaselineInput({ ...input, counts: { attended: "30", held: "40" }, ...changes })
    .baseAsOf;
}

const datedData = buildData({
  subjects: [buildSubject({ baseAttended: 3, baseHeld: 4, baseAsOf: "2027-01-08" })],
  slots: [buildSlot()],
});

test("a first baseline has no date", () => {
  expect(getSavedDate(buildData())).toBeNull();
});

test("numbers for a subject with sessions run up to yesterday", () => {
  expect(getSavedDate(buildData({ sessions: [buildSession("2027-01-04", "present")] }))).toBe(
    "2027-01-19",
  );
});

test("numbers for a subject with unmarked past classes run up to yesterday", () => {
  expect(getSavedDate(buildData({ slots: [buildSlot()] }))).toBe("2027-01-19");
});

test("a correction keeps the date", () => {
  expect(getSavedDate(datedData, { isCorrection: true })).toBe("2027-01-08");
});

test("unchanged numbers keep the date", () => {
  expect(getSavedDate(datedData, { counts: { attended: "3", held: "4" } })).toBe("2027-01-08");
});

test("clearing the numbers clears the date", () => {
  expect(getSavedDate(datedData, { counts: { attended: "", held: "" } })).toBeNull();
});
