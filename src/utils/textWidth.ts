import { sumBy } from "../domain/collections";
import { splitCharacters } from "../domain/subjects/names";

const FIRST_FULL_WIDTH_CHARACTER = "\u2E80";

function estimateCharacterWidth(character: string): number {
  if (character >= FIRST_FULL_WIDTH_CHARACTER) return 1.05;
  if (/[MWmw%]/.test(character)) return 0.92;
  if (/[ .,:'Iijl]/.test(character)) return 0.32;
  return /\p{Ll}/u.test(character) ? 0.57 : 0.68;
}

/** An upper estimate of the width of bold text in em, for choosing a font size before layout. */
export function estimateTextWidth(text: string): number {
  return sumBy(splitCharacters(text), estimateCharacterWidth);
}

/** Wrapping at spaces leaves part of each line empty. */
const LINE_FILL_RATIO = 0.78;

interface FitOptions {
  width: number;
  maxFontSize: number;
  /** The text may wrap onto up to three lines that together are no taller than this. */
  maxHeight?: number;
}

/** The largest font size at which `text` is estimated to fit. */
export function fitFontSize(
  text: string,
  { width, maxFontSize, maxHeight = 0 }: FitOptions,
): number {
  const singleLineSize = width / estimateTextWidth(text);
  // Full-width scripts wrap between any two characters, so they form no unbreakable word.
  const words = text.split(/[ \u2E80-\uFFEF]/);
  const wordSize = width / Math.max(...words.map(estimateTextWidth));
  const wrappedSizes = [2, 3].map((lineCount) =>
    Math.min(singleLineSize * lineCount * LINE_FILL_RATIO, maxHeight / lineCount, wordSize),
  );
  return Math.min(maxFontSize, Math.max(singleLineSize, ...wrappedSizes));
}
