import { buildData, buildSession, buildSlot, getFractions } from "../../../test/builders";
import { launchStore, waitForSaves } from "../../../test/launchStore";
import { createMemoryStorage } from "../../../test/memoryStorage";
import { createActionContext } from "./context";
import { createRecoveryActions } from "./recovery";

const data = buildData({ slots: [buildSlot()], sessions: [buildSession("2027-01-04", "present")] });

async function launchWithFault(applyFault) {
  const storage = createMemoryStorage(data);
  applyFault(storage);
  const store = await launchStore(storage);
  return { storage, store, ...createRecoveryActions(createActionContext(store, {})) };
}

const corruptSubjects = (storage) => storage.values.set("leeway:subjects", '[{"id":');
const rejectReads = (storage) => Object.assign(storage, { rejectsReads: true });

test.each([
  ["unparseable JSON", corruptSubjects],
  ["a failed read", rejectReads],
  ["a value of the wrong shape", (storage) => storage.values.set("leeway:sessions", "{}")],
  ["sessions without their subject", (storage) => storage.values.delete("leeway:subjects")],
])("after %s the app starts empty and writes nothing", async (_, applyFault) => {
  const { storage, store } = await launchWithFault(applyFault);
  await waitForSaves();
  expect(store.getState()).toMatchObject({ failedLoad: expect.anything(), data: { subjects: [] } });
  expect(storage.writtenKeys).toEqual([]);
});

test("trying again loads the data once storage works", async () => {
  const { storage, store, retryLoad } = await launchWithFault(rejectReads);
  storage.rejectsReads = false;
  await retryLoad();
  expect(store.getState()).toMatchObject({ failedLoad: null, data });
});

test("keeping what can be read saves sessions whose subject was lost", async () => {
  const { storage, keepReadableData } = await launchWithFault(corruptSubjects);
  keepReadableData();
  await waitForSaves();
  expect(getFractions((await launchStore(storage)).getState().data)).toEqual(["1/1"]);
});

test("an unreadable value is copied aside before anything is overwritten", async () => {
  const { storage, resetData } = await launchWithFault(corruptSubjects);
  resetData();
  await waitForSaves();
  expect(storage.writtenKeys[0]).toBe("leeway:unreadable:subjects:1");
  expect(storage.values.get("leeway:unreadable:subjects:1")).toBe('[{"id":');
});

test("nothing is overwritten while every read fails", async () => {
  const { storage, resetData } = await launchWithFault(rejectReads);
  resetData();
  await waitForSaves();
  expect(storage.writtenKeys).toEqual([]);
});

test("data in a newer format is never overwritten", async () => {
  const { storage, resetData } = await launchWithFault(({ values }) =>
    values.set("leeway:version", "2"),
  );
  resetData();
  await waitForSaves();
  expect(storage.writtenKeys).toEqual([]);
});

test("undoing a restore made from the notice returns to the readable data", async () => {
  const { store } = await launchWithFault(({ values }) => values.set("leeway:holidays", "{"));
  store.getState().commit(() => buildData(), { undoMessage: "Restored", isReplacement: true });
  store.getState().undo();
  expect(store.getState().data).toEqual(data);
});
