import type { ReactNode } from "react";
import { removeDuplicates } from "../../../domain/collections";
import { doSlotsOverlap } from "../../../domain/schedule/overlaps";
import type { NamedSlot } from "../../../domain/schedule/slotDrafts";
import type { SlotFields } from "../../../domain/schedule/slotEdits";
import { formatWeekday } from "../../../utils/dateText";
import { formatList } from "../../../utils/lists";
import { InlineMessage } from "../../UI/InlineMessage";

interface OverlapWarningsProps {
  slots: readonly SlotFields[];
  otherSlots: readonly NamedSlot[];
}

export function OverlapWarnings({ slots, otherSlots }: OverlapWarningsProps): ReactNode {
  const overlaps = otherSlots
    .filter((other) => slots.some((slot) => doSlotsOverlap(slot, other)))
    .map((other) => `${other.subjectName} on ${formatWeekday(other.weekday)}`);

  if (overlaps.length === 0) return null;
  return (
    <InlineMessage tone="warning" text={`Overlaps ${formatList(removeDuplicates(overlaps))}`} />
  );
}
