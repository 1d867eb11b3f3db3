import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon } from "../../../components/UI/Icon";
import { Row } from "../../../components/UI/Layout";
import { Text } from "../../../components/UI/Text";
import { RADIUS, SPACE } from "../../../constants/tokens";
import { createStyleHook } from "../../../hooks/usePalette";
import { useNow, useStoreValue } from "../../../hooks/useStore";
import { formatIsoDate } from "../../../utils/dateText";
import { formatCountdown, formatGreeting } from "../../../utils/todayText";

export function GreetingHeader(): ReactNode {
  const styles = useStyles();
  const now = useNow();
  const name = useStoreValue((state) => state.data.profile.name);
  const semester = useStoreValue((state) => state.data.semester);

  return (
    <View style={styles.header}>
      <Text role="heading" variant="titleLarge">
        {formatGreeting(name, now.time)}
      </Text>
      <Row wrap gap="xs" justify="space-between">
        <Text variant="label" color="muted">
          {formatIsoDate(now.date, "long")}
        </Text>
        <Row gap="xs" style={styles.countdown}>
          <Icon name="hourglass-outline" size={14} color="secondary" />
          <Text variant="captionStrong">{formatCountdown(semester, now.date)}</Text>
        </Row>
      </Row>
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  header: { padding: SPACE.lg, paddingBottom: SPACE.xs },
  countdown: {
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.surface,
  },
}));
