import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { SPACE } from "../constants/tokens";
import { IconButton } from "./UI/IconButton";
import { Row } from "./UI/Layout";
import { TitleBlock } from "./UI/TitleBlock";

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
      <TitleBlock title={title} subtitle={subtitle} isLarge={!onBack} />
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
