import { useState, type ReactNode } from "react";
import { DaySheet } from "../../components/Modals/DaySheet";
import { Screen } from "../../components/Screen";
import { ScreenHeader } from "../../components/ScreenHeader";
import { StatusTotals } from "../../components/StatusTotals";
import { Button } from "../../components/UI/Button";
import { EmptyState } from "../../components/UI/EmptyState";
import { IconButton } from "../../components/UI/IconButton";
import { Column } from "../../components/UI/Layout";
import { ScreenList } from "../../components/UI/ScreenList";
import { SectionHeading } from "../../components/UI/SectionHeading";
import { sortBy } from "../../domain/collections";
import type { IsoDate } from "../../domain/dates";
import { getSubjectSessions } from "../../domain/subjects/lookup";
import { useAppData, useSubjectSummary } from "../../hooks/useStore";
import type { ScreenProps } from "../../types/routes";
import { OutlookCard } from "./components/OutlookCard";
import { PortalSheet } from "./components/PortalSheet";
import { RecordCalendar } from "./components/RecordCalendar";
import { RecordRow } from "./components/RecordRow";

export function Subject({ navigation, route }: ScreenProps<"Subject">): ReactNode {
  const { subjectId } = route.params;
  const data = useAppData();
  const summary = useSubjectSummary(subjectId);
  const [editedDate, setEditedDate] = useState<IsoDate | null>(null);
  const [isUpdatingBaseline, setIsUpdatingBaseline] = useState(false);
  if (!summary) return null;

  const { subject } = summary;
  const sessions = sortBy(getSubjectSessions(data, subjectId), ({ date, start }) => date + start);

  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader title={subject.name} onBack={navigation.goBack}>
          <IconButton
            icon="create-outline"
            color="primary"
            label="Edit subject"
            onPress={() => navigation.navigate("SubjectEditor", { subjectId })}
          />
        </ScreenHeader>
      }
    >
      <ScreenList
        data={[...sessions].reverse()}
        // The records start below the first screenful.
        initialNumToRender={1}
        keyExtractor={(session) => session.id}
        ListHeaderComponent={
          <Column gap="md">
            <OutlookCard summary={summary} />
            <StatusTotals sessions={sessions} />
            <Button
              variant="outline"
              icon="sync"
              label="Update from portal"
              onPress={() => setIsUpdatingBaseline(true)}
            />
            <RecordCalendar subjectId={subjectId} sessions={sessions} onPressDate={setEditedDate} />
            <SectionHeading title="Records" />
          </Column>
        }
        ListEmptyComponent={
          <EmptyState
            icon="reader"
            title="No records yet"
            message="Mark a class on Today, or tap a day in the calendar above."
          />
        }
        renderItem={({ item }) => (
          <RecordRow subject={subject} session={item} onPressDate={setEditedDate} />
        )}
      />
      {editedDate !== null && (
        <DaySheet date={editedDate} subjectId={subjectId} onClose={() => setEditedDate(null)} />
      )}
      {isUpdatingBaseline && (
        <PortalSheet subject={subject} onClose={() => setIsUpdatingBaseline(false)} />
      )}
    </Screen>
  );
}
