import type { ReactNode } from "react";
import { Path } from "react-native-svg";

export function Rebel(): ReactNode {
  return (
    <>
      <Path
        d="M104 12c4 26 22 34 32 52 4-6 6-12 6-20 18 18 28 44 28 70 0 42-30 70-70 70s-70-28-70-68c0-22 10-42 24-56 2 10 6 16 12 20 0-28 14-54 38-68z"
        fill="#FF8A3D"
      />
      <Path
        d="M102 62c6 16 44 34 44 72 0 26-20 44-46 44s-46-18-46-44c0-30 36-42 48-72z"
        fill="#FFD95E"
      />
      <Path
        d="M46 106h108v8h-5l-3 12c-2 8-8 12-16 12h-8c-9 0-15-6-17-14l-2-8h-6l-2 8c-2 8-8 14-17 14h-8c-8 0-14-4-16-12l-3-12h-5z"
        fill="#171433"
      />
      <Path
        d="M64 128l12-16M118 128l12-16"
        stroke="#FFFFFF"
        strokeWidth={4}
        strokeLinecap="round"
        opacity={0.7}
      />
      <Path
        d="M88 155c10 5 22 2 30-7"
        stroke="#171433"
        strokeWidth={5}
        strokeLinecap="round"
        fill="none"
      />
    </>
  );
}
