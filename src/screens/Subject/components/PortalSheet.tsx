import { useState, type ReactNode } from "react";
import { BaselineFields } from "../../../components/BaselineFields";
import { Sheet } from "../../../components/Modals/Sheet";
import { Button } from "../../../components/UI/Button";
import { InlineMessage } from "../../../components/UI/InlineMessage";
import { Text } from "../../../components/UI/Text";
import { setBaselines } from "../../../domain/attendance/baseline";
import { findSubjectSummary } from "../../../domain/attendance/summary";
import { createBaselineInput, parseBaselineInput } from "../../../domain/input/baseline";
import type { Subject } from "../../../domain/schema";
import { useDraft } from "../../../hooks/useDraft";
import { useActions, useAppData, useNow } from "../../../hooks/useStore";
import { createBaselineActions } from "../../../state/actions/baselines";
import { formatFraction, formatShare } from "../../../utils/attendanceText";

export function PortalSheet({
  subject,
  onClose,
}: {
  subject: Subject;
  onClose: () => void;
}): ReactNode {
  const data = useAppData();
  const now = useNow();
  const { saveBaselines } = useActions(createBaselineActions);
  const { draft, updateDraft, hasEdits } = useDraft(() => createBaselineInput(data, subject, now));
  const [showsErrors, setShowsErrors] = useState(false);
  const baseline = parseBaselineInput(draft);
  const updates = baseline && [{ subjectId: subject.id, baseline }];
  const preview = updates && findSubjectSummary(setBaselines(data, updates), subject.id);
  const currentHeld = findSubjectSummary(data, subject.id)?.held ?? 0;
  const droppedCount = preview ? currentHeld - preview.held : 0;

  function submitForm(): void {
    setShowsErrors(true);
    if (!updates) return;
    saveBaselines(updates);
    onClose();
  }

  return (
    <Sheet
      title="Update from portal"
      subtitle={subject.name}
      hasEdits={hasEdits}
      onClose={onClose}
      footer={<Button label="Save" onPress={submitForm} />}
    >
      <BaselineFields
        subjectId={subject.id}
        value={draft}
        onChange={updateDraft}
        showsErrors={showsErrors}
      />
      {hasEdits && preview && (
        <Text variant="labelStrong">
          With your records, that makes {formatFraction(preview)}:{" "}
          {formatShare(preview, preview.target)}
        </Text>
      )}
      {draft.counts.held !== "" && droppedCount > 0 && (
        <InlineMessage
          tone="warning"
          text={`That is ${droppedCount} fewer held than you have now. Check the numbers and their day.`}
        />
      )}
    </Sheet>
  );
}
