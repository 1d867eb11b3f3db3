import type { ReactNode } from "react";
import { ScreenHeader } from "../../../components/ScreenHeader";
import { Button } from "../../../components/UI/Button";
import { IconButton } from "../../../components/UI/IconButton";
import { useAppNavigation } from "../../../hooks/useAppNavigation";
import { useIsNarrowScreen } from "../../../hooks/useScreenSize";

export function SubjectsHeader({ hasSubjects }: { hasSubjects: boolean }): ReactNode {
  const navigation = useAppNavigation();
  const isNarrowScreen = useIsNarrowScreen();
  const timetableLink = {
    icon: "grid-outline",
    label: "Timetable",
    onPress: (): void => navigation.navigate("Timetable"),
  } as const;

  return (
    <ScreenHeader title="Subjects">
      {hasSubjects &&
        (isNarrowScreen ? (
          <IconButton color="primary" {...timetableLink} />
        ) : (
          <Button variant="link" {...timetableLink} />
        ))}
      <IconButton
        isFilled
        icon="add"
        label="Add subject"
        onPress={() => navigation.navigate("SubjectEditor")}
      />
    </ScreenHeader>
  );
}
