import { SAMPLES } from "../dev/samples";
import { advanceCatchUp } from "../src/domain/attendance/catchUp";
import { markOccurrences } from "../src/domain/attendance/marking";
import { listUnmarked } from "../src/domain/attendance/unmarked";
import { createSharedTimetable } from "../src/domain/codes/sharedTimetable";
import { applyImport, createImportOptions } from "../src/domain/importing/apply";
import { setStudentBatch } from "../src/domain/schedule/batches";
import { setHolidays } from "../src/domain/schedule/calendarEdits";
import { addSlot, editSlot } from "../src/domain/schedule/slotEdits";
import { startNewSemester } from "../src/domain/semester/rollover";
import { applyProfileSettings } from "../src/domain/semester/settings";
import { deleteSubject } from "../src/domain/subjects/subjectEdits";
import { buildData, buildNow, buildSession, buildSlot } from "./builders";
import { launchStore, waitForSaves } from "./launchStore";
import { createMemoryStorage } from "./memoryStorage";

const now = buildNow("2027-01-20");
const slot = buildSlot();
const before = buildData({ slots: [slot], sessions: [buildSession("2027-01-04", "present")] });
const otherData = SAMPLES.chinese("2027-04-27");
const unmarked = listUnmarked(before, now);
const importOptions = { ...createImportOptions(before, now.date), includesCalendar: true };

/** Commits `after` on storage that rejects every write after the first `writeCount`. */
async function commitWithWriteLimit(after, writeCount: number) {
  const storage = createMemoryStorage(before);
  const store = await launchStore(storage);
  storage.remainingWriteCount = writeCount;
  store.getState().commit(() => after);
  await waitForSaves();
  return { storage, store };
}

describe.each([
  ["deleting a subject", deleteSubject(before, "os")],
  ["adding a holiday", setHolidays(before, ["2027-01-04"], "Fest")],
  ["correcting a slot", editSlot(before, slot, { ...slot, weight: 2 }, "always", now)],
  ["backdating a slot", addSlot(before, "os", { ...slot, weekday: 2 }, now.date)],
  ["changing batch", setStudentBatch(before, "B2", now.date)],
  [
    "answering catch-up",
    advanceCatchUp(markOccurrences(before, unmarked, "absent", now), unmarked, []),
  ],
  [
    "saving the profile",
    applyProfileSettings(before, {
      ...before.profile,
      ...before.semester,
      name: "Ravi",
      endDate: "2027-05-07",
    }),
  ],
  [
    "importing",
    applyImport(
      before,
      createSharedTimetable(otherData, { includesCalendar: true }),
      importOptions,
      now,
    ),
  ],
  ["restoring", otherData],
  [
    "starting a semester",
    startNewSemester(before, { startDate: "2027-07-05", endDate: "2027-10-29" }),
  ],
])("%s", (_, after) => {
  let writeCounts: number[];

  beforeAll(async () => {
    const { storage } = await commitWithWriteLimit(after, Infinity);
    writeCounts = [...storage.writtenKeys.keys()];
  });

  test("is all or nothing when the app dies at any write, and again at any write of the next launch", async () => {
    for (const writeCount of writeCounts) {
      for (const relaunchWriteCount of writeCounts) {
        const { storage } = await commitWithWriteLimit(after, writeCount);
        storage.remainingWriteCount = relaunchWriteCount;
        await launchStore(storage);
        storage.remainingWriteCount = Infinity;

        expect((await launchStore(storage)).getState().data).toEqual(
          writeCount === 0 ? before : after,
        );
      }
    }
  });

  test("is completed by Retry after a failure at any write", async () => {
    for (const writeCount of writeCounts) {
      const { storage, store } = await commitWithWriteLimit(after, writeCount);
      storage.remainingWriteCount = Infinity;
      await store.getState().save();

      expect(
        Object.fromEntries(
          [...storage.values].map(([key, json]) => [key.replace("leeway:", ""), JSON.parse(json)]),
        ),
      ).toEqual({ ...after, version: 1 });
    }
  });
});
