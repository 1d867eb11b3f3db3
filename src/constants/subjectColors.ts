/** Assigned to new subjects in this order. For dots and tints only, never for text. */
export const SUBJECT_COLORS = [
  { name: "Lavender", hex: "#B49BFF" },
  { name: "Orange", hex: "#FF9548" },
  { name: "Sky", hex: "#38BDF8" },
  { name: "Pink", hex: "#F472B6" },
  { name: "Teal", hex: "#2DD4BF" },
  { name: "Yellow", hex: "#FACC15" },
  { name: "Indigo", hex: "#6366F1" },
  { name: "Lime", hex: "#A3E635" },
  { name: "Red", hex: "#EF4444" },
  { name: "Magenta", hex: "#D946EF" },
  { name: "Green", hex: "#22A35A" },
  { name: "Slate", hex: "#94A3B8" },
] as const;
