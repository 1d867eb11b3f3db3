import { addHistory, createSemester } from "../dev/samples/generateSemester";
import { ENGINEERING } from "../dev/samples/timetables";
import { addExtraClass } from "../src/domain/attendance/marking";
import { shiftDate } from "../src/domain/dates";
import { setHolidays } from "../src/domain/schedule/calendarEdits";
import { editSlot } from "../src/domain/schedule/slotEdits";
import { buildNow } from "./builders";

const HOLIDAY_OFFSETS = {
  "Harvest festival": [9, 10, 11],
  "Republic Day": [22],
  "Sports meet": [38, 39],
  "Mid-term break": [56, 57, 58, 59, 60],
  "Cultural fest": [80, 81],
  "Founders' Day": [100],
  "Election day": [109],
};

/** 18 weeks, fully marked, with 15 holidays, 10 extra classes and one timetable change. */
export function buildFullSemester(timetable = ENGINEERING) {
  let data = createSemester(timetable, "2027-05-07", 18);
  const { startDate, endDate } = data.semester;
  for (const [name, offsets] of Object.entries(HOLIDAY_OFFSETS)) {
    data = setHolidays(
      data,
      offsets.map((offset) => shiftDate(startDate, offset)),
      name,
    );
  }
  data = editSlot(
    data,
    data.slots[0],
    { ...data.slots[0], weekday: 6 },
    "future",
    buildNow("2027-02-17"),
  );
  data = addHistory(data, { lastDate: endDate, attendedShare: 0.78 });

  for (const [index, subject] of data.subjects.slice(0, 10).entries()) {
    const date = shiftDate(startDate, 12 + 7 * index);
    const times = { start: `1${index % 4}:00`, end: `1${index % 4}:45` };
    data = addExtraClass(
      data,
      { subjectId: subject.id, date, ...times, weight: 1, status: "present" },
      buildNow(date),
    );
  }
  return data;
}
