import { useState, type ReactNode } from "react";
import type { IsoDate } from "../../domain/dates";
import { parseTimeRangeInput } from "../../domain/input/time";
import { findHoliday } from "../../domain/schedule/schedule";
import type { Session } from "../../domain/schema";
import { createTimeRange } from "../../domain/times";
import { useActions, useAppData, useNow } from "../../hooks/useStore";
import { useTimeFormat } from "../../hooks/useTimeFormat";
import { useDraft } from "../../hooks/useDraft";
import { createMarkingActions } from "../../state/actions/marking";
import { DateField } from "../DateField";
import { StatusButtons } from "../StatusButtons";
import { MISSING_SUBJECT_ERROR, SubjectPicker } from "../SubjectPicker";
import { TimeRangeFields } from "../TimeRangeFields";
import { Button } from "../UI/Button";
import { WeightPicker } from "../WeightPicker";
import { Sheet } from "./Sheet";

interface ExtraClassSheetProps {
  date: IsoDate;
  /** Fixes the subject, and hides its picker. */
  subjectId?: string;
  /** The extra class to edit. Without it, the sheet adds one. */
  session?: Session;
  onClose: () => void;
}

export function ExtraClassSheet({
  date,
  subjectId,
  session,
  onClose,
}: ExtraClassSheetProps): ReactNode {
  const data = useAppData();
  const now = useNow();
  const timeFormat = useTimeFormat();
  const { saveExtraClass, deleteRecord } = useActions(createMarkingActions);
  const [showsErrors, setShowsErrors] = useState(false);
  const onlySubject = data.subjects.length === 1 ? data.subjects[0] : undefined;
  const { draft, updateDraft, hasEdits } = useDraft({
    subjectId: session?.subjectId ?? subjectId ?? onlySubject?.id,
    date,
    times: timeFormat.toRangeInput(session ?? createTimeRange(`${now.time.slice(0, 2)}:00`, 60)),
    weight: session?.weight ?? 1,
    status: session?.status ?? "present",
  });
  const holiday = findHoliday(data, draft.date);

  function submitForm(): void {
    const { times, subjectId, ...fields } = draft;
    const { start, end } = parseTimeRangeInput(times);
    setShowsErrors(true);
    if (!subjectId || !start.isValid || !end.isValid || holiday) return;
    const extra = { ...fields, subjectId, start: start.value, end: end.value };
    if (saveExtraClass(extra, session?.id)) onClose();
  }

  return (
    <Sheet
      title={session ? "Edit extra class" : "Extra class"}
      hasEdits={hasEdits}
      error={showsErrors && !draft.subjectId && MISSING_SUBJECT_ERROR}
      onClose={onClose}
      footer={<Button label={session ? "Save" : "Add extra class"} onPress={submitForm} />}
    >
      {subjectId === undefined && (
        <SubjectPicker value={draft.subjectId} onChange={(id) => updateDraft({ subjectId: id })} />
      )}
      <DateField
        label="Date"
        value={draft.date}
        onChange={(value) => updateDraft({ date: value })}
        error={holiday && `This day is a holiday (${holiday.name}), so it takes no records.`}
      />
      <TimeRangeFields
        value={draft.times}
        onChange={(times) => updateDraft({ times })}
        showsErrors={showsErrors}
      />
      <StatusButtons status={draft.status} onSelect={(status) => updateDraft({ status })} />
      <WeightPicker value={draft.weight} onChange={(weight) => updateDraft({ weight })} />
      {session && (
        <Button
          variant="dangerLink"
          icon="trash-outline"
          label="Delete extra class"
          onPress={() => {
            deleteRecord(session.id);
            onClose();
          }}
        />
      )}
    </Sheet>
  );
}
