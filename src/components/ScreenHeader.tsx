import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { SPACE } from "../constants/tokens";
import { IconButton } from "./UI/IconButton";
import { Column, Row } from "./UI/Layout";
import { Text } from "./UI/Text";

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** Adds the back button and uses the smaller title. */
  onBack?: () => void;
  /** Controls shown after the title. */
  children?: ReactNode;
}

export function ScreenHeader({ title, subtitle, onBack, children }: ScreenHeaderProps): ReactNode {
  return (
    <Row style={[styles.header, onBack && styles.withBackButton]}>
      {onBack && <IconButton icon="chevron-back" label="Back" onPress={onBack} />}
      <Column fill>
        <Text role="heading" variant={onBack ? "title" : "titleLarge"}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="label" color="muted">
            {subtitle}
          </Text>
        )}
      </Column>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 64,
    paddingHorizontal: SPACE.lg,
    paddingTop: SPACE.lg,
    paddingBottom: SPACE.xs,
  },
  withBackButton: { gap: 0, paddingLeft: SPACE.xs, paddingRight: SPACE.md },
});
