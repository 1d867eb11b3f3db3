import type { Palette } from "../constants/palettes";

/** `hexColor` must have the form #RRGGBB; `opacity` runs from 0 to 1. */
export function applyOpacity(hexColor: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return hexColor + alpha.toString(16).padStart(2, "0");
}

/** The neon glow, which only the dark theme has. */
export function createGlow(
  palette: Palette,
  hexColor: string,
  radius = 16,
): { boxShadow?: string } {
  return palette.name === "dark"
    ? { boxShadow: `0 0 ${radius}px ${applyOpacity(hexColor, 0.3)}` }
    : {};
}
