import { buildData, buildNow, buildSlot, getFractions } from "../../../test/builders";
import { RuleError } from "../errors";
import { getOccurrencesOn } from "../schedule/occurrences";
import { addExtraClass, markOccurrences } from "./marking";

const now = buildNow("2027-01-04");
const data = buildData({ slots: [buildSlot({ weight: 2 })] });
const occurrences = getOccurrencesOn(data, now.date);
const marked = markOccurrences(data, occurrences, "present", now);
const extra = {
  subjectId: "os",
  date: now.date,
  start: "09:00",
  end: "09:50",
  weight: 1,
  status: "absent",
};

test("a session copies the weight of its slot", () => {
  expect(getFractions(marked)).toEqual(["2/2"]);
});

test("the same status a second time changes nothing", () => {
  expect(markOccurrences(marked, occurrences, "present", now)).toBe(marked);
});

test("another status replaces the first", () => {
  expect(getFractions(markOccurrences(marked, occurrences, "absent", now))).toEqual(["0/2"]);
});

test("an extra class may overlap a marked class", () => {
  expect(getFractions(addExtraClass(marked, extra, now))).toEqual(["2/3"]);
});

test("a holiday takes no session", () => {
  const holidays = [{ id: "1", date: now.date, name: "Pongal" }];
  expect(() => addExtraClass({ ...data, holidays }, extra, now)).toThrow(RuleError);
});
