import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { StoryTheme } from "../../../constants/storyThemes";

export function Backdrop({ theme }: { theme: StoryTheme }): ReactNode {
  return (
    <LinearGradient
      colors={theme.gradient}
      start={{ x: 0.3, y: 0 }}
      end={{ x: 0.7, y: 1 }}
      style={[StyleSheet.absoluteFill, styles.clip]}
    >
      <View style={[styles.circle, styles.topCircle]} />
      <View style={[styles.circle, styles.bottomCircle]} />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  clip: { overflow: "hidden" },
  circle: { position: "absolute", aspectRatio: 1, borderRadius: 9999 },
  topCircle: {
    width: "90%",
    top: "-12%",
    right: "-40%",
    backgroundColor: "rgba(255, 255, 255, 0.04)",
  },
  bottomCircle: {
    width: "110%",
    bottom: "-20%",
    left: "-55%",
    backgroundColor: "rgba(0, 0, 0, 0.07)",
  },
});
