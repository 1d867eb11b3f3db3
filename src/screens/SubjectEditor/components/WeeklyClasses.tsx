import { useState, type ReactNode } from "react";
import { SlotSheet, type SlotSubmission } from "../../../components/Modals/SlotSheet";
import { Button } from "../../../components/UI/Button";
import { Card } from "../../../components/UI/Card";
import { Column } from "../../../components/UI/Layout";
import { ListRow } from "../../../components/UI/ListRow";
import { Text } from "../../../components/UI/Text";
import { sortBy } from "../../../domain/collections";
import {
  listNamedSlots,
  type SlotChanges,
  type SlotDraft,
} from "../../../domain/schedule/slotDrafts";
import { useAppData, useToday } from "../../../hooks/useStore";
import { useTimeFormat } from "../../../hooks/useTimeFormat";
import { formatWeekday } from "../../../utils/dateText";
import { formatSlotDetails } from "../../../utils/slotText";

interface WeeklyClassesProps {
  subject: { id: string | undefined; name: string };
  value: SlotChanges;
  onChange: (changes: Partial<SlotChanges>) => void;
}

export function WeeklyClasses({ subject, value, onChange }: WeeklyClassesProps): ReactNode {
  const data = useAppData();
  const today = useToday();
  const { formatRange } = useTimeFormat();
  const [sheet, setSheet] = useState<{ slot?: SlotDraft } | null>(null);
  const otherDrafts = value.drafts.filter((draft) => draft !== sheet?.slot);
  const otherSlots = [
    ...listNamedSlots(data).filter((slot) => slot.subjectId !== subject.id),
    ...otherDrafts.map((draft) => ({
      ...draft,
      subjectId: subject.id,
      subjectName: subject.name || "this subject",
    })),
  ];

  function submitSlots({ drafts, studentBatch }: SlotSubmission): void {
    onChange({ drafts: [...otherDrafts, ...drafts], studentBatch });
    setSheet(null);
  }

  function deleteDraft(): void {
    const savedSlot = sheet?.slot?.savedSlot;
    onChange({ drafts: otherDrafts, deletedSlots: value.deletedSlots.concat(savedSlot ?? []) });
    setSheet(null);
  }

  return (
    <Card>
      <Column>
        <Text role="heading" variant="titleSmall">
          Weekly classes
        </Text>
        {sortBy(value.drafts, (draft) => draft.weekday + draft.start).map((draft, index) => (
          <ListRow
            key={index}
            title={`${formatWeekday(draft.weekday, 3)} ${formatRange(draft)}`}
            detail={formatSlotDetails(draft, today)}
            onPress={() => setSheet({ slot: draft })}
          />
        ))}
      </Column>
      <Button variant="outline" icon="add" label="Add class" onPress={() => setSheet({})} />
      {sheet && (
        <SlotSheet
          slot={sheet.slot}
          subject={subject}
          otherSlots={otherSlots}
          studentBatch={value.studentBatch}
          onSubmit={submitSlots}
          onDelete={deleteDraft}
          onClose={() => setSheet(null)}
        />
      )}
    </Card>
  );
}
