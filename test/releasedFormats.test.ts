import { openArchivedSemester } from "../src/domain/codes/archive";
import { decodeBackup } from "../src/domain/codes/backupCode";
import { createSharedTimetable } from "../src/domain/codes/sharedTimetable";
import { decodeTimetable } from "../src/domain/codes/timetableCode";
import { COLLECTION_NAMES } from "../src/domain/schema";
import { getFractions } from "./builders";
import codes from "./fixtures/format-1/codes.json";
import storedValues from "./fixtures/format-1/storage.json";
import { launchStore } from "./launchStore";
import { createMemoryStorage } from "./memoryStorage";
import { omitIds } from "./omitIds";

// The fixtures were written by version 1.0.0 and must never be regenerated.

const data = Object.fromEntries(
  COLLECTION_NAMES.map((name) => [name, storedValues[`leeway:${name}`]]),
);

test("stored format 1 loads whole", async () => {
  const storage = createMemoryStorage();
  for (const [key, value] of Object.entries(storedValues))
    storage.values.set(key, JSON.stringify(value));
  expect((await launchStore(storage)).getState().data).toEqual(data);
});

test("a past semester in stored format 1 opens", () => {
  expect(getFractions(openArchivedSemester(data.archive[0], data.profile))).toEqual(["8/11"]);
});

test("an ATT1 code opens whole", () => {
  expect(decodeTimetable(codes.timetable).value).toEqual(
    createSharedTimetable(data, { includesCalendar: true }),
  );
});

test("an ATB1 code opens whole", () => {
  expect(omitIds(decodeBackup(codes.backup).value.data)).toEqual(omitIds(data));
});

test("an ATB1 code without its last section gives the same figures", () => {
  expect(getFractions(decodeBackup(codes.backupWithoutLastSection).value.data)).toEqual([
    "31/41",
    "2/3",
  ]);
});
