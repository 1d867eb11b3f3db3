import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { MIN_TOUCH_SIZE, RADIUS, SPACE } from "../constants/tokens";
import { STATUSES, type Status } from "../domain/schema";
import { usePalette } from "../hooks/usePalette";
import { useIsNarrowScreen } from "../hooks/useScreenSize";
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

/** The layout never depends on `status`, so the second tap of a double tap hits the same button. */
export function StatusButtons({ status, onSelect, children }: StatusButtonsProps): ReactNode {
  const hasIcon = !useIsNarrowScreen();
  return (
    <View style={styles.row}>
      {STATUSES.map((option) => (
        <StatusButton
          key={option}
          status={option}
          isSelected={option === status}
          hasIcon={hasIcon}
          onSelect={onSelect}
        />
      ))}
      {children}
    </View>
  );
}

interface StatusButtonProps {
  status: Status;
  isSelected: boolean;
  hasIcon: boolean;
  onSelect: (status: Status) => void;
}

function StatusButton({ status, isSelected, hasIcon, onSelect }: StatusButtonProps): ReactNode {
  const palette = usePalette();
  const { label, color, icon } = STATUS_APPEARANCE[status];
  return (
    <Touchable
      aria-label={isSelected ? `${label}, selected` : label}
      onPress={() => onSelect(status)}
      style={[styles.button, { backgroundColor: isSelected ? palette[color] : palette.raised }]}
    >
      {hasIcon && <Icon name={icon} size={16} color={isSelected ? "onPrimary" : color} />}
      <Text variant="captionStrong" color={isSelected ? "onPrimary" : "text"}>
        {label}
      </Text>
    </Touchable>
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
    paddingHorizontal: SPACE.xxs,
    borderRadius: RADIUS.control,
  },
});
