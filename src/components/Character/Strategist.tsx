import type { ReactNode } from "react";
import { Circle, Ellipse, Path } from "react-native-svg";

export function Strategist(): ReactNode {
  return (
    <>
      <Path
        d="M30 26c-4 28-2 52 6 70l48-40C70 40 52 30 30 26zM170 26c4 28 2 52-6 70l-48-40c14-16 32-26 54-30z"
        fill="#FF8A3D"
        stroke="#FF8A3D"
        strokeWidth={6}
        strokeLinejoin="round"
      />
      <Path
        d="M40 42c-1 14 0 26 4 36l24-20c-8-8-17-13-28-16zM160 42c1 14 0 26-4 36l-24-20c8-8 17-13 28-16z"
        fill="#171433"
      />
      <Path
        d="M100 50c40 0 64 26 84 70-26 26-54 44-84 58-30-14-58-32-84-58 20-44 44-70 84-70z"
        fill="#FF9F54"
      />
      <Path
        d="M16 120c30-12 66 0 84 44 18-44 54-56 84-44-26 26-54 44-84 58-30-14-58-32-84-58z"
        fill="#FFF6EA"
      />
      <Path
        d="M56 108c6-7 16-7 23 1"
        stroke="#171433"
        strokeWidth={6}
        strokeLinecap="round"
        fill="none"
      />
      <Circle
        cx={133}
        cy={106}
        r={19}
        fill="#FFFFFF"
        fillOpacity={0.35}
        stroke="#171433"
        strokeWidth={4}
      />
      <Circle cx={132} cy={106} r={7} fill="#171433" />
      <Circle cx={135} cy={103} r={2.4} fill="#FFFFFF" />
      <Path
        d="M149 117c12 14 12 34 6 52"
        stroke="#FFD95E"
        strokeWidth={3}
        strokeDasharray="1 6"
        strokeLinecap="round"
        fill="none"
      />
      <Ellipse cx={100} cy={170} rx={12} ry={9} fill="#171433" />
      <Path
        d="M120 79q13-8 26 0"
        stroke="#171433"
        strokeWidth={4}
        strokeLinecap="round"
        fill="none"
      />
    </>
  );
}
