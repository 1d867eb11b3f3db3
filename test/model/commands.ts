import { decodeBackup, encodeBackup } from "../../src/domain/codes/backupCode";
import { decodeTimetable, encodeTimetable } from "../../src/domain/codes/timetableCode";
import { shiftDate, WEEKDAYS } from "../../src/domain/dates";
import { getMarkableOccurrences, getOccurrencesOn } from "../../src/domain/schedule/occurrences";
import { isOpenSlot } from "../../src/domain/schedule/schedule";
import { STATUSES } from "../../src/domain/schema";
import { createTimeRange } from "../../src/domain/times";
import { omitIds } from "../omitIds";
import { createModel } from "./countingModel";

// Each command makes one change twice: through the app's `actions`, and directly in `model`.

const NAMES = ["Algebra", "Biology", "Civics", "Drama", "Ethics"];
const BATCHES = ["", "", "B1", "B2"];
export const DATES = Array.from({ length: 56 }, (_, offset) => shiftDate("2026-12-28", offset));
const EMPTY_SUBJECT = { target: null, baseAttended: 0, baseHeld: 0, baseAsOf: null };

function createSlotFields(pick) {
  return {
    weekday: pick(WEEKDAYS),
    ...createTimeRange(pick(["09:00", "09:30", "14:00"]), 50),
    room: pick(["", "204"]),
    block: "",
    weight: pick([1, 1, 2]),
    weeks: pick(["all", "all", "a", "b"]),
    batch: pick(BATCHES),
    from: pick([null, pick(DATES)]),
  };
}

/** A restore changes ids, so the model identifies a record by what the student sees of it. */
function describeRecord(data, { subjectId, date, weight, status }) {
  return {
    subjectName: data.subjects.find(({ id }) => id === subjectId).name,
    date,
    weight,
    status,
  };
}

function findRecord(model, data, session) {
  const description = JSON.stringify(describeRecord(data, session));
  return model.records.find((record) => JSON.stringify(record) === description);
}

function markAll({ actions, model, data }, occurrences, status) {
  actions.markClasses(occurrences, status);
  for (const occurrence of occurrences) {
    if (occurrence.session) findRecord(model, data, occurrence.session).status = status;
    else model.records.push(describeRecord(data, { ...occurrence, status }));
  }
}

export const FREQUENT_COMMANDS = {
  markDay(context) {
    const { data, pick } = context;
    markAll(context, getOccurrencesOn(data, pick(DATES)), pick(STATUSES));
  },

  markCell(context) {
    const { data, pick } = context;
    markAll(
      context,
      getMarkableOccurrences(data, pick(data.subjects)?.id, pick(DATES)),
      pick(STATUSES),
    );
  },

  addExtraClass({ actions, model, data, pick }) {
    const extra = {
      subjectId: pick(data.subjects)?.id,
      date: pick(DATES),
      start: "09:00",
      end: "10:00",
      weight: pick([1, 3]),
      status: pick(STATUSES),
    };
    if (!extra.subjectId) return;
    actions.saveExtraClass(extra);
    if (!model.holidayDates.includes(extra.date)) model.records.push(describeRecord(data, extra));
  },

  saveSubject({ actions, model, data, pick }) {
    const baseline = {
      baseAttended: pick([0, 7, 9]),
      baseHeld: 9,
      baseAsOf: pick([null, pick(DATES)]),
    };
    const subject = { name: pick(NAMES), target: pick([null, 66.7, 85]), ...baseline };
    const subjectId = data.subjects.find(({ name }) => name === subject.name)?.id;
    const changes = {
      drafts: [createSlotFields(pick)],
      deletedSlots: [],
      studentBatch: data.semester.batch,
    };
    actions.saveSubject(subjectId, { ...subject, code: "", color: "#123456" }, changes);

    const existing = model.subjects.find(({ name }) => name === subject.name);
    if (existing) Object.assign(existing, subject);
    else model.subjects.push(subject);
  },
};

