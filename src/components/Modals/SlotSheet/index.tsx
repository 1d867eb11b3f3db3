import { useState, type ReactNode } from "react";
import type { Weekday } from "../../../domain/dates";
import {
  createSlotInput,
  getCarriedLocation,
  parseSlotInput,
  type SlotInput,
} from "../../../domain/input/slot";
import { EMPTY_TIME_INPUT } from "../../../domain/input/time";
import { listBatches } from "../../../domain/schedule/batches";
import type { NamedSlot, SlotDraft } from "../../../domain/schedule/slotDrafts";
import { getChangeDate, getEditScopes, type EditScope } from "../../../domain/schedule/slotEdits";
import { getMinimumFrom } from "../../../domain/schedule/slotHistory";
import { createTimeRange, getDurationMinutes, type ClockTime } from "../../../domain/times";
import { useDraft } from "../../../hooks/useDraft";
import { useAppData, useNow } from "../../../hooks/useStore";
import { useTimeFormat } from "../../../hooks/useTimeFormat";
import { TimeRangeFields } from "../../TimeRangeFields";
import { Button } from "../../UI/Button";
import { InlineMessage } from "../../UI/InlineMessage";
import { Row } from "../../UI/Layout";
import { TextField } from "../../UI/TextField";
import { MISSING_SUBJECT_ERROR, SubjectPicker } from "../../SubjectPicker";
import { WeekdayPicker } from "../../WeekdayPicker";
import { BatchDialog } from "../BatchDialog";
import { Sheet } from "../Sheet";
import { EditScopeDialog } from "./EditScopeDialog";
import { MoreOptions } from "./MoreOptions";
import { OverlapWarnings } from "./OverlapWarnings";
import { UsedTimeChips } from "./UsedTimeChips";

const DEFAULT_DURATION_MINUTES = 60;

export interface SlotSubmission {
  subjectId: string | undefined;
  drafts: SlotDraft[];
  studentBatch: string;
}

interface SlotSheetProps {
  /** The class to edit. Without it, the sheet adds one class for each weekday chosen. */
  slot?: SlotDraft;
  /** The timetable cell that was tapped to add a class. */
  cell?: { weekday: Weekday; start: ClockTime };
  /** Without it, the sheet asks for the subject. */
  subject?: { id: string | undefined; name: string };
  /** The rest of the timetable, in the order of entry. */
  otherSlots: readonly NamedSlot[];
  studentBatch: string;
  onSubmit: (submission: SlotSubmission) => void;
  onDelete: () => void;
  onClose: () => void;
}

interface Answers {
  scope?: EditScope;
  batch?: string;
}

