import { useState, type ReactNode } from "react";
import { Sheet } from "../../../components/Modals/Sheet";
import { Button } from "../../../components/UI/Button";
import { TimeField } from "../../../components/UI/TimeField";
import { parseTimeInput } from "../../../domain/input/time";
import type { ClockTime } from "../../../domain/times";
import { useDraft } from "../../../hooks/useDraft";
import { useActions } from "../../../hooks/useStore";
import { useTimeFormat } from "../../../hooks/useTimeFormat";
import { createReminderActions } from "../../../state/actions/reminder";

interface ReminderTimeSheetProps {
  initialTime: ClockTime;
  onClose: () => void;
}

export function ReminderTimeSheet({ initialTime, onClose }: ReminderTimeSheetProps): ReactNode {
  const { toInput } = useTimeFormat();
  const { saveReminderSettings } = useActions(createReminderActions);
  const { draft, updateDraft, hasEdits } = useDraft(toInput(initialTime));
  const [showsErrors, setShowsErrors] = useState(false);
  const time = parseTimeInput(draft);

  function submitForm(): void {
    setShowsErrors(true);
    if (!time.isValid) return;
    saveReminderSettings({ reminderEnabled: true, reminderTime: time.value });
    onClose();
  }

  return (
    <Sheet
      title="Remind me every day at"
      hasEdits={hasEdits}
      onClose={onClose}
      footer={<Button label="Set reminder" onPress={submitForm} />}
    >
      <TimeField
        label="Time"
        value={draft}
        onChange={updateDraft}
        error={showsErrors && time.error}
      />
    </Sheet>
  );
}
