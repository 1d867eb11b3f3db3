import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { MIN_TOUCH_SIZE, SPACE } from "../../constants/tokens";
import { Row } from "./Layout";
import { Text } from "./Text";

interface SectionHeadingProps {
  title: string;
  action?: ReactNode;
}

export function SectionHeading({ title, action }: SectionHeadingProps): ReactNode {
  return (
    <Row style={styles.row}>
      <Text role="heading" variant="titleSmall" fill>
        {title}
      </Text>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { minHeight: MIN_TOUCH_SIZE, marginVertical: -SPACE.xs } });
