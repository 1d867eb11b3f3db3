import type { ReactNode } from "react";
import { Card } from "../../../components/UI/Card";
import { InlineMessage } from "../../../components/UI/InlineMessage";
import { removeDuplicates } from "../../../domain/collections";
import type { Clash } from "../../../domain/importing/clashes";
import { useTimeFormat } from "../../../hooks/useTimeFormat";
import { formatSlotStart } from "../../../utils/importText";

export function ClashList({ clashes }: { clashes: readonly Clash[] }): ReactNode {
  const { formatTime } = useTimeFormat();
  const sentences = clashes.map(
    ({ subjectName, slot, otherSubjectName }) =>
      `${subjectName} on ${formatSlotStart(slot, formatTime)} clashes with ${otherSubjectName}`,
  );

  if (sentences.length === 0) return null;
  return (
    <Card>
      {removeDuplicates(sentences).map((sentence) => (
        <InlineMessage key={sentence} tone="warning" text={sentence} />
      ))}
    </Card>
  );
}
