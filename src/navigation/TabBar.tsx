import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import type { ReactNode } from "react";
import { Animated, Platform, View } from "react-native";
import { Icon } from "../components/UI/Icon";
import { Text } from "../components/UI/Text";
import { Touchable } from "../components/UI/Touchable";
import { MIN_TOUCH_SIZE, SPACE } from "../constants/tokens";
import { useEasedValue } from "../hooks/useMotion";
import { createStyleHook } from "../hooks/usePalette";
import type { TabRoutes } from "../types/routes";

const TAB_ICONS = {
  Today: "home",
  Subjects: "library",
  Calendar: "calendar",
  Plan: "compass",
  Settings: "settings",
} as const;

// VoiceOver has no tab trait, and would read a tab as plain text.
const TAB_ROLE = Platform.OS === "ios" ? "button" : "tab";
const MAX_LABEL_WIDTH = 96;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: Math.max(insets.bottom, SPACE.md) }]}>
      {state.routes.map((route, index) => (
        <TabButton
          key={route.key}
          name={route.name as keyof TabRoutes}
          isSelected={index === state.index}
          onPress={() => navigation.navigate(route.name)}
        />
      ))}
    </View>
  );
}

interface TabButtonProps {
  name: keyof TabRoutes;
  isSelected: boolean;
  onPress: () => void;
}

function TabButton({ name, isSelected, onPress }: TabButtonProps): ReactNode {
  const styles = useStyles();
  const icon = TAB_ICONS[name];
  return (
    <Touchable
      role={TAB_ROLE}
      aria-label={name}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.tab, isSelected && styles.selected]}
    >
      <Icon
        name={isSelected ? icon : `${icon}-outline`}
        size={24}
        color={isSelected ? "primary" : "muted"}
      />
      {isSelected && <TabLabel name={name} />}
    </Touchable>
  );
}

function TabLabel({ name }: { name: string }): ReactNode {
  const styles = useStyles();
  const maxWidth = useEasedValue(MAX_LABEL_WIDTH, { initialValue: 0, affectsLayout: true });
  return (
    <Animated.View style={[styles.labelClip, { maxWidth }]}>
      <Text
        variant="labelStrong"
        color="primary"
        numberOfLines={1}
        ellipsizeMode="clip"
        maxFontSizeMultiplier={1.15}
        style={styles.label}
      >
        {name}
      </Text>
    </Animated.View>
  );
}

const useStyles = createStyleHook((palette) => ({
  bar: {
    flexDirection: "row",
    justifyContent: "space-evenly",
    paddingTop: SPACE.xs,
    backgroundColor: palette.background,
  },
  tab: {
    minWidth: MIN_TOUCH_SIZE,
    height: 46,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 23,
  },
  selected: {
    paddingHorizontal: SPACE.md,
    borderWidth: 1,
    borderStyle: "dashed",
    borderColor: palette.primary,
  },
  labelClip: { flexDirection: "row", overflow: "hidden" },
  label: { flexShrink: 0, maxWidth: MAX_LABEL_WIDTH, paddingLeft: SPACE.sm },
}));
