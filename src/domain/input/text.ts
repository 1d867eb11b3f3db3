import type { GenericSchema } from "valibot";
import { validateValue, type ParseResult } from "./parseResult";

// The joiners U+200C and U+200D are not listed: emoji sequences and several scripts need them.
const INVISIBLE_CHARACTERS = /[\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060\uFEFF]/g;

/** Removes what typing and pasting add: invisible characters, and outer or repeated whitespace. */
export function normalizeText(text: string): string {
  return text.replace(INVISIBLE_CHARACTERS, "").normalize("NFC").replace(/\s+/g, " ").trim();
}

export function parseText(schema: GenericSchema<string>, text: string): ParseResult<string> {
  return validateValue(schema, normalizeText(text));
}
