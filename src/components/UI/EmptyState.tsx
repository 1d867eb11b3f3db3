import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import type { ColorRole } from "../../constants/palettes";
import { SPACE } from "../../constants/tokens";
import { Card } from "./Card";
import type { IconName } from "./Icon";
import { IconTile } from "./IconTile";
import { Column } from "./Layout";
import { Text } from "./Text";

interface EmptyStateProps {
  icon: IconName;
  color?: ColorRole;
  title: string;
  message: string;
  /** The buttons for the next step. */
  children?: ReactNode;
}

export function EmptyState({ icon, color, title, message, children }: EmptyStateProps): ReactNode {
  return (
    <Card gap="md">
      <Column gap="sm" align="center" style={styles.summary}>
        <IconTile icon={icon} color={color} size={60} />
        <Text role="heading" variant="title" align="center" style={styles.text}>
          {title}
        </Text>
        <Text variant="label" color="muted" align="center" style={styles.text}>
          {message}
        </Text>
      </Column>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { paddingVertical: SPACE.md },
  text: { alignSelf: "stretch" },
});
