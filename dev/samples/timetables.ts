import type { Weekday } from "../../src/domain/dates";
import type { Slot } from "../../src/domain/schema";
import { createTimeRange } from "../../src/domain/times";

// Every timetable here is made up.

export type SampleSlot = Pick<Slot, "weekday" | "start" | "end"> & Partial<Slot>;

export interface SampleSubject {
  name: string;
  code: string;
  slots: SampleSlot[];
}

const WEEKDAY_NAMES = ["Mon", "Tue", "Wed", "Thu", "Fri", "Sat", "Sun"];

/** `starts` is a list such as "Mon 09:00, Wed 10:00". */
function createSlots(starts: string, durationMinutes: number, fields: Partial<Slot>): SampleSlot[] {
  return starts.split(", ").map((text) => ({
    weekday: (WEEKDAY_NAMES.indexOf(text.slice(0, 3)) + 1) as Weekday,
    ...createTimeRange(text.slice(4), durationMinutes),
    ...fields,
  }));
}

type SubjectRow = [name: string, code: string, room: string, block: string, starts: string];

function createTimetable(durationMinutes: number, rows: SubjectRow[]): SampleSubject[] {
  return rows.map(([name, code, room, block, starts]) => ({
    name,
    code,
    slots: createSlots(starts, durationMinutes, { room, block }),
  }));
}

export const FIVE_SUBJECTS = createTimetable(50, [
  ["Operating Systems", "OS", "204", "C", "Mon 09:00, Wed 10:00, Thu 11:00"],
  ["Discrete Maths", "DM", "112", "A", "Mon 14:00, Tue 11:00, Wed 09:00, Fri 10:00"],
  ["Data Structures", "DSA", "Lab 3", "B", "Mon 10:00, Tue 09:00, Wed 14:00, Thu 12:00, Fri 09:00"],
  ["Digital Logic", "DLD", "108", "A", "Mon 11:00, Tue 15:00, Thu 09:00, Thu 14:00"],
  ["Economics", "ECO", "301", "D", "Tue 12:00, Fri 11:00"],
]);

/** 34 periods, with labs that share their course's code and run twice in a day. */
// prettier-ignore
export const ENGINEERING = createTimetable(45, [
  ["Materials Science", "PHY1804", "TTB218", "", "Mon 16:00, Wed 17:00, Thu 14:00"],
  ["Materials Science Lab", "PHY1804", "GDNG041", "", "Fri 11:41, Fri 12:26"],
  ["Numerical Methods and Simulation", "MEE1017", "TTB509", "", "Tue 08:00, Tue 08:51, Wed 10:00, Wed 10:51, Thu 11:41, Thu 12:26"],
  ["Signals and Control Systems", "EEE1024", "TTB126", "", "Mon 14:00, Wed 15:00, Fri 17:00"],
  ["Signals and Control Systems Lab", "EEE1024", "TTB133", "", "Mon 11:41, Mon 12:26"],
  ["Fluid Mechanics and Machinery", "MEE2036", "TTB422", "", "Tue 15:00, Thu 16:00, Fri 14:00"],
  ["Fluid Mechanics and Machinery Lab", "MEE2036", "CDM214 B", "", "Wed 11:41, Wed 12:26"],
  ["Complex Variables and Linear Algebra", "MAT2108", "TTB307", "", "Mon 17:00, Tue 14:00, Tue 19:01, Wed 18:00, Thu 15:00"],
  ["Probability for Designers", "MAT3015", "TTB615", "", "Mon 15:00, Wed 16:00, Fri 18:00"],
  ["Probability for Designers Lab", "MAT3015", "TTB044", "", "Thu 08:00, Thu 08:51"],
  ["Professional Communication and Workshops", "HUM1126", "TTB731", "", "Tue 16:00, Thu 17:00, Fri 15:00"],
]);

export const CHINESE = createTimetable(100, [
  ["计算机组成原理与嵌入式系统设计", "", "明德B204", "", "Mon 08:00, Wed 08:00"],
  ["线性代数与解析几何A", "", "致远C311", "", "Mon 15:25, Fri 08:00"],
  ["中国近现代史纲要", "", "文华A118", "", "Tue 18:30"],
  ["大学物理Ⅱ", "", "格物楼402", "", "Tue 09:55, Thu 09:55"],
]);

export const SIX_DAYS_WITH_BATCHES: SampleSubject[] = [
  ...createTimetable(60, [
    ["Compiler Design", "CD601", "118", "", "Mon 09:15, Wed 10:15, Sat 11:30"],
    ["Álgebra Aplicada", "", "Sala de Conferencias del Norte", "", "Tue 09:15, Sat 09:15"],
  ]),
  {
    name: "Robotics Lab",
    code: "",
    slots: [
      ...createSlots("Tue 14:15", 120, { room: "301", batch: "B1", weight: 2 }),
      ...createSlots("Thu 14:15", 120, { room: "301", batch: "B2", weight: 2 }),
    ],
  },
  { name: "Seminar", code: "SEM", slots: createSlots("Thu 15:00", 90, { weeks: "a" }) },
  { name: "Capstone Project", code: "CAP", slots: [] },
];
