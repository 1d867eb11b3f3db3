export type ColorRole =
  | "background"
  | "surface"
  | "raised"
  | "border"
  | "text"
  | "muted"
  | "primary"
  | "onPrimary"
  | "secondary"
  | "accent"
  | "success"
  | "warning"
  | "danger";

export type Palette = Record<ColorRole, string> & { name: "dark" | "light" };

export const PALETTES: Record<Palette["name"], Palette> = {
  dark: {
    name: "dark",
    background: "#0C0E16",
    surface: "#161927",
    raised: "#20243A",
    border: "#2E3450",
    text: "#F5F6FB",
    muted: "#A7AEC4",
    primary: "#5CD2FF",
    onPrimary: "#0C0E16",
    secondary: "#B49BFF",
    accent: "#FF9548",
    success: "#3DF0A0",
    warning: "#FFD15C",
    danger: "#FF6B81",
  },
  light: {
    name: "light",
    background: "#F8F5F1",
    surface: "#FFFFFF",
    raised: "#F1EDE7",
    border: "#DDD7CE",
    text: "#262A45",
    muted: "#5C647D",
    primary: "#2458D6",
    onPrimary: "#FFFFFF",
    secondary: "#6A48CF",
    accent: "#B0460A",
    success: "#08764B",
    warning: "#875800",
    danger: "#C2263F",
  },
};
