import type { ReactNode } from "react";
import { getWeekday, WEEKDAYS, type IsoDate, type Weekday } from "../../domain/dates";
import { getSessionsOn } from "../../domain/schedule/occurrences";
import { findHoliday, getTimetableWeekday } from "../../domain/schedule/schedule";
import { useActions, useAppData } from "../../hooks/useStore";
import { createCalendarActions } from "../../state/actions/calendar";
import { formatIsoDate, formatWeekday } from "../../utils/dateText";
import { formatCount } from "../../utils/plurals";
import { ChipGroup } from "../UI/ChipGroup";
import { InlineMessage } from "../UI/InlineMessage";
import { Sheet } from "./Sheet";

export const SWAP_BUTTON_LABEL = "This day follows another weekday's timetable";

export function SwapSheet({ date, onClose }: { date: IsoDate; onClose: () => void }): ReactNode {
  const data = useAppData();
  const { saveSwap } = useActions(createCalendarActions);
  const ownWeekday = getWeekday(date);
  const currentWeekday = getTimetableWeekday(data, date);
  const recordCount = getSessionsOn(data, date).length;

  function selectWeekday(weekday: Weekday): void {
    if (weekday !== currentWeekday) saveSwap({ date, weekday });
    onClose();
  }

  return (
    <Sheet title={formatIsoDate(date, "long")} onClose={onClose}>
      <ChipGroup
        label="Follows the timetable of"
        choices={WEEKDAYS.map((weekday) => ({
          value: weekday,
          label: formatWeekday(weekday) + (weekday === ownWeekday ? " (its own)" : ""),
        }))}
        value={currentWeekday}
        onChange={selectWeekday}
      />
      {recordCount > 0 && (
        <InlineMessage
          text={`The ${formatCount(recordCount, "record")} on this day will stay and still count.`}
        />
      )}
      {findHoliday(data, date) && (
        <InlineMessage
          tone="warning"
          text="This day is a holiday. It has no classes until you delete the holiday."
        />
      )}
    </Sheet>
  );
}
