import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { StatusButtons } from "../../../components/StatusButtons";
import { SubjectTitle } from "../../../components/SubjectTitle";
import { Card } from "../../../components/UI/Card";
import { Icon } from "../../../components/UI/Icon";
import { InlineMessage } from "../../../components/UI/InlineMessage";
import { Row } from "../../../components/UI/Layout";
import { Text } from "../../../components/UI/Text";
import { RADIUS, SPACE } from "../../../constants/tokens";
import type { TriageEntry } from "../../../domain/planning/triage";
import { usePalette } from "../../../hooks/usePalette";
import { useActions } from "../../../hooks/useStore";
import { useTimeFormat } from "../../../hooks/useTimeFormat";
import { createMarkingActions } from "../../../state/actions/marking";
import { formatShare } from "../../../utils/attendanceText";
import { createTint } from "../../../utils/colors";
import { joinDetails } from "../../../utils/lists";
import { ShareChange } from "./ShareChange";

const VERDICT_APPEARANCE = {
  protect: { label: "Protect", icon: "shield-checkmark", color: "primary" },
  safeToSkip: { label: "Safe to skip", icon: "cafe", color: "success" },
  belowTarget: { label: "Drops below target", icon: "alert-circle", color: "danger" },
} as const;

export function TriageCard({ entry }: { entry: TriageEntry }): ReactNode {
  const palette = usePalette();
  const { formatRange } = useTimeFormat();
  const { markClass } = useActions(createMarkingActions);
  const { occurrence, current, ifMissed, endOfDay } = entry;
  const { label, icon, color } = VERDICT_APPEARANCE[entry.verdict];
  const hasOtherClassesToday = endOfDay.held > ifMissed.held;

  return (
    <Card testID="triage-entry">
      <Row wrap justify="space-between">
        <Row gap="xs" style={[styles.verdict, { backgroundColor: createTint(palette, color) }]}>
          <Icon name={icon} size={16} color={color} />
          <Text variant="labelStrong" color={color}>
            {label}
          </Text>
        </Row>
        <Text variant="caption" color="muted">
          {joinDetails(
            formatRange(occurrence),
            occurrence.weight > 1 && `Counts as ${occurrence.weight}`,
          )}
        </Text>
      </Row>
      <SubjectTitle subject={current.subject} />
      <Row wrap gap="xxs" justify="space-between">
        <Text variant="caption" color="muted">
          If you miss it (target {current.target}%)
        </Text>
        <ShareChange before={current} after={ifMissed} />
      </Row>
      {hasOtherClassesToday && (
        <InlineMessage
          text={`It meets more than once today. This plan ends the day at ${formatShare(endOfDay, endOfDay.target)}.`}
        />
      )}
      {entry.isOver && (
        <>
          <InlineMessage icon="time-outline" text="This class has ended. How did it go?" />
          <StatusButtons onSelect={(status) => markClass(occurrence, status)} />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  verdict: { paddingHorizontal: 10, paddingVertical: SPACE.xs, borderRadius: RADIUS.pill },
});
