import type { ReactNode } from "react";
import { NoSubjectsState } from "../../components/NoSubjectsState";
import { Screen } from "../../components/Screen";
import { useStoreValue, useToday } from "../../hooks/useStore";
import { ClassList } from "./components/ClassList";
import { GreetingHeader } from "./components/GreetingHeader";
import { NextClassCard } from "./components/NextClassCard";
import { SemesterPrompts } from "./components/SemesterPrompts";
import { StatusChips } from "./components/StatusChips";

export function Today(): ReactNode {
  const hasSubjects = useStoreValue((state) => state.data.subjects.length > 0);
  const today = useToday();
  // The key starts each day scrolled to the top.
  return (
    <Screen key={today} isTab header={<GreetingHeader />}>
      <SemesterPrompts />
      {hasSubjects ? (
        <>
          <NextClassCard />
          <StatusChips />
          <ClassList />
        </>
      ) : (
        <NoSubjectsState message="No classes today. Add your subjects and each day's classes appear here." />
      )}
    </Screen>
  );
}
