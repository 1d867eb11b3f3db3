import { useEffect, type ReactNode } from "react";
import { Screen } from "../../components/Screen";
import { ScreenHeader } from "../../components/ScreenHeader";
import { Button } from "../../components/UI/Button";
import { EmptyState } from "../../components/UI/EmptyState";
import { listUnmarked } from "../../domain/attendance/unmarked";
import { findNextClass } from "../../domain/schedule/nextClass";
import { computeWrappedStatistics } from "../../domain/wrapped/statistics";
import { useSemesterSnapshot } from "../../hooks/useSemesterSnapshot";
import { useActions, useNow } from "../../hooks/useStore";
import { createSettingsActions } from "../../state/actions/settings";
import type { ScreenProps } from "../../types/routes";
import { StoryPlayer } from "./components/StoryPlayer";

export function Wrapped({ navigation, route }: ScreenProps<"Wrapped">): ReactNode {
  const now = useNow();
  const data = useSemesterSnapshot(route.params?.archiveId);
  const { markWrappedSeen } = useActions(createSettingsActions);
  const isArchived = route.params !== undefined;
  const statistics = computeWrappedStatistics(data, {
    isFinal: isArchived || (now.date >= data.semester.endDate && !findNextClass(data, now)),
  });
  const unmarkedCount = listUnmarked(data, now).length;
  const openCatchUp = isArchived
    ? undefined
    : (): void => navigation.replace("CatchUp", { scope: "all" });

  const hasStory = statistics !== null;
  useEffect(() => {
    if (hasStory && !isArchived) markWrappedSeen();
  }, [hasStory, isArchived, markWrappedSeen]);

  if (statistics) {
    return (
      <StoryPlayer
        statistics={statistics}
        unmarked={{ count: unmarkedCount, onPress: openCatchUp }}
      />
    );
  }
  return (
    <Screen header={<ScreenHeader title="Semester Wrapped" onBack={navigation.goBack} />}>
      <EmptyState
        icon="sparkles"
        color="secondary"
        title="No story to tell yet"
        message={
          data.sessions.length > 0
            ? "Every class you marked was cancelled. Nothing held, nothing missed."
            : "It takes one class marked present or absent, or your portal numbers."
        }
      >
        {unmarkedCount > 0 && openCatchUp && (
          <Button label={`Catch up on ${unmarkedCount} unmarked`} onPress={openCatchUp} />
        )}
        <Button
          variant="tonal"
          label="Go to Subjects"
          onPress={() => navigation.popTo("Tabs", { screen: "Subjects" })}
        />
      </EmptyState>
    </Screen>
  );
}
