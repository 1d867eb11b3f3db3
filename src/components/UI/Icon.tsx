import { Ionicons, type IoniconsIconName } from "@react-native-vector-icons/ionicons";
import type { ReactNode } from "react";
import type { ColorRole } from "../../constants/palettes";
import { usePalette } from "../../hooks/usePalette";

export type IconName = IoniconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorRole;
  /** Overrides `color`, for artwork outside the palette. */
  hexColor?: string;
}

/** Decorative: the control or text beside it carries the accessible name. */
export function Icon({ name, size = 20, color = "text", hexColor }: IconProps): ReactNode {
  const palette = usePalette();
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      style={{ minWidth: size }}
      color={hexColor ?? palette[color]}
    />
  );
}
