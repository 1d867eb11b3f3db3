import { useState, type ReactNode } from "react";
import type { IsoDate } from "../../domain/dates";
import {
  getMarkableOccurrences,
  getOccurrencesOn,
  hasStarted,
} from "../../domain/schedule/occurrences";
import { findHoliday, findSwap } from "../../domain/schedule/schedule";
import type { Session, Status } from "../../domain/schema";
import { getSubject } from "../../domain/subjects/lookup";
import { useActions, useAppData, useNow } from "../../hooks/useStore";
import { createCalendarActions } from "../../state/actions/calendar";
import { createMarkingActions } from "../../state/actions/marking";
import { formatIsoDate, formatWeekday } from "../../utils/dateText";
import { ClassCard } from "../ClassCard";
import { StatusButtons } from "../StatusButtons";
import { SubjectTitle } from "../SubjectTitle";
import { Banner } from "../UI/Banner";
import { Button } from "../UI/Button";
import { Text } from "../UI/Text";
import { ExtraClassSheet } from "./ExtraClassSheet";
import { Sheet } from "./Sheet";
import { SWAP_BUTTON_LABEL, SwapSheet } from "./SwapSheet";

const DEFAULT_EXTRA_CLASS = { start: "09:00", end: "10:00", weight: 1 };

export interface DaySelection {
  date: IsoDate;
  /** Limits the sheet to one subject. */
  subjectId?: string;
}

/** Sets, changes, clears and adds the records of one date. */
export function DaySheet({
  date,
  subjectId,
  onClose,
}: DaySelection & { onClose: () => void }): ReactNode {
  const data = useAppData();
  const now = useNow();
  const { removeHoliday } = useActions(createCalendarActions);
  const [extraClass, setExtraClass] = useState<Session | "new" | null>(null);
  const [isSwapping, setIsSwapping] = useState(false);
  const title = formatIsoDate(date, "long");
  const holiday = findHoliday(data, date);
  const swap = findSwap(data, date);
  const occurrences = subjectId
    ? getMarkableOccurrences(data, subjectId, date)
    : getOccurrencesOn(data, date);

  if (holiday) {
    return (
      <Sheet title={title} onClose={onClose}>
        <Banner
          icon="sunny"
          color="secondary"
          title={`Holiday: ${holiday.name}`}
          message="A holiday takes no records."
        />
        <Button
          variant="dangerLink"
          label="This day is not a holiday"
          onPress={() => removeHoliday({ startDate: date, endDate: date })}
        />
      </Sheet>
    );
  }

  return (
    <Sheet
      title={title}
      subtitle={swap && `Follows ${formatWeekday(swap.weekday)}'s timetable`}
      onClose={onClose}
    >
      {occurrences.map((occurrence) => (
        <ClassCard
          key={occurrence.key}
          isInline
          occurrence={occurrence}
          note={hasStarted(occurrence, now) ? undefined : "This class is still to come."}
          onEditExtra={setExtraClass}
        />
      ))}
      {occurrences.length === 0 && <NoScheduledClass date={date} subjectId={subjectId} />}
      <Button variant="outline" label="+ Extra class" onPress={() => setExtraClass("new")} />
      {subjectId === undefined && (
        <Button variant="link" label={SWAP_BUTTON_LABEL} onPress={() => setIsSwapping(true)} />
      )}

      {extraClass && (
        <ExtraClassSheet
          date={date}
          subjectId={subjectId}
          session={extraClass === "new" ? undefined : extraClass}
          onClose={() => setExtraClass(null)}
        />
      )}
      {isSwapping && <SwapSheet date={date} onClose={() => setIsSwapping(false)} />}
    </Sheet>
  );
}

function NoScheduledClass({ date, subjectId }: DaySelection): ReactNode {
  const data = useAppData();
  const { saveExtraClass } = useActions(createMarkingActions);
  if (subjectId === undefined) return <Text color="muted">No classes on this day.</Text>;

  const { start, end, weight } =
    data.slots.find((slot) => slot.subjectId === subjectId) ?? DEFAULT_EXTRA_CLASS;
  const saveAsExtra = (status: Status): boolean =>
    saveExtraClass({ subjectId, date, start, end, weight, status });
  return (
    <>
      <SubjectTitle subject={getSubject(data, subjectId)} />
      <Text variant="label" color="muted">
        Not on the timetable this day. A mark here is saved as an extra class.
      </Text>
      <StatusButtons onSelect={saveAsExtra} />
    </>
  );
}
