import type { ReactNode } from "react";
import { ProfileForm } from "../../components/ProfileForm";
import { summarizeSemester } from "../../domain/attendance/summary";
import { useAppData } from "../../hooks/useStore";
import type { ScreenProps } from "../../types/routes";

export function Setup({ navigation, route }: ScreenProps<"Setup">): ReactNode {
  const data = useAppData();

  function openSubjects(): void {
    const subjectIds = data.subjects.map((subject) => subject.id);
    const isFreshImport = subjectIds.length > 0 && summarizeSemester(data).overall.held === 0;
    const subjectsRoute = { name: "Tabs", params: { screen: "Subjects" } } as const;
    const portalRoute = { name: "PortalNumbers", params: { subjectIds } } as const;
    navigation.reset({ routes: isFreshImport ? [subjectsRoute, portalRoute] : [subjectsRoute] });
  }

  return (
    <ProfileForm
      title="Set up your semester"
      submitLabel="Continue"
      showsDates={!route.params?.hasDates}
      onSaved={openSubjects}
    />
  );
}
