import { useState, type ReactNode } from "react";
import { getEarliestDate, getLatestDate, getMonthStart, type IsoDate } from "../../domain/dates";
import { MonthCalendar } from "../MonthCalendar";
import { MonthSwitcher } from "../MonthSwitcher";
import { ChipGroup, type Choice } from "../UI/ChipGroup";
import { Sheet } from "./Sheet";

export interface DatePickerOptions {
  value: IsoDate;
  onChange: (date: IsoDate) => void;
  minDate?: IsoDate | null;
  maxDate?: IsoDate | null;
  shortcuts?: readonly Choice<IsoDate>[];
}

interface DatePickerSheetProps extends DatePickerOptions {
  title: string;
  onClose: () => void;
}

export default function DatePickerSheet({
  title,
  value,
  onChange,
  minDate = null,
  maxDate = null,
  shortcuts = [],
  onClose,
}: DatePickerSheetProps): ReactNode {
  const clampDate = (date: IsoDate): IsoDate =>
    getEarliestDate(getLatestDate(date, minDate), maxDate);
  const [month, setMonth] = useState(getMonthStart(clampDate(value)));
  const availableShortcuts = shortcuts.filter(
    (shortcut, index) =>
      clampDate(shortcut.value) === shortcut.value &&
      shortcuts.findIndex((other) => other.value === shortcut.value) === index,
  );

  function selectDate(date: IsoDate): void {
    onChange(date);
    onClose();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      {availableShortcuts.length > 0 && (
        <ChipGroup
          label="Shortcuts"
          isLabelHidden
          choices={availableShortcuts}
          value={value}
          onChange={selectDate}
        />
      )}
      <MonthSwitcher month={month} onChange={setMonth} />
      <MonthCalendar
        month={month}
        hasFixedHeight
        onPressDate={selectDate}
        getDayAppearance={(date) => ({
          isSelected: date === value,
          isDisabled: clampDate(date) !== date,
        })}
      />
    </Sheet>
  );
}
