import { memo, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { shallow } from "zustand/shallow";
import { SPACE } from "../constants/tokens";
import type { Occurrence } from "../domain/schedule/occurrences";
import type { Session } from "../domain/schema";
import { useActions, useSubjectSummary } from "../hooks/useStore";
import { useTimeFormat } from "../hooks/useTimeFormat";
import { createMarkingActions } from "../state/actions/marking";
import { formatBaselineNote, formatFraction, formatStatusLine } from "../utils/attendanceText";
import { joinDetails } from "../utils/lists";
import { ZONE_APPEARANCE } from "./appearance";
import { Percentage } from "./Percentage";
import { StatusButtons } from "./StatusButtons";
import { SubjectTitle } from "./SubjectTitle";
import { Card } from "./UI/Card";
import { IconButton } from "./UI/IconButton";
import { InlineMessage } from "./UI/InlineMessage";
import { Row } from "./UI/Layout";
import { Text } from "./UI/Text";

interface ClassCardProps {
  occurrence: Occurrence;
  onEditExtra: (session: Session) => void;
  note?: string;
  /** Drops the card's side padding and shadow, for use on a sheet. */
  isInline?: boolean;
}

/** One class with its subject's current figures and the buttons that mark it. */
function ClassCardContent({ occurrence, onEditExtra, note, isInline }: ClassCardProps): ReactNode {
  const { formatRange } = useTimeFormat();
  const { markClass, deleteRecord } = useActions(createMarkingActions);
  const summary = useSubjectSummary(occurrence.subjectId);
  if (!summary) return null;

  const { session, room, block, weight, date } = occurrence;
  const baselineNote = formatBaselineNote(summary.subject, date);
  const details = joinDetails(
    formatRange(occurrence),
    [room, block].filter(Boolean).join(", "),
    session?.isExtra && "Extra",
    weight > 1 && `Counts as ${weight}`,
  );

  return (
    <Card
      role="group"
      aria-label={`${summary.subject.name}, ${formatRange(occurrence)}`}
      gap="xs"
      style={isInline && styles.inline}
    >
      <Row>
        <SubjectTitle fill subject={summary.subject} suffix={formatFraction(summary)} />
        <Percentage summary={summary} />
      </Row>
      <Row wrap justify="space-between" style={styles.details}>
        <Text variant="caption" color="muted" style={styles.shrink}>
          {details}
        </Text>
        <Text variant="caption" color={ZONE_APPEARANCE[summary.zone].color}>
          {formatStatusLine(summary)}
        </Text>
      </Row>
      <StatusButtons status={session?.status} onSelect={(status) => markClass(occurrence, status)}>
        {session?.isExtra ? (
          <IconButton
            icon="create-outline"
            color="muted"
            label="Edit extra class"
            onPress={() => onEditExtra(session)}
          />
        ) : (
          <IconButton
            icon="backspace-outline"
            color="muted"
            label="Clear mark"
            isDisabled={!session}
            onPress={() => session && deleteRecord(session.id)}
          />
        )}
      </StatusButtons>
      {note !== undefined && <InlineMessage icon="time-outline" text={note} />}
      {baselineNote !== null && <InlineMessage text={baselineNote} />}
    </Card>
  );
}

// Occurrences are rebuilt on every change, so they are compared by field to re-render only one card.
export const ClassCard = memo(
  ClassCardContent,
  ({ occurrence: previousOccurrence, ...previousProps }, { occurrence, ...props }) =>
    shallow(previousOccurrence, occurrence) && shallow(previousProps, props),
);

const styles = StyleSheet.create({
  inline: { paddingHorizontal: 0, paddingVertical: SPACE.xs, boxShadow: "none" },
  details: { rowGap: 0, marginBottom: SPACE.sm },
  shrink: { flexShrink: 1 },
});
