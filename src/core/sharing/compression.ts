import { Deflate, Inflate } from 'fflate';

import { concatBytes } from '../encoding';
import { yieldToEventLoop } from '../yieldToEventLoop';

const DEFLATE_STEP_BYTES = 32 * 1024;
// DEFLATE expands by at most 1,032 to 1, so one step overshoots the limit by at most 4 MB.
const INFLATE_STEP_BYTES = 4 * 1024;

async function pushInSteps(
  stream: Deflate | Inflate,
  bytes: Uint8Array,
  stepSize: number,
): Promise<void> {
  for (let offset = 0; offset < bytes.length; offset += stepSize) {
    if (offset > 0) await yieldToEventLoop();
    stream.push(bytes.subarray(offset, offset + stepSize), offset + stepSize >= bytes.length);
  }
}

export async function compressBytes(bytes: Uint8Array): Promise<Uint8Array> {
  const parts: Uint8Array[] = [];
  await pushInSteps(new Deflate((part) => parts.push(part)), bytes, DEFLATE_STEP_BYTES);
  return concatBytes(parts);
}

/** Rejects for an invalid stream, and as soon as the output exceeds `maxBytes`. */
export async function decompressBytes(bytes: Uint8Array, maxBytes: number): Promise<Uint8Array> {
  const parts: Uint8Array[] = [];
  let size = 0;
  const stream = new Inflate((part) => {
    size += part.length;
    if (size > maxBytes) throw new RangeError(`output exceeds maxBytes ${maxBytes}`);
    parts.push(part);
  });
  await pushInSteps(stream, bytes, INFLATE_STEP_BYTES);
  return concatBytes(parts);
}
