import { useState, type ReactNode } from "react";
import { shiftDate } from "../../domain/dates";
import { useActions, useAppData, useStoreValue, useToday } from "../../hooks/useStore";
import { createBaselineActions } from "../../state/actions/baselines";
import { formatList } from "../../utils/lists";
import { BaselineDateField } from "../BaselineDateField";
import { Button } from "../UI/Button";
import { Text } from "../UI/Text";
import { Sheet } from "./Sheet";

/** Asks for the date of each undated baseline whose subject has just gained past classes. */
export function BaselineDateSheet({ subjectIds }: { subjectIds: string[] }): ReactNode {
  const { subjects } = useAppData();
  const { saveBaselines } = useActions(createBaselineActions);
  const dismissPrompt = useStoreValue((state) => state.dismissBaselinePrompt);
  const [baseAsOf, setBaseAsOf] = useState(shiftDate(useToday(), -1));
  const descriptions = subjects
    .filter((subject) => subjectIds.includes(subject.id))
    .map(({ name, baseAttended, baseHeld }) => `${name} (${baseAttended}/${baseHeld})`);

  function saveDate(): void {
    saveBaselines(subjectIds.map((subjectId) => ({ subjectId, baseline: { baseAsOf } })));
    dismissPrompt();
  }

  return (
    <Sheet
      title="Which day do your portal numbers run up to?"
      onClose={dismissPrompt}
      footer={
        <>
          <Button label="Use this day" onPress={saveDate} />
          <Button variant="link" label="They don't include these classes" onPress={dismissPrompt} />
        </>
      }
    >
      <Text variant="label" color="muted">
        Your timetable now has earlier classes for {formatList(descriptions)}. Leeway needs the day
        so that no class is counted twice.
      </Text>
      <BaselineDateField subjectIds={subjectIds} value={baseAsOf} onChange={setBaseAsOf} />
    </Sheet>
  );
}
