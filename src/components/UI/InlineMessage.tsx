import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import type { ColorRole } from "../../constants/palettes";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { Icon, type IconName } from "./Icon";
import { Row } from "./Layout";
import { Text } from "./Text";

const TONES = {
  info: { icon: "information-circle-outline", color: "muted" },
  warning: { icon: "warning", color: "warning" },
  error: { icon: "alert-circle", color: "danger" },
} satisfies Record<string, { icon: IconName; color: ColorRole }>;

interface InlineMessageProps {
  text: string;
  tone?: keyof typeof TONES;
  icon?: IconName;
  isCentered?: boolean;
}

export function InlineMessage({
  text,
  tone = "info",
  icon,
  isCentered,
}: InlineMessageProps): ReactNode {
  useAnnouncement(tone === "error" && text);
  const { color } = TONES[tone];
  return (
    <Row
      role={tone === "info" ? undefined : "alert"}
      align="flex-start"
      justify={isCentered ? "center" : undefined}
      style={styles.row}
    >
      <Icon name={icon ?? TONES[tone].icon} size={16} color={color} />
      <Text variant="caption" color={color} style={styles.text}>
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { gap: 6 }, text: { flexShrink: 1 } });
