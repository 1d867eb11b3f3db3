import type { ReactNode } from "react";
import { useAppNavigation } from "../hooks/useAppNavigation";
import { Button } from "./UI/Button";
import { EmptyState } from "./UI/EmptyState";

export function NoSubjectsState({ message }: { message: string }): ReactNode {
  const navigation = useAppNavigation();
  return (
    <EmptyState icon="library" title="No subjects yet" message={message}>
      <Button
        icon="add"
        label="Add your first subject"
        onPress={() => navigation.navigate("SubjectEditor")}
      />
      <Button
        variant="outline"
        icon="qr-code-outline"
        label="Import classmate timetable"
        onPress={() => navigation.navigate("ImportTimetable")}
      />
    </EmptyState>
  );
}
