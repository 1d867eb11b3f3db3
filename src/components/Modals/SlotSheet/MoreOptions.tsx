import { useState, type ReactNode } from "react";
import { getLatestDate, getWeekStart, shiftDate, type IsoDate } from "../../../domain/dates";
import type { SlotInput } from "../../../domain/input/slot";
import { getWeekParity } from "../../../domain/schedule/schedule";
import { useAppData, useToday } from "../../../hooks/useStore";
import { formatIsoDate } from "../../../utils/dateText";
import { joinDetails } from "../../../utils/lists";
import { formatWeeks } from "../../../utils/slotText";
import { DateField } from "../../DateField";
import { ChipGroup } from "../../UI/ChipGroup";
import { Icon } from "../../UI/Icon";
import { ListRow } from "../../UI/ListRow";
import { TextField } from "../../UI/TextField";
import { ToggleRow } from "../../UI/ToggleRow";
import { WeightPicker } from "../../WeightPicker";

interface MoreOptionsProps {
  value: SlotInput;
  onChange: (changes: Partial<SlotInput>) => void;
  batchError: string | undefined;
  minimumFrom: IsoDate | null;
}

export function MoreOptions({
  value,
  onChange,
  batchError,
  minimumFrom,
}: MoreOptionsProps): ReactNode {
  const { startDate } = useAppData().semester;
  const today = useToday();
  const [isToggledOpen, setIsToggledOpen] = useState(false);
  const isOpen = isToggledOpen || batchError !== undefined;
  const firstDate = getLatestDate(startDate, value.from);
  const weekChoices = ["This week", "Next week"].map((label, weekOffset) => {
    const monday = shiftDate(getWeekStart(getLatestDate(today, firstDate)), 7 * weekOffset);
    const startsInLaterWeek = getWeekStart(firstDate) > today;
    return {
      value: getWeekParity(monday),
      label: startsInLaterWeek ? `Week of ${formatIsoDate(monday, "short")}` : label,
    };
  });

  return (
    <>
      <ListRow
        title="More"
        detail={joinDetails(
          formatWeeks(value.weeks, today),
          `counts as ${value.weight}`,
          value.batch ? `batch ${value.batch}` : "all batches",
          `starts ${firstDate === today ? "today" : formatIsoDate(firstDate, "short")}`,
        )}
        aria-expanded={isOpen}
        trailing={<Icon name={isOpen ? "chevron-up" : "chevron-down"} />}
        onPress={() => setIsToggledOpen(!isOpen)}
      />
      {isOpen && (
        <>
          <WeightPicker value={value.weight} onChange={(weight) => onChange({ weight })} />
          <ToggleRow
            title="Alternate weeks"
            isOn={value.weeks !== "all"}
            onChange={(isOn) => onChange({ weeks: isOn ? getWeekParity(today) : "all" })}
          />
          {value.weeks !== "all" && (
            <ChipGroup
              label="Does it run this week or next?"
              choices={weekChoices}
              value={value.weeks}
              onChange={(weeks) => onChange({ weeks })}
            />
          )}
          <TextField
            label="Lab batch"
            placeholder="All batches"
            autoCapitalize="characters"
            value={value.batch}
            onChangeText={(batch) => onChange({ batch })}
            error={batchError}
          />
          <DateField
            label="Runs from"
            value={firstDate}
            minDate={getLatestDate(startDate, minimumFrom)}
            shortcuts={[
              { label: "Semester start", value: startDate },
              { label: "Today", value: today },
            ]}
            onChange={(date) => onChange({ from: date === startDate ? null : date })}
          />
        </>
      )}
    </>
  );
}
