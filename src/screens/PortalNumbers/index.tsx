import { useEffect, useState, type ReactNode } from "react";
import { BaselineDateField } from "../../components/BaselineDateField";
import { UnsavedChangesGuard } from "../../components/Modals/UnsavedChangesGuard";
import { Percentage } from "../../components/Percentage";
import { Screen } from "../../components/Screen";
import { ScreenHeader } from "../../components/ScreenHeader";
import { StatusLine } from "../../components/StatusLine";
import { SubjectTitle } from "../../components/SubjectTitle";
import { TallyFields } from "../../components/TallyFields";
import { Button } from "../../components/UI/Button";
import { Card } from "../../components/UI/Card";
import { InlineMessage } from "../../components/UI/InlineMessage";
import { Row } from "../../components/UI/Layout";
import { Text } from "../../components/UI/Text";
import {
  hasClassHistory,
  setBaselines,
  type BaselineUpdate,
} from "../../domain/attendance/baseline";
import { summarizeSemester } from "../../domain/attendance/summary";
import { shiftDate } from "../../domain/dates";
import { parseTallyInput, type TallyInput } from "../../domain/input/numbers";
import { useDraft } from "../../hooks/useDraft";
import { useProgressiveItems } from "../../hooks/useProgressiveRender";
import { useActions, useAppData, useNow } from "../../hooks/useStore";
import { createBaselineActions } from "../../state/actions/baselines";
import type { ScreenProps } from "../../types/routes";
import { formatList } from "../../utils/lists";

const VISIBLE_CARD_COUNT = 4;
const EMPTY_INPUT: TallyInput = { attended: "", held: "" };

export function PortalNumbers({ navigation, route }: ScreenProps<"PortalNumbers">): ReactNode {
  const { subjectIds, followsImport = false } = route.params;
  const data = useAppData();
  const now = useNow();
  const { saveBaselines } = useActions(createBaselineActions);
  const {
    draft: inputs,
    updateDraft: updateInputs,
    hasEdits,
  } = useDraft<Record<string, TallyInput>>({});
  const [needsDate] = useState(() => hasClassHistory(data, subjectIds, now));
  const [date, setDate] = useState(shiftDate(now.date, -1));
  const [showsErrors, setShowsErrors] = useState(false);
  const [isFinished, setIsFinished] = useState(false);
  const subjects = data.subjects.filter((subject) => subjectIds.includes(subject.id));

  const updates: BaselineUpdate[] = [];
  const invalidNames: string[] = [];
  for (const { id, name } of subjects) {
    const { attended, held } = parseTallyInput(inputs[id] ?? EMPTY_INPUT);
    if (!attended.isValid || !held.isValid) {
      invalidNames.push(name);
    } else if (held.value > 0) {
      const baseAsOf = needsDate ? date : null;
      updates.push({
        subjectId: id,
        baseline: { baseAttended: attended.value, baseHeld: held.value, baseAsOf },
      });
    }
  }
  const summaries = summarizeSemester(setBaselines(data, updates)).subjects.filter(({ subject }) =>
    subjectIds.includes(subject.id),
  );
  const renderedSummaries = useProgressiveItems(summaries, VISIBLE_CARD_COUNT);

  const isImportUndone = subjects.length === 0;
  useEffect(() => {
    if (isImportUndone) navigation.replace("ImportTimetable");
  }, [isImportUndone, navigation]);

  function submitForm(): void {
    setShowsErrors(true);
    if (invalidNames.length > 0) return;
    saveBaselines(updates);
    setIsFinished(true);
  }

  return (
    <Screen
      showsEarlierUndo={followsImport}
      header={
        <ScreenHeader title="Portal numbers">
          {!hasEdits && <Button variant="link" label="Skip" onPress={() => setIsFinished(true)} />}
        </ScreenHeader>
      }
      footer={
        <>
          {showsErrors && invalidNames.length > 0 && (
            <InlineMessage
              tone="error"
              text={`Check the numbers for ${formatList(invalidNames)}.`}
            />
          )}
          <Button label="Save numbers" onPress={submitForm} />
        </>
      }
    >
      <Text variant="label" color="muted">
        Copy your college portal&apos;s numbers to see what you can miss. A subject left blank stays
        as it is.
      </Text>
      {needsDate && <BaselineDateField subjectIds={subjectIds} value={date} onChange={setDate} />}
      {renderedSummaries.map((summary) => (
        <Card key={summary.subject.id} role="group" aria-label={summary.subject.name}>
          <SubjectTitle subject={summary.subject} />
          <TallyFields
            value={inputs[summary.subject.id] ?? EMPTY_INPUT}
            onChange={(input) => updateInputs({ [summary.subject.id]: input })}
            showsErrors={showsErrors}
          />
          {summary.held > 0 && (
            <Row>
              <StatusLine fill summary={summary} />
              <Percentage summary={summary} />
            </Row>
          )}
        </Card>
      ))}
      <UnsavedChangesGuard
        hasEdits={hasEdits && !isImportUndone}
        isFinished={isFinished}
        onFinished={() => navigation.popTo("Tabs", { screen: "Subjects" })}
      />
    </Screen>
  );
}
