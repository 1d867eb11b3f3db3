import { useState, type ReactNode } from "react";
import { getMonthStart, type DateRange, type IsoDate } from "../../domain/dates";
import { MonthCalendar, type DayAppearance } from "../MonthCalendar";
import { MonthSwitcher } from "../MonthSwitcher";
import { Sheet } from "./Sheet";

interface DateRangeSheetProps {
  title: string;
  value: DateRange;
  minDate: IsoDate;
  /** The bound that the first tap sets. The sheet closes once the end is set. */
  initialBound: keyof DateRange;
  onChange: (range: DateRange) => void;
  onClose: () => void;
}

export function DateRangeSheet({
  title,
  value,
  minDate,
  initialBound,
  onChange,
  onClose,
}: DateRangeSheetProps): ReactNode {
  const [bound, setBound] = useState(initialBound);
  const [month, setMonth] = useState(getMonthStart(value[initialBound]));
  const { startDate, endDate } = value;

  function selectDate(date: IsoDate): void {
    if (bound === "endDate" && date >= startDate) {
      onChange({ startDate, endDate: date });
      onClose();
    } else {
      onChange({ startDate: date, endDate: date });
      setBound("endDate");
    }
  }

  function getDayAppearance(date: IsoDate): DayAppearance {
    if (date < startDate || date > endDate) return { isDisabled: date < minDate };
    return { tint: "primary", isSelected: date === startDate || date === endDate };
  }

  return (
    <Sheet
      title={title}
      subtitle={bound === "startDate" ? "Tap the first day." : "Now tap the last day."}
      onClose={onClose}
    >
      <MonthSwitcher month={month} onChange={setMonth} />
      <MonthCalendar
        month={month}
        hasFixedHeight
        onPressDate={selectDate}
        getDayAppearance={getDayAppearance}
      />
    </Sheet>
  );
}
