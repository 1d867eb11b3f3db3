import type { ReactNode } from "react";
import { createDeferredComponent } from "../../../components/createDeferredComponent";
import { isWrappedOpen } from "../../../domain/wrapped/availability";
import { useStoreValue } from "../../../hooks/useStore";

const WrappedBanner = createDeferredComponent(() => import("../../../components/WrappedBanner"));

export function SemesterPrompts(): ReactNode {
  const invitesToWrapped = useStoreValue(
    ({ data: { semester }, now }) =>
      isWrappedOpen(semester, now.date) && semester.wrappedSeenAt === null,
  );
  return <>{invitesToWrapped && <WrappedBanner />}</>;
}
