import * as fc from "fast-check";
import { addHistory, createSemester } from "../../../dev/samples/generateSemester";
import {
  CHINESE,
  ENGINEERING,
  FIVE_SUBJECTS,
  SIX_DAYS_WITH_BATCHES,
} from "../../../dev/samples/timetables";
import { createMutations, sharedTimetables } from "../../../test/arbitraries";
import { buildData, buildNow, buildSlot } from "../../../test/builders";
import { frameJson, readPayload } from "../../../test/codes";
import { expectValidData } from "../../../test/expectValidData";
import { applyImport, createImportOptions } from "../importing/apply";
import { createSharedTimetable } from "./sharedTimetable";
import { decodeTimetable, encodeTimetable } from "./timetableCode";

const data = createSemester(FIVE_SUBJECTS, "2027-04-30");
const timetable = createSharedTimetable(data);
const code = encodeTimetable(timetable);

test("any valid timetable round-trips", () => {
  fc.assert(
    fc.property(sharedTimetables, (shared) => {
      expect(decodeTimetable(encodeTimetable(shared)).value).toEqual(shared);
    }),
  );
});

test.each([
  ["34 periods", ENGINEERING],
  ["Chinese names", CHINESE],
  ["batches", SIX_DAYS_WITH_BATCHES],
])("a timetable with %s fits a version 20 QR code", (_, subjects) => {
  expect(
    encodeTimetable(createSharedTimetable(createSemester(subjects, "2027-04-30"))).length,
  ).toBeLessThanOrEqual(666);
});

test("the code does not depend on attendance, baselines, targets or the profile", () => {
  const personalData = {
    ...addHistory(data, { lastDate: "2027-03-01", attendedShare: 0.5 }),
    profile: { ...data.profile, name: "Ravi", defaultTarget: 90 },
    subjects: data.subjects.map((subject) => ({
      ...subject,
      target: 60,
      baseAttended: 1,
      baseHeld: 9,
    })),
  };
  expect(encodeTimetable(createSharedTimetable(personalData))).toBe(code);
});

test("an ended slot is not shared", () => {
  const { subjects } = createSharedTimetable(
    buildData({ slots: [buildSlot({ until: "2027-02-01" })] }),
  );
  expect(subjects[0].slots).toEqual([]);
});

test.each([
  ["a greeting and words after it", `Hi all! Here it is: ${code} thanks, add me 123abc`],
  ["wrapped and quoted lines", code.replace(/.{1,40}/g, "> $&\r\n")],
  ["zero-width characters", code.replace(/.{7}/g, "$&\u200B")],
  ["a prefix in another case", code.replace("ATT1", "Att1")],
  ["chat text that resembles a prefix", `Matt 1:05:12 ${code} Matt 2:10:44 ok`],
  ["a cut copy before the whole one", `${code.slice(0, 90)}…\n${code}`],
])("a code is read despite %s", (_, text) => {
  expect(decodeTimetable(text).value).toEqual(timetable);
});

const tooManySubjects = [
  "",
  [Array(61).fill("a"), Array(61).fill(""), Array(61).fill(0)],
  [[], [], []],
];

test.each([
  ["plain text", "notFound", "hello"],
  ["chat text that resembles a prefix", "notFound", "Matt 1:45:12 see you there"],
  ["a cut code", "truncated", code.slice(0, -1)],
  [
    "a changed character",
    "damaged",
    code.replace(/(?<=^.{50})./, (character) => (character === "A" ? "B" : "A")),
  ],
  ["version 2", "newerVersion", code.replace("ATT1", "ATT2")],
  ["a backup", "otherKind", frameJson("ATB1", "[]")],
  ["well-framed invalid content", "damaged", frameJson("ATT1", '{"subjects":1}')],
  ["1,000,001 characters", "tooLarge", code.padEnd(1_000_001)],
  ["over 4 MB when inflated", "tooLarge", frameJson("ATT1", " ".repeat(5_000_000))],
  ["61 subjects", "tooLarge", frameJson("ATT1", JSON.stringify(tooManySubjects))],
  ["80,000 prefixes", "truncated", "ATT1:500000:".repeat(80_000)],
])("%s is refused as %s", (_, cause, text) => {
  expect(decodeTimetable(text)).toEqual({ cause });
});

test("no single changed character yields different data", () => {
  fc.assert(
    fc.property(
      fc.nat(code.length - 1),
      fc.string({ minLength: 1, maxLength: 1 }),
      (index, character) => {
        const { value = timetable } = decodeTimetable(
          code.slice(0, index) + character + code.slice(index + 1),
        );
        expect(value).toEqual(timetable);
      },
    ),
    { numRuns: 3000 },
  );
});

test("every truncation is refused", () => {
  for (let length = 0; length < code.length; length += 1) {
    expect(decodeTimetable(code.slice(0, length)).value).toBeUndefined();
  }
});

test("a mutated payload with a valid checksum is refused or imports as valid data", () => {
  const sender = {
    ...data,
    holidays: [{ date: "2027-01-26", name: "Fest" }],
    swaps: [{ date: "2027-01-09", weekday: 1 }],
  };
  const payload = readPayload(
    encodeTimetable(createSharedTimetable(sender, { includesCalendar: true })),
  );
  const now = buildNow("2027-01-20");
  const options = { ...createImportOptions(buildData(), now.date), includesCalendar: true };
  fc.assert(
    fc.property(createMutations(payload), (mutated) => {
      const { value, cause } = decodeTimetable(frameJson("ATT1", JSON.stringify(mutated)));
      if (value) expectValidData(applyImport(buildData(), value, options, now));
      else expect(cause).toBe("damaged");
    }),
    { numRuns: 1500 },
  );
});
