export const SPACE = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADIUS = { cell: 8, control: 12, card: 16, hero: 20, sheet: 24, pill: 999 } as const;

export const MIN_TOUCH_SIZE = 44;

export const DURATION_MS = { short: 200, medium: 320 } as const;

export const FONT_FAMILY = { title: "Fredoka_500Medium", figure: "Fredoka_600SemiBold" } as const;

export const MAX_FONT_SCALE = 1.6;

export const TEXT_VARIANTS = {
  figureLarge: { fontFamily: FONT_FAMILY.figure, fontSize: 42, lineHeight: 48 },
  figure: { fontFamily: FONT_FAMILY.figure, fontSize: 24, lineHeight: 28 },
  titleLarge: { fontFamily: FONT_FAMILY.title, fontSize: 28, lineHeight: 34 },
  title: { fontFamily: FONT_FAMILY.title, fontSize: 22, lineHeight: 28 },
  titleSmall: { fontFamily: FONT_FAMILY.title, fontSize: 19, lineHeight: 24 },
  body: { fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontSize: 16, lineHeight: 22, fontWeight: "600" },
  label: { fontSize: 14, lineHeight: 20 },
  labelStrong: { fontSize: 14, lineHeight: 20, fontWeight: "600" },
  caption: { fontSize: 13, lineHeight: 18 },
  captionStrong: { fontSize: 13, lineHeight: 18, fontWeight: "600" },
  overline: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: "600",
    letterSpacing: 1.4,
    textTransform: "uppercase",
  },
} as const;

export type Space = keyof typeof SPACE;
export type TextVariant = keyof typeof TEXT_VARIANTS;
