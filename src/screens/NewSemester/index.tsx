import type { ReactNode } from "react";
import { Screen } from "../../components/Screen";
import { ScreenHeader } from "../../components/ScreenHeader";
import { SemesterDateFields } from "../../components/SemesterDateFields";
import { Button } from "../../components/UI/Button";
import { Card } from "../../components/UI/Card";
import { EmptyState } from "../../components/UI/EmptyState";
import { InlineMessage } from "../../components/UI/InlineMessage";
import { listUnmarked } from "../../domain/attendance/unmarked";
import { getSemesterDatesError } from "../../domain/schema";
import { getNextSemesterDates } from "../../domain/semester/initialData";
import { useDraft } from "../../hooks/useDraft";
import { useActions, useAppData, useNow } from "../../hooks/useStore";
import { createArchiveActions } from "../../state/actions/archive";
import type { ScreenProps } from "../../types/routes";
import { formatIsoDate } from "../../utils/dateText";

export function NewSemester({ navigation }: ScreenProps<"NewSemester">): ReactNode {
  const data = useAppData();
  const now = useNow();
  const { startSemester } = useActions(createArchiveActions);
  const { draft: dates, updateDraft: updateDates } = useDraft(
    getNextSemesterDates(data.semester, now.date),
  );
  const unmarkedCount = listUnmarked(data, now).length;

  function submitForm(): void {
    if (startSemester(dates)) navigation.popTo("Tabs", { screen: "Subjects" });
  }

  return (
    <Screen
      header={<ScreenHeader title="New semester" onBack={navigation.goBack} />}
      footer={
        <Button
          label="Start new semester"
          isDisabled={getSemesterDatesError(dates) !== null}
          onPress={submitForm}
        />
      }
    >
      {now.date < data.semester.endDate && (
        <InlineMessage
          tone="warning"
          text={`Your current semester runs until ${formatIsoDate(data.semester.endDate, "dayMonth")}.`}
        />
      )}
      <Card>
        <SemesterDateFields value={dates} onChange={updateDates} />
      </Card>
      <EmptyState
        icon="archive"
        color="secondary"
        title="This one is put away whole"
        message="Its Wrapped and report stay under Past semesters, where it can no longer be edited. Your profile stays. Next, add subjects or import a timetable."
      >
        {unmarkedCount > 0 && (
          <Button
            variant="tonal"
            label={`First catch up on ${unmarkedCount} unmarked`}
            onPress={() => navigation.replace("CatchUp", { scope: "all" })}
          />
        )}
      </EmptyState>
    </Screen>
  );
}
