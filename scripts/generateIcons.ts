import sharp from "sharp";
import { PALETTES } from "../src/constants/palettes";

interface IconOptions {
  fileName: string;
  pixels: number;
  /** The margin around the mark, in the units of its 200 × 200 drawing. */
  margin: number;
  background?: string;
  isMonochrome?: boolean;
}

const { background, primary, danger } = PALETTES.dark;

// Android crops an adaptive icon to its central two thirds, hence the wide margin.
const ICONS: IconOptions[] = [
  { fileName: "icon.png", pixels: 1024, margin: 14, background },
  { fileName: "adaptive-icon.png", pixels: 1024, margin: 64 },
  { fileName: "monochrome-icon.png", pixels: 1024, margin: 64, isMonochrome: true },
  { fileName: "splash-icon.png", pixels: 512, margin: 14 },
  { fileName: "notification-icon.png", pixels: 96, margin: 0, isMonochrome: true },
];

function drawIcon({ pixels, margin, background = "none", isMonochrome }: IconOptions): string {
  const side = 200 + 2 * margin;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="0 0 ${side} ${side}">
    <rect width="${side}" height="${side}" fill="${background}"/>
    <g transform="translate(${margin} ${margin})" fill="none" stroke-linecap="round" stroke-linejoin="round">
      <path d="M28 148h144" stroke="${isMonochrome ? "#FFF" : danger}" stroke-width="10" stroke-dasharray="18 24"/>
      <path d="M54 84l32 32 62-68" stroke="${isMonochrome ? "#FFF" : primary}" stroke-width="24"/>
    </g>
  </svg>`;
}

for (const icon of ICONS) {
  void sharp(Buffer.from(drawIcon(icon))).toFile(`assets/${icon.fileName}`);
}
