import * as fc from "fast-check";
import { createMutations } from "../../test/arbitraries";
import { buildData, buildNow, buildSession, buildSlot } from "../../test/builders";
import { expectValidData } from "../../test/expectValidData";
import { createMemoryStorage } from "../../test/memoryStorage";
import { decodeBackup, encodeBackup } from "../domain/codes/backupCode";
import { COLLECTION_NAMES } from "../domain/schema";
import { loadStoredData } from "./load";
import { recoverReadableData } from "./recovery";

const now = buildNow("2027-01-20");
const data = buildData({
  slots: [buildSlot()],
  sessions: [buildSession("2027-01-04", "present")],
  holidays: [{ id: "1", date: "2027-01-26", name: "Fest" }],
  swaps: [{ date: "2027-01-09", weekday: 1 }],
});

const storedValues = {
  ...data,
  version: 1,
  journal: { slots: data.slots, sessions: data.sessions },
};

test.each(Object.keys(storedValues))(
  "any value of %s loads as valid data that can be backed up",
  async (name) => {
    const texts = fc.oneof(fc.string(), {
      arbitrary: createMutations(storedValues[name]).map((value) => JSON.stringify(value)),
      weight: 9,
    });
    await fc.assert(
      fc.asyncProperty(texts, async (text) => {
        const storage = createMemoryStorage(data);
        storage.values.set(`leeway:${name}`, text);
        const readableData = recoverReadableData(await loadStoredData(storage, now.date), now);

        expectValidData(readableData);
        const namedData = { ...readableData, profile: { ...readableData.profile, name: "Asha" } };
        expect(decodeBackup(encodeBackup(namedData).text).cause).toBeUndefined();
      }),
      { numRuns: 150 },
    );
  },
);

test.each(COLLECTION_NAMES)("a truncated %s is named as unreadable", async (name) => {
  const storage = createMemoryStorage(data);
  storage.values.set(`leeway:${name}`, JSON.stringify(data[name]).slice(0, -1));
  expect((await loadStoredData(storage, now.date)).unreadableNames).toEqual([name]);
});
