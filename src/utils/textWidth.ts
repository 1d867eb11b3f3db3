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
