import type { ReactNode } from "react";
import { describeSession, STATUS_APPEARANCE } from "../../../components/appearance";
import { NoClassesState } from "../../../components/NoClassesState";
import { SubjectTitle } from "../../../components/SubjectTitle";
import { Card } from "../../../components/UI/Card";
import { EmptyState } from "../../../components/UI/EmptyState";
import { InlineMessage } from "../../../components/UI/InlineMessage";
import { Row } from "../../../components/UI/Layout";
import { Stepper } from "../../../components/UI/Stepper";
import { Text } from "../../../components/UI/Text";
import { UnmarkedWarning } from "../../../components/UnmarkedWarning";
import { listUnmarked } from "../../../domain/attendance/unmarked";
import { triageClasses } from "../../../domain/planning/triage";
import { getOccurrencesOn } from "../../../domain/schedule/occurrences";
import { getSubject } from "../../../domain/subjects/lookup";
import { doRangesOverlap } from "../../../domain/times";
import { useAppData, useNow } from "../../../hooks/useStore";
import { useTimeFormat } from "../../../hooks/useTimeFormat";
import { TriageCard } from "./TriageCard";

interface TriageProps {
  attendableCount: number;
  onChange: (attendableCount: number) => void;
}

export function Triage({ attendableCount, onChange }: TriageProps): ReactNode {
  const data = useAppData();
  const now = useNow();
  const { formatTime } = useTimeFormat();
  const occurrences = getOccurrencesOn(data, now.date);
  const sessions = occurrences.flatMap(({ session }) => session ?? []);
  const entries = triageClasses(data, now, attendableCount);
  const protectedClasses = entries.slice(0, attendableCount).map(({ occurrence }) => occurrence);
  const hasClash = protectedClasses.some((occurrence, index) =>
    protectedClasses.slice(0, index).some((other) => doRangesOverlap(occurrence, other)),
  );
  if (occurrences.length === 0) return <NoClassesState />;

  return (
    <>
      {entries.length === 0 ? (
        <EmptyState
          icon="checkmark-done"
          color="success"
          title="All marked"
          message="Every class today is counted, so there is nothing left to decide."
        />
      ) : (
        <>
          <Card gap="md">
            <Text variant="bodyStrong" align="center">
              How many classes can you attend?
            </Text>
            <Stepper
              value={Math.min(attendableCount, entries.length)}
              maxValue={entries.length}
              onChange={onChange}
            />
          </Card>
          <UnmarkedWarning
            count={listUnmarked(data, now).filter(({ date }) => date < now.date).length}
          />
          {hasClash && (
            <InlineMessage
              tone="warning"
              text="Two of the classes to protect are at the same time. The higher one matters more."
            />
          )}
        </>
      )}
      {entries.map((entry) => (
        <TriageCard key={entry.occurrence.key} entry={entry} />
      ))}
      {sessions.length > 0 && (
        <Card gap="md">
          <Text role="heading" variant="overline" color="muted">
            Done
          </Text>
          {sessions.map((session) => (
            <Row key={session.id}>
              <SubjectTitle
                fill
                subject={getSubject(data, session.subjectId)}
                suffix={formatTime(session.start)}
              />
              <Text variant="captionStrong" color={STATUS_APPEARANCE[session.status].color}>
                {describeSession(session)}
              </Text>
            </Row>
          ))}
        </Card>
      )}
    </>
  );
}
