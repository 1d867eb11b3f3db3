import type { ReactNode } from "react";
import { shiftDate, type IsoDate } from "../domain/dates";
import { useAppData, useToday } from "../hooks/useStore";
import { formatCount } from "../utils/plurals";
import { DateField } from "./DateField";
import { InlineMessage } from "./UI/InlineMessage";

interface BaselineDateFieldProps {
  subjectIds: readonly string[];
  value: IsoDate;
  onChange: (date: IsoDate) => void;
}

export function BaselineDateField({
  subjectIds,
  value,
  onChange,
}: BaselineDateFieldProps): ReactNode {
  const { sessions } = useAppData();
  const today = useToday();
  const coveredCount = sessions.filter(
    ({ subjectId, date }) => date <= value && subjectIds.includes(subjectId),
  ).length;
  const explanation =
    coveredCount > 0
      ? `Your ${formatCount(coveredCount, "record")} up to this day will stay, and won't be added again.`
      : "Only classes after this day are added to these numbers.";

  return (
    <>
      <DateField
        label="These numbers run up to"
        value={value}
        onChange={onChange}
        maxDate={today}
        shortcuts={[
          { label: "Yesterday", value: shiftDate(today, -1) },
          { label: "Today", value: today },
        ]}
      />
      <InlineMessage text={explanation} />
    </>
  );
}
