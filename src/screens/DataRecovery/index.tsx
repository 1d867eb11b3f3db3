import { useState, type ReactNode } from "react";
import { Dialog } from "../../components/Modals/Dialog";
import { Screen } from "../../components/Screen";
import { ScreenHeader } from "../../components/ScreenHeader";
import { Button } from "../../components/UI/Button";
import { EmptyState } from "../../components/UI/EmptyState";
import { InlineMessage } from "../../components/UI/InlineMessage";
import type { StoredName } from "../../db/keys";
import { isSetupComplete } from "../../domain/semester/initialData";
import { useActions, useStoreValue } from "../../hooks/useStore";
import { createRecoveryActions } from "../../state/actions/recovery";
import type { ScreenProps } from "../../types/routes";
import { formatList } from "../../utils/lists";
import { formatCount } from "../../utils/plurals";

const STORED_NAME_LABELS: Record<StoredName, string> = {
  version: "the format number",
  journal: "your last change",
  profile: "your profile",
  semester: "the semester's dates",
  subjects: "subjects",
  slots: "the timetable",
  sessions: "attendance records",
  holidays: "holidays",
  swaps: "swapped days",
  archive: "past semesters",
};

export function DataRecovery({ navigation }: ScreenProps<"DataRecovery">): ReactNode {
  const failedLoad = useStoreValue((state) => state.failedLoad);
  const { retryLoad, keepReadableData, resetData } = useActions(createRecoveryActions);
  const [isConfirmingReset, setIsConfirmingReset] = useState(false);
  if (!failedLoad) return null;

  if (failedLoad.isNewerFormat) {
    return (
      <Screen header={<ScreenHeader title="Leeway" />}>
        <EmptyState
          icon="arrow-up-circle"
          title="Your data is from a newer Leeway"
          message="This version can't read it and has left it untouched. Update Leeway to carry on."
        >
          <Button label="Try again" onPress={retryLoad} />
        </EmptyState>
      </Screen>
    );
  }

  const { data, unreadableNames } = failedLoad;
  const hasReadableData =
    isSetupComplete(data) ||
    [data.subjects, data.slots, data.sessions, data.archive].some((items) => items.length > 0);
  const unreadableText = formatList(unreadableNames.map((name) => STORED_NAME_LABELS[name]));
  const readableText = `${formatCount(data.subjects.length, "subject")} and ${formatCount(data.sessions.length, "record")}`;

  return (
    <Screen header={<ScreenHeader title="Leeway" />}>
      <EmptyState
        icon="warning"
        color="warning"
        title="Your saved data could not be read"
        message="Nothing has been overwritten, and nothing will be until you choose what to do."
      >
        {hasReadableData && (
          <InlineMessage text={`Unreadable: ${unreadableText}. Still readable: ${readableText}.`} />
        )}
        <Button label="Try again" onPress={retryLoad} />
        {hasReadableData && (
          <Button variant="tonal" label="Keep what can be read" onPress={keepReadableData} />
        )}
        <Button
          variant="tonal"
          label="Restore backup"
          onPress={() => navigation.navigate("Restore")}
        />
        <Button
          variant="dangerLink"
          label="Start fresh"
          onPress={() => setIsConfirmingReset(true)}
        />
      </EmptyState>
      {isConfirmingReset && (
        <Dialog
          title="Start fresh?"
          message="Leeway starts again with no subjects or records. What is saved on this phone is replaced."
          actions={[{ label: "Erase and start fresh", variant: "danger", onPress: resetData }]}
          onClose={() => setIsConfirmingReset(false)}
        />
      )}
    </Screen>
  );
}
