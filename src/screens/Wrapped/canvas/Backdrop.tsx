import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "../../../components/UI/Icon";
import { STORY_COLORS, type StoryTheme } from "../../../constants/storyThemes";
import { applyOpacity } from "../../../utils/colors";
import { useCanvas } from "./context";

const PATTERN_COLOR = applyOpacity(STORY_COLORS.text, 0.055);
const PATTERN = [
  { left: "72%", top: "9%", size: 130, rotate: "18deg" },
  { left: "-5%", top: "22%", size: 70, rotate: "-20deg" },
  { left: "86%", top: "44%", size: 44, rotate: "-12deg" },
  { left: "-10%", top: "80%", size: 150, rotate: "14deg" },
  { left: "78%", top: "88%", size: 64, rotate: "-24deg" },
] as const;

export function Backdrop({ theme }: { theme: StoryTheme }): ReactNode {
  const { scale } = useCanvas();
  return (
    <LinearGradient
      colors={theme.gradient}
      start={{ x: 0.3, y: 0 }}
      end={{ x: 0.7, y: 1 }}
      style={[StyleSheet.absoluteFill, styles.clip]}
    >
      {PATTERN.map(({ left, top, size, rotate }) => (
        <View
          key={top}
          style={[styles.icon, { left, top, width: size * scale, transform: [{ rotate }] }]}
        >
          <Icon name={theme.patternIcon} size={size * scale} hexColor={PATTERN_COLOR} />
        </View>
      ))}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({ clip: { overflow: "hidden" }, icon: { position: "absolute" } });
