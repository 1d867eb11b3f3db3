import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Card } from "../../../components/UI/Card";
import { Column } from "../../../components/UI/Layout";
import { Text } from "../../../components/UI/Text";
import { SPACE } from "../../../constants/tokens";

export function SettingsGroup({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactNode {
  return (
    <Column gap="sm" style={styles.group}>
      <Text role="heading" variant="overline" color="muted">
        {title}
      </Text>
      <Card isList>{children}</Card>
    </Column>
  );
}

const styles = StyleSheet.create({ group: { marginTop: SPACE.xs } });
