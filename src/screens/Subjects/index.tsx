import { useState, type ReactNode } from "react";
import { ZONE_APPEARANCE } from "../../components/appearance";
import { NoSubjectsState } from "../../components/NoSubjectsState";
import { Screen } from "../../components/Screen";
import { SubjectSummaryCard } from "../../components/SubjectSummaryCard";
import { Button } from "../../components/UI/Button";
import { ChipGroup, type Choice } from "../../components/UI/ChipGroup";
import { Column } from "../../components/UI/Layout";
import { ScreenList } from "../../components/UI/ScreenList";
import { computeOutlooks } from "../../domain/attendance/outlook";
import { sortWorstFirst, summarizeSemester } from "../../domain/attendance/summary";
import type { Zone } from "../../domain/attendance/tally";
import { groupBy } from "../../domain/collections";
import { useAppNavigation } from "../../hooks/useAppNavigation";
import { useAppData, useToday } from "../../hooks/useStore";
import { OverallCard } from "./components/OverallCard";
import { SubjectsHeader } from "./components/SubjectsHeader";

export function Subjects(): ReactNode {
  const navigation = useAppNavigation();
  const data = useAppData();
  const outlooks = computeOutlooks(data, useToday());
  const { overall, subjects } = summarizeSemester(data);
  const sortedSummaries = sortWorstFirst(subjects);
  const summariesByZone = groupBy(sortedSummaries, (summary) => summary.zone);

  const [zoneFilter, setZoneFilter] = useState<Zone | null>(null);
  // A filter whose last subject has moved to another zone falls back to "All".
  const filteredSummaries = zoneFilter && summariesByZone.get(zoneFilter);
  const filterChoices: Choice<Zone | null>[] = [
    { value: null, label: "All" },
    ...[...summariesByZone].map(([zone, { length }]) => ({
      value: zone,
      label: `${length} ${ZONE_APPEARANCE[zone].label}`,
    })),
  ];

  return (
    <Screen
      isTab
      isScrollable={subjects.length === 0}
      header={<SubjectsHeader hasSubjects={subjects.length > 0} />}
    >
      {subjects.length === 0 ? (
        <NoSubjectsState message="Add your subjects and their weekly classes, and Leeway works out what you can miss." />
      ) : (
        <ScreenList
          data={filteredSummaries ?? sortedSummaries}
          keyExtractor={(summary) => summary.subject.id}
          ListHeaderComponent={
            <Column gap="sm">
              <OverallCard overall={overall} summariesByZone={summariesByZone} />
              <ChipGroup
                label="Filter"
                isLabelHidden
                choices={filterChoices}
                value={filteredSummaries ? zoneFilter : null}
                onChange={setZoneFilter}
              />
            </Column>
          }
          ListFooterComponent={
            <Button
              variant="outline"
              icon="sync"
              label="Update all from portal"
              onPress={() =>
                navigation.navigate("PortalNumbers", {
                  subjectIds: data.subjects.map(({ id }) => id),
                })
              }
            />
          }
          renderItem={({ item }) => (
            <SubjectSummaryCard
              subject={item.subject}
              summary={item}
              outlook={outlooks.get(item.subject.id)}
              onPress={() => navigation.navigate("Subject", { subjectId: item.subject.id })}
            />
          )}
        />
      )}
    </Screen>
  );
}