export const OCCASIONAL_COMMANDS = {
  deleteRecord({ actions, model, data, pick }) {
    const session = pick(data.sessions);
    if (!session) return;
    actions.deleteRecord(session.id);
    model.records.splice(model.records.indexOf(findRecord(model, data, session)), 1);
  },

  moveSlot({ actions, data, pick }) {
    const savedSlot = pick(data.slots.filter(isOpenSlot));
    if (!savedSlot) return;
    const drafts = [{ ...createSlotFields(pick), savedSlot, scope: "future" }];
    actions.saveSlots(savedSlot.subjectId, {
      drafts,
      deletedSlots: [],
      studentBatch: pick(BATCHES),
    });
  },

  correctSlotWeight({ actions, model, data, pick }) {
    const savedSlot = pick(data.slots.filter(isOpenSlot));
    if (!savedSlot) return;
    const weight = (savedSlot.weight % 3) + 1;
    const drafts = [{ ...savedSlot, weight, savedSlot, scope: "always" }];
    actions.saveSlots(savedSlot.subjectId, {
      drafts,
      deletedSlots: [],
      studentBatch: data.semester.batch,
    });
    for (const session of data.sessions.filter(({ slotId }) => slotId === savedSlot.id)) {
      findRecord(model, data, session).weight = weight;
    }
  },

  deleteSlot({ actions, data, pick }) {
    const slot = pick(data.slots.filter(isOpenSlot));
    if (slot) actions.removeSlot(slot);
  },

  addHoliday({ actions, model, pick }) {
    const date = pick(DATES);
    actions.saveHoliday([date], "Fest");
    model.holidayDates.push(date);
    model.records = model.records.filter((record) => record.date !== date);
  },

  deleteHoliday({ actions, model, pick }) {
    const date = pick(model.holidayDates);
    if (!date) return;
    actions.removeHoliday({ startDate: date, endDate: date });
    model.holidayDates = model.holidayDates.filter((other) => other !== date);
  },

  swapDay({ actions, pick }) {
    actions.saveSwap({ date: pick(DATES), weekday: pick(WEEKDAYS) });
  },

  saveProfile({ actions, model, data, pick }) {
    model.defaultTarget = pick([55, 75, 80]);
    const dates = { startDate: pick(DATES.slice(0, 20)), endDate: pick(DATES.slice(-20)) };
    const photoUri = pick([null, "data:image/jpeg;base64,AAAA"]);
    actions.saveProfileSettings({
      ...data.profile,
      ...dates,
      photoUri,
      defaultTarget: model.defaultTarget,
    });
  },

  importTimetable({ actions, model, pick }) {
    const names = [...new Set([pick(NAMES), pick(NAMES), pick(NAMES)])];
    const subjects = names.map((name) => ({
      name,
      code: "",
      color: "#123456",
      slots: [createSlotFields(pick), createSlotFields(pick)],
    }));
    const options = {
      mode: pick(["merge", "replace"]),
      excludedNames: [],
      batch: pick(BATCHES),
      startDate: pick(DATES),
    };
    actions.importTimetable(
      decodeTimetable(encodeTimetable({ title: "4B", subjects, calendar: null })).value,
      options,
    );

    const hasAttendance = ({ name, baseHeld }) =>
      baseHeld > 0 || model.records.some(({ subjectName }) => subjectName === name);
    const newNames = names.filter(
      (name) => !model.subjects.some((subject) => subject.name === name),
    );
    model.subjects = [
      ...model.subjects.filter(
        (subject) =>
          options.mode === "merge" || names.includes(subject.name) || hasAttendance(subject),
      ),
      ...newNames.map((name) => ({ name, ...EMPTY_SUBJECT })),
    ];
  },

  backUp({ model, data, backups }) {
    const code = encodeBackup(data).text;
    expect(omitIds(decodeBackup(code).value.data)).toEqual(omitIds(data));
    backups.push({ code, model: structuredClone(model) });
  },
};

export const RARE_COMMANDS = {
  deleteSubject({ actions, model, data, pick }) {
    const subject = pick(data.subjects);
    if (!subject) return;
    actions.removeSubject(subject);
    model.subjects = model.subjects.filter(({ name }) => name !== subject.name);
    model.records = model.records.filter(({ subjectName }) => subjectName !== subject.name);
  },

  restoreBackup({ actions, model, backups }) {
    const backup = backups.at(-1);
    if (!backup) return;
    actions.restoreBackup(decodeBackup(backup.code).value.data);
    Object.assign(model, structuredClone(backup.model));
  },

  startSemester({ actions, model }) {
    actions.startSemester({ startDate: DATES[7], endDate: DATES[48] });
    Object.assign(model, createModel(), { defaultTarget: model.defaultTarget });
  },
};
