import { useState, type ReactNode } from "react";
import { clampDate, getMonthStart, type IsoDate } from "../../domain/dates";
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

export function DatePickerSheet({
  title,
  value,
  onChange,
  minDate = null,
  maxDate = null,
  shortcuts = [],
  onClose,
}: DatePickerSheetProps): ReactNode {
  const isAllowed = (date: IsoDate): boolean => clampDate(date, minDate, maxDate) === date;
  const [month, setMonth] = useState(getMonthStart(clampDate(value, minDate, maxDate)));
  const availableShortcuts = shortcuts.filter(
    (shortcut, index) =>
      isAllowed(shortcut.value) &&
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
          isDisabled: !isAllowed(date),
        })}
      />
    </Sheet>
  );
}
