import { CountSchema, TargetSchema } from "../fieldSchemas";
import { rejectInput, validateValue, type ParseResult } from "./parseResult";
import { normalizeText } from "./text";

/** Reads "75", " 75 % " and "66,7". */
export function parseTarget(text: string): ParseResult<number> {
  const digits = /^(\d+(?:[.,]\d*)?) ?%?$/.exec(normalizeText(text.normalize("NFKC")))?.[1];
  if (digits === undefined) return rejectInput("Enter a percentage, such as 75.");
  return validateValue(TargetSchema, Number(digits.replace(",", ".")));
}

/** An empty field is 0. */
function parseCount(text: string): ParseResult<number> {
  const digits = normalizeText(text.normalize("NFKC"));
  if (!/^\d*$/.test(digits)) return rejectInput("Enter a whole number, such as 30.");
  return validateValue(CountSchema, Number(digits));
}

export interface TallyInput {
  attended: string;
  held: string;
}

export function parseTallyInput(input: TallyInput): Record<keyof TallyInput, ParseResult<number>> {
  const attended = parseCount(input.attended);
  const held = parseCount(input.held);
  if (input.attended.trim() === "" && held.isValid && held.value > 0) {
    return { attended: rejectInput("Enter how many you attended."), held };
  }
  if (attended.isValid && held.isValid && attended.value > held.value) {
    return { attended, held: rejectInput("Held can't be less than attended.") };
  }
  return { attended, held };
}
