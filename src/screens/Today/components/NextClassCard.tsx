import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { HeroCard } from "../../../components/UI/HeroCard";
import { Icon, type IconName } from "../../../components/UI/Icon";
import { Row } from "../../../components/UI/Layout";
import { Text } from "../../../components/UI/Text";
import { SPACE } from "../../../constants/tokens";
import { findNextClass } from "../../../domain/schedule/nextClass";
import { hasStarted } from "../../../domain/schedule/occurrences";
import { getSubject } from "../../../domain/subjects/lookup";
import { useStoreFields } from "../../../hooks/useStore";
import { useTimeFormat } from "../../../hooks/useTimeFormat";
import { formatLocation } from "../../../utils/locationText";
import { formatTimeUntil } from "../../../utils/todayText";

export function NextClassCard(): ReactNode {
  const { formatTime, formatRange } = useTimeFormat();
  const content = useStoreFields(({ data, now }) => {
    const nextClass = findNextClass(data, now);
    if (!nextClass) return null;
    return {
      heading: hasStarted(nextClass, now) ? "In class" : "Next class",
      timeUntil: formatTimeUntil(nextClass, now, formatTime),
      subjectName: getSubject(data, nextClass.subjectId).name,
      timeRange: formatRange(nextClass),
      location: formatLocation(nextClass),
    };
  });
  if (!content) return null;

  return (
    <HeroCard testID="next-class">
      <Row wrap justify="space-between">
        <Text variant="overline" color="primary">
          {content.heading}
        </Text>
        <Text variant="labelStrong" color="primary">
          {content.timeUntil}
        </Text>
      </Row>
      <Text variant="titleLarge">{content.subjectName}</Text>
      <Row wrap style={styles.details}>
        <Detail icon="time-outline" text={content.timeRange} />
        {content.location !== "" && <Detail icon="location-outline" text={content.location} />}
      </Row>
    </HeroCard>
  );
}

function Detail({ icon, text }: { icon: IconName; text: string }): ReactNode {
  return (
    <Row gap="xs" style={styles.shrink}>
      <Icon name={icon} size={16} />
      <Text variant="label" style={styles.shrink}>
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  details: { columnGap: SPACE.lg, rowGap: SPACE.xs },
  shrink: { flexShrink: 1 },
});
