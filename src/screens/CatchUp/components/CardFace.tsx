import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Meter } from "../../../components/Meter";
import { ColorDot } from "../../../components/UI/ColorDot";
import { Column, Row } from "../../../components/UI/Layout";
import { Text } from "../../../components/UI/Text";
import { RADIUS, SPACE } from "../../../constants/tokens";
import type { Occurrence } from "../../../domain/schedule/occurrences";
import { getShortName } from "../../../domain/subjects/names";
import { useAnnouncement } from "../../../hooks/useAnnouncement";
import { useIsShortScreen } from "../../../hooks/useScreenSize";
import { useSubjectSummary } from "../../../hooks/useStore";
import { useTimeFormat } from "../../../hooks/useTimeFormat";
import { formatBaselineNote, formatShare, formatStatusLine } from "../../../utils/attendanceText";
import { applyOpacity } from "../../../utils/colors";
import { formatIsoDate } from "../../../utils/dateText";
import { joinDetails } from "../../../utils/lists";
import { formatLocation } from "../../../utils/locationText";

/** The card cannot scroll, so a short screen gets only what identifies the class. */
export function CardFace({ occurrence }: { occurrence: Occurrence }): ReactNode {
  const isCompact = useIsShortScreen();
  const { formatRange } = useTimeFormat();
  const summary = useSubjectSummary(occurrence.subjectId);
  const dateText = formatIsoDate(occurrence.date, "long");
  useAnnouncement(joinDetails(summary?.subject.name, dateText, formatRange(occurrence)));
  if (!summary) return null;
  const { subject } = summary;
  const baselineNote = formatBaselineNote(subject, occurrence.date);

  return (
    <LinearGradient
      accessible

      colors={[applyOpacity(subject.color, 0.22), applyOpacity(subject.color, 0)]}
      locations={[0, 0.45]}
      style={[styles.face, { padding: isCompact ? SPACE.md : SPACE.xl }]}
    >
      <Column fill justify="center" gap={isCompact ? undefined : "xs"}>
        {!isCompact && (
          <Row>
            <ColorDot color={subject.color} />
            <Text variant="label" color="muted">
              {getShortName(subject)}
            </Text>
          </Row>
        )}
        <Text variant={isCompact ? "titleSmall" : "titleLarge"}>{subject.name}</Text>
        <Text variant="bodyStrong">{dateText}</Text>
        <Text color="muted">
          {joinDetails(
            formatRange(occurrence),
            !isCompact && formatLocation(occurrence),
            occurrence.weight > 1 && `Counts as ${occurrence.weight}`,
          )}
        </Text>
      </Column>
      {!isCompact && <Meter summary={summary} />}
      <Text variant="caption" color={baselineNote ? "warning" : "muted"}>
        {baselineNote ??
          joinDetails(
            summary.held > 0 && `Now ${formatShare(summary, summary.target)}`,
            formatStatusLine(summary, { isBrief: isCompact }),
          )}
      </Text>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({ face: { flex: 1, gap: SPACE.xs, borderRadius: RADIUS.sheet } });
