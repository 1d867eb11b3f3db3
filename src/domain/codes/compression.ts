import { fromByteArray, toByteArray } from "base64-js";
import { deflateRaw, Inflate } from "pako";
import { LIMITS } from "../../constants/limits";

export class SizeLimitError extends Error {
  override name = "SizeLimitError";
}

function assertInflatedSize(byteCount: number): void {
  if (byteCount > LIMITS.inflatedBytes) {
    throw new SizeLimitError(`byteCount ${byteCount} exceeds ${LIMITS.inflatedBytes}`);
  }
}

/** JSON, then raw deflate, then standard base64 without padding. */
export function encodeBody(payload: unknown): string {
  const bytes = new TextEncoder().encode(JSON.stringify(payload));
  assertInflatedSize(bytes.length);
  return fromByteArray(deflateRaw(bytes)).replaceAll("=", "");
}

/** Throws on a malformed body, and stops inflating as soon as the size limit is passed. */
export function decodeBody(body: string): unknown {
  const decoder = new TextDecoder("utf-8", { fatal: true });
  const inflater = new Inflate({ raw: true });
  let json = "";
  let byteCount = 0;
  inflater.onData = (chunk) => {
    byteCount += chunk.length;
    assertInflatedSize(byteCount);
    json += decoder.decode(chunk, { stream: true });
  };

  inflater.push(toByteArray(body.padEnd(Math.ceil(body.length / 4) * 4, "=")), true);
  if (inflater.err) throw new Error(`Inflate failed with status ${inflater.err}: ${inflater.msg}`);
  return JSON.parse(json + decoder.decode());
}
