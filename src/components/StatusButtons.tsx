import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { MIN_TOUCH_SIZE, RADIUS, SPACE } from "../constants/tokens";
import { STATUSES, type Status } from "../domain/schema";
import { usePalette } from "../hooks/usePalette";
import { STATUS_APPEARANCE } from "./appearance";
import { Icon } from "./UI/Icon";
import { Text } from "./UI/Text";
import { Touchable } from "./UI/Touchable";

interface StatusButtonsProps {
  status?: Status;
  onSelect: (status: Status) => void;
  /** A further control at the end of the row. */
  children?: ReactNode;
}

export function StatusButtons({ status, onSelect, children }: StatusButtonsProps): ReactNode {
  const palette = usePalette();
  return (
    <View style={styles.row}>
      {STATUSES.map((option) => {
        const { label, color, icon } = STATUS_APPEARANCE[option];
        const isSelected = option === status;
        return (
          <Touchable
            key={option}
            aria-label={isSelected ? `${label}, selected` : label}
            onPress={() => onSelect(option)}
            style={[
              styles.button,
              { backgroundColor: isSelected ? palette[color] : palette.raised },
            ]}
          >
            {(isSelected || !status) && (
              <Icon name={icon} size={16} color={isSelected ? "onPrimary" : color} />
            )}
            <Text variant="captionStrong" color={isSelected ? "onPrimary" : "text"}>
              {label}
            </Text>
          </Touchable>
        );
      })}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.xs },
  button: {
    flexGrow: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 3,
    paddingHorizontal: 3,
    borderRadius: RADIUS.control,
  },
});
