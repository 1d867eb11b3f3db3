import { bstr as computeCrc32 } from "crc-32";
import { LIMITS } from "../../constants/limits";
import { RuleError } from "../errors";
import { decodeBody, encodeBody, SizeLimitError } from "./compression";

export type CodeKind = "timetable" | "backup";

export type RefusalCause =
  "notFound" | "truncated" | "damaged" | "newerVersion" | "tooLarge" | "otherKind";

export type DecodeResult<Value> =
  { value: Value; cause?: undefined } | { value?: undefined; cause: RefusalCause };

const PREFIXES: Record<CodeKind, string> = { timetable: "ATT1", backup: "ATB1" };
const CHECKSUM_LENGTH = 8;
const NON_CODE_CHARACTERS = /[^A-Za-z0-9+/:]/g;

// The lookahead stops at the next colon, so the search is linear however many prefixes there are.
const FRAME_PATTERN = /(AT[TB]1):(\d+):(?=([^:]*))/gi;

/** Chat text such as "Matt 1:05:12" parses as a frame, but with a length of minutes: below 60. */
const MIN_PLAUSIBLE_BODY_LENGTH = 60;

interface Frame {
  prefix: string;
  body: string;
  declaredLength: number;
  isComplete: boolean;
  hasValidChecksum: boolean;
}

function computeChecksum(prefix: string, body: string): string {
  const checksum = computeCrc32(`${prefix}:${body.length}:${body}`) >>> 0;
  return checksum.toString(16).padStart(CHECKSUM_LENGTH, "0");
}

/** Throws SizeLimitError instead of returning a code that `decodeCode` would refuse. */
export function encodeCode(kind: CodeKind, payload: unknown): string {
  const body = encodeBody(payload);
  const code = `${PREFIXES[kind]}:${body.length}:${body}${computeChecksum(PREFIXES[kind], body)}`;
  if (code.length > LIMITS.pastedCharacters) {
    throw new SizeLimitError(`code.length ${code.length} exceeds ${LIMITS.pastedCharacters}`);
  }
  return code;
}

function findFrames(codeText: string): Frame[] {
  return Array.from(codeText.matchAll(FRAME_PATTERN), ([, rawPrefix = "", digits, rest = ""]) => {
    const prefix = rawPrefix.toUpperCase();
    const declaredLength = Number(digits);
    const body = rest.slice(0, declaredLength);
    const checksum = rest.slice(declaredLength, declaredLength + CHECKSUM_LENGTH).toLowerCase();
    const isComplete = checksum.length === CHECKSUM_LENGTH;
    const hasValidChecksum = isComplete && checksum === computeChecksum(prefix, body);
    return { prefix, body, declaredLength, isComplete, hasValidChecksum };
  });
}

function diagnoseMissingCode(codeText: string, frames: readonly Frame[]): RefusalCause {
  if (frames.some((frame) => frame.hasValidChecksum)) return "otherKind";
  if (/AT[TB]([2-9]|[1-9]\d+):/.test(codeText)) return "newerVersion";

  const hasExactPrefix = /AT[TB]1:/.test(codeText);
  const frame = frames.find(({ declaredLength }) => declaredLength >= MIN_PLAUSIBLE_BODY_LENGTH);
  if (!frame && !hasExactPrefix) return "notFound";
  return (frame ?? frames[0])?.isComplete ? "damaged" : "truncated";
}

/** Finds a code of `kind` anywhere in `text`. `parsePayload` must throw on invalid content. */
export function decodeCode<Value>(
  kind: CodeKind,
  text: string,
  parsePayload: (payload: unknown) => Value,
): DecodeResult<Value> {
  if (text.length > LIMITS.pastedCharacters) return { cause: "tooLarge" };

  const codeText = text.replace(NON_CODE_CHARACTERS, "");
  const frames = findFrames(codeText);
  const frame = frames.find(
    ({ prefix, hasValidChecksum }) => hasValidChecksum && prefix === PREFIXES[kind],
  );
  if (!frame) return { cause: diagnoseMissingCode(codeText, frames) };

  try {
    return { value: parsePayload(decodeBody(frame.body)) };
  } catch (error) {
    const isOverLimit = error instanceof SizeLimitError || error instanceof RuleError;
    return { cause: isOverLimit ? "tooLarge" : "damaged" };
  }
}
