import { useState, type ReactNode } from "react";
import { SlotSheet, type SlotSubmission } from "../../components/Modals/SlotSheet";
import { Screen } from "../../components/Screen";
import { ScreenHeader } from "../../components/ScreenHeader";
import { Button } from "../../components/UI/Button";
import { IconButton } from "../../components/UI/IconButton";
import { Text } from "../../components/UI/Text";
import type { GridEntry } from "../../components/WeekGrid/entries";
import { WeekGridCard } from "../../components/WeekGrid/WeekGridCard";
import { MIN_TOUCH_SIZE } from "../../constants/tokens";
import { getWeekday, type Weekday } from "../../domain/dates";
import { findNextClass } from "../../domain/schedule/nextClass";
import { isInBatch, isOpenSlot } from "../../domain/schedule/schedule";
import { createSlotDraft, listNamedSlots } from "../../domain/schedule/slotDrafts";
import type { Slot } from "../../domain/schema";
import { getSubject } from "../../domain/subjects/lookup";
import { getShortNames } from "../../domain/subjects/names";
import { getDurationMinutes, type ClockTime } from "../../domain/times";
import { useActions, useAppData, useNow } from "../../hooks/useStore";
import { useTimeFormat } from "../../hooks/useTimeFormat";
import { createSubjectActions } from "../../state/actions/subjects";
import type { ScreenProps } from "../../types/routes";
import { formatWeekday } from "../../utils/dateText";
import { joinDetails } from "../../utils/lists";
import { formatSlotDetails } from "../../utils/slotText";
import { EndingSlotDialog } from "./components/EndingSlotDialog";

const HOUR_HEIGHT = { min: 56, max: 140 };
const ALTERNATE_WEEKS_SIGN = "½";

interface SheetState {
  slot?: Slot;
  cell?: { weekday: Weekday; start: ClockTime };
}

/** Tall enough for the shortest class to be a full touch target. */
function getHourHeight(slots: readonly Slot[]): number {
  const heights = slots.map((slot) => ((MIN_TOUCH_SIZE + 2) * 60) / getDurationMinutes(slot));
  return Math.min(HOUR_HEIGHT.max, Math.max(HOUR_HEIGHT.min, ...heights));
}

export function Timetable({ navigation }: ScreenProps<"Timetable">): ReactNode {
  const data = useAppData();
  const now = useNow();
  const { formatRange } = useTimeFormat();
  const { saveSlots, removeSlot } = useActions(createSubjectActions);
  const [sheet, setSheet] = useState<SheetState | null>(null);
  const slots = data.slots.filter(({ until }) => until === null || until > now.date);
  const endingDate = sheet?.slot?.until;
  const nextSlotId = findNextClass(data, now)?.slotId;

  const entries = slots.map((slot): GridEntry => {
    const subject = getSubject(data, slot.subjectId);
    const isHighlighted = slot.id === nextSlotId;
    return {
      ...slot,
      label: getShortNames(data.subjects).get(subject.id) ?? subject.name,
      color: subject.color,
      detail: [slot.weeks !== "all" && ALTERNATE_WEEKS_SIGN, slot.batch, slot.room]
        .filter(Boolean)
        .join(" "),
      isFaint: !isInBatch(slot, data.semester.batch) || !isOpenSlot(slot),
      isHighlighted,
      accessibilityLabel: joinDetails(
        subject.name,
        `${formatWeekday(slot.weekday)} ${formatRange(slot)}`,
        formatSlotDetails(slot, now.date),
        isHighlighted && "Next class",
      ),
    };
  });

  function submitSlots({ subjectId, ...changes }: SlotSubmission): void {
    if (subjectId && saveSlots(subjectId, { ...changes, deletedSlots: [] })) setSheet(null);
  }

  function deleteEditedSlot(): void {
    if (sheet?.slot) removeSlot(sheet.slot);
    setSheet(null);
  }

  return (
    <Screen
      footer={
        <Button variant="outline" icon="add" label="Add class" onPress={() => setSheet({})} />
      }
      header={
        <ScreenHeader title="Timetable" onBack={navigation.goBack}>
          <IconButton
            icon="qr-code-outline"
            color="primary"
            label="Share timetable"
            onPress={() => navigation.navigate("ShareTimetable")}
          />
        </ScreenHeader>
      }
    >
      <WeekGridCard
        entries={entries}
        getRowHeight={() => getHourHeight(slots)}
        interaction={{
          todayWeekday: getWeekday(now.date),
          onPressEntry: (slotId) => setSheet({ slot: slots.find((slot) => slot.id === slotId) }),
          onPressCell: (weekday, start) => setSheet({ cell: { weekday, start } }),
        }}
      />
      <Text variant="caption" color="muted" align="center">
        Tap a class to edit it, or an empty place to add one.{"\n"}
        {joinDetails(
          entries.some((entry) => entry.isHighlighted) && "Ringed: next class",
          entries.some((entry) => entry.isFaint) && "Dashed: another batch, or about to end",
          slots.some((slot) => slot.weeks !== "all") && `${ALTERNATE_WEEKS_SIGN}: alternate weeks`,
        )}
      </Text>
      {typeof endingDate === "string" && (
        <EndingSlotDialog
          until={endingDate}
          onDelete={deleteEditedSlot}
          onClose={() => setSheet(null)}
        />
      )}
      {sheet && !endingDate && (
        <SlotSheet
          slot={sheet.slot && createSlotDraft(sheet.slot)}
          cell={sheet.cell}
          subject={sheet.slot && getSubject(data, sheet.slot.subjectId)}
          otherSlots={listNamedSlots(data).filter((slot) => slot.id !== sheet.slot?.id)}
          studentBatch={data.semester.batch}
          onSubmit={submitSlots}
          onDelete={deleteEditedSlot}
          onClose={() => setSheet(null)}
        />
      )}
    </Screen>
  );
}
