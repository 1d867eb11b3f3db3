import { createRandom } from "../../dev/samples/generateSemester";
import { summarizeSemester } from "../../src/domain/attendance/summary";
import { countPeriodsToRecover, countSafeMisses } from "../../src/domain/attendance/tally";
import { createArchiveActions } from "../../src/state/actions/archive";
import { createCalendarActions } from "../../src/state/actions/calendar";
import { createActionContext } from "../../src/state/actions/context";
import { createImportActions } from "../../src/state/actions/importing";
import { createMarkingActions } from "../../src/state/actions/marking";
import { createSettingsActions } from "../../src/state/actions/settings";
import { createSubjectActions } from "../../src/state/actions/subjects";
import { buildData } from "../builders";
import { createFixedClock, launchStore, waitForSaves } from "../launchStore";
import { createMemoryStorage } from "../memoryStorage";
import { DATES, FREQUENT_COMMANDS, OCCASIONAL_COMMANDS, RARE_COMMANDS } from "./commands";
import { computeExpectedFigures, createModel } from "./countingModel";

const SEEDS = Array.from({ length: 24 }, (_, index) => 1009 * (index + 1));
const STEPS_PER_SEED = 500;

const ACTION_FACTORIES = [
  createArchiveActions,
  createCalendarActions,
  createImportActions,
  createMarkingActions,
  createSettingsActions,
  createSubjectActions,
];

function computeActualFigures(data) {
  return summarizeSemester(data).subjects.map((summary) => ({
    name: summary.subject.name,
    attended: summary.attended,
    held: summary.held,
    safeMisses: countSafeMisses(summary, summary.target),
    periodsToRecover: countPeriodsToRecover(summary, summary.target),
  }));
}

function repeatItems(items, count: number) {
  return Array(count).fill(items).flat();
}

test.each(SEEDS)("every figure agrees with the counting model, for seed %i", async (seed) => {
  const random = createRandom(seed);
  const pick = (items) => items[Math.floor(random() * items.length)];
  const storage = createMemoryStorage(buildData({ subjects: [] }));
  const clock = createFixedClock();
  const backups = [];
  let store = await launchStore(storage, clock);
  let model = createModel();
  let modelBeforeLastChange = model;

  function runCommand(command) {
    const context = createActionContext(store, { haptics: { playTap() {} } });
    const actions = Object.assign(
      {},
      ...ACTION_FACTORIES.map((createActions) => createActions(context)),
    );
    const { data } = store.getState();
    const previousModel = structuredClone(model);
    command({ actions, model, data, pick, backups });
    if (store.getState().data !== data) modelBeforeLastChange = previousModel;
  }

  function undoLastChange() {
    if (store.getState().undoOffer) model = modelBeforeLastChange;
    store.getState().undo();
  }

  function jumpClock() {
    clock.localTime = `${pick(DATES)}T${pick(["00:10", "09:40", "23:59"])}`;
    store.getState().refreshClock();
  }

  async function relaunchStore() {
    const { data } = store.getState();
    await waitForSaves();
    store = await launchStore(storage, clock);
    expect(store.getState().data).toEqual(data);
  }

  const toSteps = (commands) => Object.values(commands).map((command) => () => runCommand(command));
  const steps = [
    ...repeatItems(toSteps(FREQUENT_COMMANDS), 14),
    ...repeatItems([...toSteps(OCCASIONAL_COMMANDS), undoLastChange, jumpClock, relaunchStore], 4),
    ...toSteps(RARE_COMMANDS),
  ];

  for (let stepIndex = 0; stepIndex < STEPS_PER_SEED; stepIndex += 1) {
    await pick(steps)();
    const { data } = store.getState();
    expect(computeActualFigures(data)).toEqual(computeExpectedFigures(model));
    expect(data.sessions.length).toBe(model.records.length);
  }
});
