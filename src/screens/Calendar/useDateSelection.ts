import { useState } from "react";
import { toggleItem } from "../../domain/collections";
import { getEarliestDate, getLatestDate, listDates, type IsoDate } from "../../domain/dates";

export type SelectionMode = "dates" | "range";

interface DateSelection {
  mode: SelectionMode;
  dates: IsoDate[];
  selectDate: (date: IsoDate) => void;
  resetSelection: (mode: SelectionMode) => void;
}

export function useDateSelection(): DateSelection {
  const [mode, setMode] = useState<SelectionMode>("dates");
  const [dates, setDates] = useState<IsoDate[]>([]);

  function getDatesAfterTap(date: IsoDate): IsoDate[] {
    if (mode === "dates") return toggleItem(dates, date);
    const anchorDate = dates.length === 1 ? dates[0] : undefined;
    return anchorDate
      ? listDates(getEarliestDate(anchorDate, date), getLatestDate(anchorDate, date))
      : [date];
  }

  return {
    mode,
    dates,
    selectDate: (date) => setDates(getDatesAfterTap(date)),
    resetSelection(newMode) {
      setMode(newMode);
      setDates([]);
    },
  };
}
