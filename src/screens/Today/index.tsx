import type { ReactNode } from "react";
import { NoSubjectsState } from "../../components/NoSubjectsState";
import { Screen } from "../../components/Screen";
import { useStoreValue } from "../../hooks/useStore";
import { ClassList } from "./components/ClassList";
import { GreetingHeader } from "./components/GreetingHeader";
import { NextClassCard } from "./components/NextClassCard";
import { SemesterPrompts } from "./components/SemesterPrompts";
import { StatusChips } from "./components/StatusChips";

export function Today(): ReactNode {
  const hasSubjects = useStoreValue((state) => state.data.subjects.length > 0);
  return (
    <Screen isTab header={<GreetingHeader />}>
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
