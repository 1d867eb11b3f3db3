import type { ReactNode } from "react";
import { Button } from "../../../components/UI/Button";
import { isWrappedOpen } from "../../../domain/wrapped/availability";
import { useAppNavigation } from "../../../hooks/useAppNavigation";
import { useStoreValue, useToday } from "../../../hooks/useStore";
import { WrappedBanner } from "../../deferred";

export function SemesterPrompts(): ReactNode {
  const navigation = useAppNavigation();
  const today = useToday();
  const semester = useStoreValue((state) => state.data.semester);
  return (
    <>
      {isWrappedOpen(semester, today) && semester.wrappedSeenAt === null && <WrappedBanner />}
      {today > semester.endDate && (
        <Button
          icon="school"
          label="Start new semester"
          onPress={() => navigation.navigate("NewSemester")}
        />
      )}
    </>
  );
}
