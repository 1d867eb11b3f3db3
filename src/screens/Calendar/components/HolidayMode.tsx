import { useState, type ReactNode } from "react";
import { HolidaySheet } from "../../../components/Modals/HolidaySheet";
import { SWAP_BUTTON_LABEL, SwapSheet } from "../../../components/Modals/SwapSheet";
import { getHolidayAppearance, MonthCalendar } from "../../../components/MonthCalendar";
import { Screen } from "../../../components/Screen";
import { Button } from "../../../components/UI/Button";
import { Card } from "../../../components/UI/Card";
import { ChipGroup } from "../../../components/UI/ChipGroup";
import { Icon } from "../../../components/UI/Icon";
import { ListRow } from "../../../components/UI/ListRow";
import { Text } from "../../../components/UI/Text";
import type { IsoDate } from "../../../domain/dates";
import { groupHolidayRuns } from "../../../domain/schedule/holidayRuns";
import { findHoliday } from "../../../domain/schedule/schedule";
import { useActions, useAppData } from "../../../hooks/useStore";
import { createCalendarActions } from "../../../state/actions/calendar";
import { formatIsoDate, formatWeekday } from "../../../utils/dateText";
import { formatCount } from "../../../utils/plurals";
import { useDateSelection } from "../useDateSelection";
import { HolidayList } from "./HolidayList";

const MODE_CHOICES = [
  { value: "dates", label: "Pick dates" },
  { value: "range", label: "Pick a range" },
] as const;

const HINTS = {
  dates: "Tap the days off, or one day that runs as another weekday.",
  range: "Tap the first day, then the last.",
};

interface HolidayModeProps {
  month: IsoDate;
  header: ReactNode;
  modeSwitch: ReactNode;
}

export function HolidayMode({ month, header, modeSwitch }: HolidayModeProps): ReactNode {
  const data = useAppData();
  const { saveHoliday } = useActions(createCalendarActions);
  const { mode, dates, selectDate, resetSelection } = useDateSelection();
  const [isNaming, setIsNaming] = useState(false);
  const [swapDate, setSwapDate] = useState<IsoDate | undefined>();

  function submitHoliday(name: string): void {
    if (!saveHoliday(dates, name)) return;
    setIsNaming(false);
    resetSelection(mode);
  }

  function closeSwapSheet(): void {
    setSwapDate(undefined);
    resetSelection(mode);
  }

  const footer = (
    <>
      {dates.length === 1 && mode === "dates" && (
        <Button variant="link" label={SWAP_BUTTON_LABEL} onPress={() => setSwapDate(dates[0])} />
      )}
      <Button
        icon="sunny"
        label={`Add holiday (${formatCount(dates.length, "day")})`}
        onPress={() => setIsNaming(true)}
      />
    </>
  );

  return (
    <Screen isTab header={header} footer={dates.length > 0 && footer}>
      {modeSwitch}
      <Card>
        <ChipGroup
          label="Selection"
          isLabelHidden
          choices={MODE_CHOICES}
          value={mode}
          onChange={resetSelection}
        />
        <Text variant="caption" color="muted">
          {HINTS[mode]}
        </Text>
        <MonthCalendar
          month={month}
          onPressDate={selectDate}
          getDayAppearance={(date) =>
            dates.includes(date)
              ? { isSelected: true }
              : getHolidayAppearance(findHoliday(data, date))
          }
        />
      </Card>
      <HolidayList runs={groupHolidayRuns(data.holidays)} />
      {data.swaps.length > 0 && (
        <Card isList>
          {data.swaps.map(({ date, weekday }) => (
            <ListRow
              key={date}
              title={formatIsoDate(date, "medium")}
              detail={`Follows ${formatWeekday(weekday)}'s timetable`}
              leading={<Icon name="swap-horizontal" size={24} color="accent" />}
              onPress={() => setSwapDate(date)}
            />
          ))}
        </Card>
      )}
      {isNaming && (
        <HolidaySheet dates={dates} onSubmit={submitHoliday} onClose={() => setIsNaming(false)} />
      )}
      {swapDate !== undefined && <SwapSheet date={swapDate} onClose={closeSwapSheet} />}
    </Screen>
  );
}
