import { useState, type ReactNode } from "react";
import { ClassCard } from "../../../components/ClassCard";
import { MarkAllDialog } from "../../../components/Modals/MarkAllDialog";
import { NoClassesState } from "../../../components/NoClassesState";
import { Button } from "../../../components/UI/Button";
import { InlineMessage } from "../../../components/UI/InlineMessage";
import { SectionHeading } from "../../../components/UI/SectionHeading";
import { getOccurrencesOn } from "../../../domain/schedule/occurrences";
import { findSwap } from "../../../domain/schedule/schedule";
import type { Session } from "../../../domain/schema";
import { useAppNavigation } from "../../../hooks/useAppNavigation";
import { useProgressiveItems } from "../../../hooks/useProgressiveRender";
import { useActions, useAppData, useToday } from "../../../hooks/useStore";
import { createMarkingActions } from "../../../state/actions/marking";
import { formatWeekday } from "../../../utils/dateText";
import { formatClassCount } from "../../../utils/plurals";
import { ExtraClassSheet } from "../../deferred";

const VISIBLE_CARD_COUNT = 3;

export function ClassList(): ReactNode {
  const navigation = useAppNavigation();
  const data = useAppData();
  const today = useToday();
  const { markClasses } = useActions(createMarkingActions);
  const [isMarkingAll, setIsMarkingAll] = useState(false);
  const [extraClass, setExtraClass] = useState<Session | "new" | null>(null);
  const occurrences = getOccurrencesOn(data, today);
  const renderedOccurrences = useProgressiveItems(occurrences, VISIBLE_CARD_COUNT);
  const unmarked = occurrences.filter((occurrence) => !occurrence.session);
  const hasUnmarked = unmarked.length > 0;
  const swap = findSwap(data, today);

  return (
    <>
      <SectionHeading
        title="Today's classes"
        action={
          hasUnmarked && (
            <Button variant="link" label="Mark all" onPress={() => setIsMarkingAll(true)} />
          )
        }
      />
      {swap && (
        <InlineMessage
          icon="swap-horizontal"
          text={`Today follows ${formatWeekday(swap.weekday)}'s timetable.`}
        />
      )}
      {occurrences.length === 0 && <NoClassesState />}
      {renderedOccurrences.map((occurrence) => (
        <ClassCard key={occurrence.key} occurrence={occurrence} onEditExtra={setExtraClass} />
      ))}
      <Button variant="outline" label="+ Extra class" onPress={() => setExtraClass("new")} />
      <Button
        variant="link"
        icon="grid-outline"
        label="Timetable"
        onPress={() => navigation.navigate("Timetable")}
      />

      {isMarkingAll && (
        <MarkAllDialog
          title="Mark all of today"
          message={`For the ${formatClassCount(unmarked.length)} that you haven't marked yet.`}
          onSelect={(status) => markClasses(unmarked, status)}
          onClose={() => setIsMarkingAll(false)}
        />
      )}
      {extraClass && (
        <ExtraClassSheet
          date={today}
          session={extraClass === "new" ? undefined : extraClass}
          onClose={() => setExtraClass(null)}
        />
      )}
    </>
  );
}
