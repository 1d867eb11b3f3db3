import type { ReactNode } from "react";
import { Circle, Ellipse, Path } from "react-native-svg";

export function Legend(): ReactNode {
  return (
    <>
      <Path
        d="M100 50l23 40 46 9-32 35 6 46-43-20-43 20 6-46-32-35 46-9z"
        fill="#FFD95E"
        stroke="#FFD95E"
        strokeWidth={22}
        strokeLinejoin="round"
      />
      <Path
        d="M70 50l-6-32 21 14 15-22 15 22 21-14-6 32z"
        fill="#FFF6EA"
        stroke="#FFF6EA"
        strokeWidth={6}
        strokeLinejoin="round"
      />
      <Circle cx={100} cy={38} r={5.5} fill="#FF5C8A" />
      <Path
        d="M73 116c4-9 14-9 18 0M109 116c4-9 14-9 18 0"
        stroke="#171433"
        strokeWidth={5.5}
        strokeLinecap="round"
        fill="none"
      />
      <Path d="M86 128h28c0 11-6 17-14 17s-14-6-14-17z" fill="#171433" />
      <Path d="M92 141c4-5 12-5 16 0-4 5-12 5-16 0z" fill="#FF7C9C" />
      <Ellipse cx={68} cy={129} rx={8} ry={5} fill="#FFA35C" />
      <Ellipse cx={132} cy={129} rx={8} ry={5} fill="#FFA35C" />
    </>
  );
}
