import type { ColorRole, Palette } from "../constants/palettes";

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

/** A ground on which text of the same role keeps a contrast of 4.5:1. */
export function createTint(palette: Palette, role: ColorRole): string {
  return applyOpacity(palette[role], palette.name === "dark" ? 0.16 : 0.12);
}
