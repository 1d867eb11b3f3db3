import type { ReactNode } from "react";
import { Screen } from "../../components/Screen";
import { ScreenHeader } from "../../components/ScreenHeader";
import { EmptyState } from "../../components/UI/EmptyState";
import { ScreenList } from "../../components/UI/ScreenList";
import { useAppData } from "../../hooks/useStore";
import type { ScreenProps } from "../../types/routes";
import { PastSemesterCard } from "./components/PastSemesterCard";

export function PastSemesters({ navigation }: ScreenProps<"PastSemesters">): ReactNode {
  const { archive } = useAppData();
  return (
    <Screen
      isScrollable={false}
      header={<ScreenHeader title="Past semesters" onBack={navigation.goBack} />}
    >
      <ScreenList
        data={[...archive].reverse()}
        keyExtractor={(archived) => archived.id}
        renderItem={({ item }) => <PastSemesterCard archived={item} />}
        ListEmptyComponent={
          <EmptyState
            icon="archive"
            color="secondary"
            title="None yet"
            message="When you start a new semester in Settings, the old one is kept here."
          />
        }
      />
    </Screen>
  );
}
