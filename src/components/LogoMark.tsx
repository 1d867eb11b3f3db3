import type { ReactNode } from "react";
import Svg, { Path, Rect } from "react-native-svg";
import { PALETTES } from "../constants/palettes";
import { usePalette } from "../hooks/usePalette";

interface LogoMarkProps {
  size: number;
  /** Draws the mark on its dark tile, as on the app's icon. */
  hasTile?: boolean;
}

export function LogoMark({ size, hasTile }: LogoMarkProps): ReactNode {
  const themePalette = usePalette();
  const palette = hasTile ? PALETTES.dark : themePalette;
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 200 200">
      {hasTile && <Rect width={200} height={200} rx={46} fill={palette.background} />}
      <Path
        d="M28 148h144"
        stroke={palette.danger}
        strokeWidth={10}
        strokeLinecap="round"
        strokeDasharray="18 24"
      />
      <Path
        d="M54 84l32 32 62-68"
        fill="none"
        stroke={palette.primary}
        strokeWidth={24}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
