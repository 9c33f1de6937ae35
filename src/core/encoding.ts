import { base64, hex } from '@scure/base';

const textEncoder = new TextEncoder();
const textDecoder = new TextDecoder();

export function encodeUtf8(text: string): Uint8Array {
  return textEncoder.encode(text);
}

export function decodeUtf8(bytes: Uint8Array): string {
  return textDecoder.decode(bytes);
}

export function encodeJson(value: unknown): Uint8Array {
  return encodeUtf8(JSON.stringify(value));
}

/** The result is not validated: use `Value` only for bytes that this app authenticated. */
export function decodeJson<Value = unknown>(bytes: Uint8Array): Value {
  return JSON.parse(decodeUtf8(bytes)) as Value;
}

/** Returns undefined for text that is not JSON. The result is not validated. */
export function tryParseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

export const { encode: encodeBase64, decode: decodeBase64 } = base64;
export const { encode: encodeHex, decode: decodeHex } = hex;

export function concatBytes(parts: readonly Uint8Array[]): Uint8Array {
  const result = new Uint8Array(parts.reduce((length, part) => length + part.length, 0));
  let offset = 0;
  for (const part of parts) {
    result.set(part, offset);
    offset += part.length;
  }
  return result;
}
