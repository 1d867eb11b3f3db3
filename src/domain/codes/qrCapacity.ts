/** The largest symbols that phones scan reliably from a screen: versions 20 and 30. */
const QR_LEVELS = [
  { level: "M", maxLength: 666, moduleCount: 97 },
  { level: "L", maxLength: 1732, moduleCount: 137 },
] as const;

export interface QrSettings {
  level: "M" | "L";
  /** A lower bound on the modules per side, from which a margin of at least 4 modules follows. */
  minModuleCount: number;
}

/** Null when `code` is too long for one QR code. */
export function getQrSettings(code: string): QrSettings | null {
  const capacity = QR_LEVELS.find(({ maxLength }) => code.length <= maxLength);
  if (!capacity) return null;
  // Area shrinks more slowly than length, because the fixed patterns do not shrink.
  return {
    level: capacity.level,
    minModuleCount: capacity.moduleCount * Math.sqrt(code.length / capacity.maxLength),
  };
}
