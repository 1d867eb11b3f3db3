import { crc32, deflateRawSync, inflateRawSync } from "node:zlib";

// An implementation of the frame on Node's zlib that shares no code with the app's.

export function frameJson(prefix: string, json: string) {
  const body = deflateRawSync(json).toString("base64").replaceAll("=", "");
  const text = `${prefix}:${body.length}:${body}`;
  return text + crc32(text).toString(16).padStart(8, "0");
}

export function readPayload(code: string) {
  const body = code.split(":")[2].slice(0, -8);
  return JSON.parse(inflateRawSync(Buffer.from(body, "base64")).toString());
}
