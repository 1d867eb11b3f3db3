import { removeDuplicates, sortBy } from "../collections";
import { getWeekday, type IsoDate } from "../dates";
import { createIdGenerator } from "../ids";
import type { AppData, Swap } from "../schema";
import { rewindCatchUp } from "../semester/settings";
import { attachMatchingSessions } from "./attachSessions";

/** Names `dates` as holidays, renaming any that already are, and deletes their sessions. */
export function setHolidays(data: AppData, dates: readonly IsoDate[], name: string): AppData {
  const { holidays } = deleteHolidays(data, dates);
  const generateId = createIdGenerator(holidays.map((holiday) => holiday.id));
  const added = removeDuplicates(dates).map((date) => ({ id: generateId(), date, name }));
  const sessions = data.sessions.filter((session) => !dates.includes(session.date));
  return {
    ...data,
    holidays: sortBy([...holidays, ...added], (holiday) => holiday.date),
    sessions: sessions.length === data.sessions.length ? data.sessions : sessions,
  };
}

export function deleteHolidays(data: AppData, dates: readonly IsoDate[]): AppData {
  return { ...data, holidays: data.holidays.filter((holiday) => !dates.includes(holiday.date)) };
}

/** A swap to the date's own weekday removes its swap. Sessions are never deleted. */
export function setSwap(data: AppData, { date, weekday }: Swap): AppData {
  const otherSwaps = data.swaps.filter((swap) => swap.date !== date);
  const swaps = weekday === getWeekday(date) ? otherSwaps : [...otherSwaps, { date, weekday }];
  const updated = { ...data, swaps: sortBy(swaps, (swap) => swap.date) };
  return rewindCatchUp(attachMatchingSessions(data, updated), date);
}