export function SlotSheet({
  slot,
  cell,
  subject,
  otherSlots,
  studentBatch,
  onSubmit,
  onDelete,
  onClose,
}: SlotSheetProps): ReactNode {
  const data = useAppData();
  const now = useNow();
  const timeFormat = useTimeFormat();
  const [subjectId, setSubjectId] = useState(subject?.id);
  const [showsErrors, setShowsErrors] = useState(false);
  const [prompt, setPrompt] = useState<{ question: keyof Answers; answers: Answers } | null>(null);

  const findLastSlot = (id: string | undefined): NamedSlot | undefined =>
    otherSlots.findLast((other) => other.subjectId === id);
  const durationSource = findLastSlot(subjectId) ?? otherSlots.at(-1);
  const durationMinutes = durationSource
    ? getDurationMinutes(durationSource)
    : DEFAULT_DURATION_MINUTES;

  function createInitialInput(): SlotInput {
    if (slot) return { ...slot, weekdays: [slot.weekday], times: timeFormat.toRangeInput(slot) };
    const timing = cell
      ? {
          weekdays: [cell.weekday],
          times: timeFormat.toRangeInput(createTimeRange(cell.start, durationMinutes)),
        }
      : { weekdays: [], times: { start: EMPTY_TIME_INPUT, end: EMPTY_TIME_INPUT } };
    return createSlotInput(timing, findLastSlot(subjectId), now.date);
  }

  const { draft, updateDraft, hasEdits } = useDraft(createInitialInput);
  const { slots, errors } = parseSlotInput(draft);
  const savedSlot = slot?.savedSlot;
  const [editedFields] = slots;
  const scopes =
    savedSlot && editedFields ? getEditScopes(data, savedSlot, editedFields, now.date) : [];
  const isSubjectMissing = !subject && !subjectId;
  const addLabel = draft.weekdays.length > 1 ? `Add ${draft.weekdays.length} classes` : "Add class";

  function selectSubject(id: string): void {
    const carried = getCarriedLocation(findLastSlot(subjectId));
    const isLocationTyped = draft.room !== carried.room || draft.block !== carried.block;
    setSubjectId(id);
    if (!isLocationTyped) updateDraft(getCarriedLocation(findLastSlot(id)));
  }

  /** Asks the next question that `answers` leaves open, or submits when there is none. */
  function submitForm(answers: Answers): void {
    setShowsErrors(true);
    if (slots.length === 0 || isSubjectMissing) return;

    const batch = answers.batch ?? studentBatch;
    if (scopes.length > 0 && !answers.scope) {
      setPrompt({ question: "scope", answers });
    } else if (batch === "" && listBatches(slots).length > 0) {
      setPrompt({ question: "batch", answers });
    } else {
      setPrompt(null);
      const drafts = slots.map((fields) => ({ ...fields, savedSlot, scope: answers.scope }));
      onSubmit({ subjectId, drafts, studentBatch: batch });
    }
  }

  return (
    <Sheet
      title={slot ? "Edit class" : "Add class"}
      subtitle={subject?.name || undefined}
      hasEdits={hasEdits}
      error={showsErrors && isSubjectMissing && MISSING_SUBJECT_ERROR}
      onClose={onClose}
      footer={
        <Button
          label={slot ? "Save class" : addLabel}
          onPress={() => submitForm({ scope: scopes.find((scope) => scope === slot?.scope) })}
        />
      }
    >
      {!subject && <SubjectPicker value={subjectId} onChange={selectSubject} />}
      <WeekdayPicker
        allowsMultiple={!slot}
        value={draft.weekdays}
        onChange={(weekdays) => updateDraft({ weekdays })}
      />
      {showsErrors && errors.weekdays !== undefined && (
        <InlineMessage tone="error" text={errors.weekdays} />
      )}
      <UsedTimeChips
        ranges={otherSlots}
        value={draft.times}
        onChange={(times) => updateDraft({ times })}
      />
      <TimeRangeFields
        value={draft.times}
        onChange={(times) => updateDraft({ times })}
        showsErrors={showsErrors}
        defaultDurationMinutes={durationMinutes}
      />
      <Row align="flex-start">
        <TextField
          fill
          label="Room"
          selectTextOnFocus
          value={draft.room}
          onChangeText={(room) => updateDraft({ room })}
          error={errors.room}
        />
        <TextField
          fill
          label="Block"
          selectTextOnFocus
          value={draft.block}
          onChangeText={(block) => updateDraft({ block })}
          error={errors.block}
        />
      </Row>
      <OverlapWarnings slots={slots} otherSlots={otherSlots} />
      <MoreOptions
        value={draft}
        onChange={updateDraft}
        batchError={errors.batch}
        minimumFrom={savedSlot ? getMinimumFrom(data, savedSlot) : null}
      />
      {slot && (
        <Button variant="dangerLink" icon="trash-outline" label="Delete class" onPress={onDelete} />
      )}

      {prompt?.question === "scope" && savedSlot && editedFields && (
        <EditScopeDialog
          changeDate={getChangeDate(data, savedSlot, editedFields, now)}
          scopes={scopes}
          onSelect={(scope) => submitForm({ scope })}
          onClose={() => setPrompt(null)}
        />
      )}
      {prompt?.question === "batch" && (
        <BatchDialog
          batches={listBatches([...otherSlots, ...slots])}
          value={studentBatch}
          onSelect={(batch) => submitForm({ ...prompt.answers, batch })}
          onClose={() => setPrompt(null)}
        />
      )}
    </Sheet>
  );
}
