import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { SPACE } from "../../constants/tokens";
import { Icon } from "./Icon";
import { Column } from "./Layout";
import { Text } from "./Text";
import { Touchable, type TouchableProps } from "./Touchable";

export interface ListRowContent {
  title: string;
  detail?: string;
  leading?: ReactNode;
}

interface ListRowProps extends ListRowContent, Omit<TouchableProps, "style" | "children"> {
  /** Replaces the chevron. */
  trailing?: ReactNode;
}

export function ListRow({ title, detail, leading, trailing, ...props }: ListRowProps): ReactNode {
  return (
    <Touchable style={styles.row} {...props}>
      {leading}
      <Column fill>
        <Text variant="bodyStrong">{title}</Text>
        {detail ? (
          <Text variant="caption" color="muted">
            {detail}
          </Text>
        ) : null}
      </Column>
      {trailing ?? <Icon name="chevron-forward" size={18} color="muted" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 48,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.md,
    paddingVertical: SPACE.sm,
  },
});
