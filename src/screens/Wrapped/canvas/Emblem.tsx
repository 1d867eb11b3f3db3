import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";
import { Column } from "../../../components/UI/Layout";
import { useCanvas } from "./context";

const SPARKLE_PATH = "M0-8Q1-1 8 0Q1 1 0 8Q-1 1-8 0Q-1-1 0-8z";
const SPARKLES = [
  { x: 20, y: 26, scale: 1.2 },
  { x: 182, y: 36, scale: 0.8 },
  { x: 168, y: 16, scale: 0.5 },
  { x: 180, y: 172, scale: 1.1 },
  { x: 16, y: 164, scale: 0.6 },
];

/** The ring and sparkles around a character. `size` is in points. */
export function Emblem({ size, children }: { size: number; children: ReactNode }): ReactNode {
  const { accent } = useCanvas();
  return (
    <Column aria-hidden align="center" justify="center" style={{ width: size, height: size }}>
      <View style={StyleSheet.absoluteFill}>
        <Svg width={size} height={size} viewBox="0 0 200 200">
          <Circle cx={100} cy={100} r={84} fill="#FFFFFF" fillOpacity={0.08} />
          <Circle
            cx={100}
            cy={100}
            r={96}
            fill="none"
            stroke="#FFFFFF"
            strokeOpacity={0.35}
            strokeDasharray="4 5"
          />
          {SPARKLES.map(({ x, y, scale }) => (
            <Path
              key={x}
              d={SPARKLE_PATH}
              fill={accent}
              transform={`translate(${x} ${y}) scale(${scale})`}
            />
          ))}
        </Svg>
      </View>
      <View>{children}</View>
    </Column>
  );
}
