import { buildData, buildSession, buildSlot, buildSubject } from "../../test/builders";
import { launchStore, waitForSaves } from "../../test/launchStore";
import { createMemoryStorage } from "../../test/memoryStorage";
import { deleteSession } from "../domain/attendance/marking";
import { setSemesterDates, updateProfile } from "../domain/semester/settings";
import { deleteSubject } from "../domain/subjects/subjectEdits";

const session = buildSession("2027-01-04", "present");
const data = buildData({ slots: [buildSlot()], sessions: [session] });
const removeSession = (current) => deleteSession(current, session.id);

let storage;
let store;

beforeEach(async () => {
  storage = createMemoryStorage(data);
  store = await launchStore(storage);
});

async function readAfterRelaunch() {
  await waitForSaves();
  return (await launchStore(storage)).getState().data;
}

test("a launch writes nothing", () => {
  expect(storage.writtenKeys).toEqual([]);
});

test("a change writes only its own collection", async () => {
  store.getState().commit(removeSession);
  await waitForSaves();
  expect(storage.writtenKeys).toEqual(["leeway:sessions"]);
});

test("an added field takes its default when absent", async () => {
  const { from, until, weight, weeks, batch, ...specFields } = buildSlot();
  storage.values.set("leeway:slots", JSON.stringify([specFields]));
  expect((await readAfterRelaunch()).slots).toEqual([buildSlot()]);
});

describe("after a failed write", () => {
  beforeEach(async () => {
    storage.remainingWriteCount = 0;
    store.getState().commit(removeSession);
    await waitForSaves();
    storage.remainingWriteCount = Infinity;
  });

  test("the change stays in memory and the failure is reported", () => {
    expect(store.getState()).toMatchObject({ hasSaveFailed: true, data: { sessions: [] } });
  });

  test("a retry saves it", async () => {
    await store.getState().save();
    expect(store.getState().hasSaveFailed).toBe(false);
    expect((await readAfterRelaunch()).sessions).toEqual([]);
  });

  test("the next change saves it too", async () => {
    store.getState().commit((current) => updateProfile(current, { theme: "light" }));
    expect(await readAfterRelaunch()).toMatchObject({ sessions: [], profile: { theme: "light" } });
  });
});

test("a stale journal never replaces a later change", async () => {
  storage.remainingWriteCount = 1;
  store.getState().commit((current) => updateProfile(removeSession(current), { name: "Ravi" }));
  await waitForSaves();
  storage.remainingWriteCount = 1;
  store
    .getState()
    .commit((current) => ({ ...current, sessions: [buildSession("2027-01-11", "absent")] }));

  expect(await readAfterRelaunch()).toEqual(store.getState().data);
});

describe("undo", () => {
  beforeEach(() => {
    store.getState().commit((current) => deleteSubject(current, "os"), { undoMessage: "Deleted" });
  });

  test("restores and saves the previous data", async () => {
    store.getState().undo();
    expect(await readAfterRelaunch()).toEqual(data);
  });

  test("is withdrawn by the next change", () => {
    store.getState().commit((current) => updateProfile(current, { theme: "light" }));
    expect(store.getState().undoOffer).toBeNull();
  });
});

test.each([
  [
    "Leeway holds at most 60 subjects a semester.",
    () => ({ ...data, subjects: Array(61).fill(buildSubject()) }),
  ],
  [
    "Leeway holds at most 600 weekly classes a semester.",
    () => ({ ...data, slots: Array(601).fill(buildSlot()) }),
  ],
  [
    "Leeway holds at most 8,000 records a semester.",
    () => ({ ...data, sessions: Array(8001).fill(session) }),
  ],
  ["Leeway holds at most 20 past semesters.", () => ({ ...data, archive: Array(21).fill({}) })],
  [
    "A semester can last at most 18 months.",
    () => setSemesterDates(data, { startDate: "2027-01-04", endDate: "2028-07-05" }),
  ],
  [
    "The last day must be after the first day.",
    () => setSemesterDates(data, { startDate: "2027-01-04", endDate: "2027-01-04" }),
  ],
])("a change is refused with %j", (message, transform) => {
  expect(store.getState().commit(transform)).toBe(false);
  expect(store.getState()).toMatchObject({ data, notice: { message, tone: "error" } });
});
