import type { ReactNode } from "react";
import { Animated, View } from "react-native";
import { DURATION_MS, RADIUS } from "../constants/tokens";
import type { Summary } from "../domain/attendance/summary";
import { getPlotPercentage, type Tally } from "../domain/attendance/tally";
import { useEasedValue } from "../hooks/useMotion";
import { createStyleHook, usePalette } from "../hooks/usePalette";
import { createGlow } from "../utils/colors";
import { ZONE_APPEARANCE } from "./appearance";

interface MeterProps {
  summary: Summary;
  /** Drawn faintly behind `summary`, to show a change. */
  previousTally?: Tally;
}

/** The attended share as a bar, with the target as a dashed line. */
export function Meter({ summary, previousTally }: MeterProps): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const backgroundColor = palette[ZONE_APPEARANCE[summary.zone].color];
  const percentage = useEasedValue(getPlotPercentage(summary), {
    durationMs: DURATION_MS.medium,
    affectsLayout: true,
  });
  const width = percentage.interpolate({ inputRange: [0, 100], outputRange: ["0%", "100%"] });

  return (
    <View aria-hidden style={styles.track}>
      {previousTally && (
        <View
          style={[
            styles.bar,
            styles.faint,
            { width: `${getPlotPercentage(previousTally)}%`, backgroundColor },
          ]}
        />
      )}
      <Animated.View
        style={[styles.bar, { width, backgroundColor }, createGlow(palette, backgroundColor, 10)]}
      />
      <View style={[styles.dangerLine, { left: `${summary.target}%` }]}>
        <View style={styles.dash} />
        <View style={styles.dash} />
        <View style={styles.dash} />
      </View>
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  track: {
    height: 8,
    marginVertical: 6,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.raised,
  },
  bar: { position: "absolute", top: 0, bottom: 0, borderRadius: RADIUS.pill },
  faint: { opacity: 0.3 },
  // Separate dashes, because iOS draws a dashed border only when all four sides have one.
  dangerLine: { position: "absolute", top: -7, gap: 2, marginLeft: -1 },
  dash: { width: 2, height: 6, backgroundColor: palette.text },
}));
