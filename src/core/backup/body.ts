import type { ByteSink, ByteSource } from '../crypto/chunkedEncryption';
import { encryptBytes, tryDecryptBytes, type Cipher } from '../crypto/encryption';
import { concatBytes, encodeHex, encodeJson } from '../encoding';
import type { AttachmentRow } from '../storage/attachmentTable';
import type { KeySlotRow } from '../storage/KeySlotTable';
import type { ChangeSetRow, EntityRow } from '../storage/rowEncryption';
import { yieldToEventLoop } from '../yieldToEventLoop';
import type { ProgressListener } from '../progress';
import { BackupError } from './BackupError';
import { readExactBytes } from './byteSources';

// vault.bin is the SHA-256 of header.json followed by length-prefixed encrypted chunks, each a
// batch of rows. docs/backup-format.md specifies it.

export const HEADER_HASH_LENGTH = 32;
const LENGTH_PREFIX_SIZE = 4;
const MAX_CHUNK_SIZE = 64 * 1024 * 1024;
const MIN_BYTES_BEFORE_YIELD = 64 * 1024;

export interface LocalSecretRow {
  name: string;
  body: Uint8Array;
}

export type BodyChunk =
  | { type: 'keySlots'; rows: KeySlotRow[] }
  | { type: 'localSecrets'; rows: LocalSecretRow[] }
  | { type: 'attachments'; rows: AttachmentRow[] }
  | { type: 'changeSets' | 'pendingChangeSets'; rows: ChangeSetRow[] }
  | { type: 'entities'; rows: EntityRow[] }
  | { type: 'end'; rows: [] };

/** In a chunk's JSON, a binary `body` is replaced by its length. */
interface StoredRow {
  body?: Uint8Array | string | number | null;
}

function encodeLength(length: number): Uint8Array {
  const bytes = new Uint8Array(LENGTH_PREFIX_SIZE);
  new DataView(bytes.buffer).setUint32(0, length);
  return bytes;
}

function decodeLength(bytes: Uint8Array): number {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length).getUint32(0);
}

function encodeChunk(chunk: BodyChunk): Uint8Array {
  const bodies: Uint8Array[] = [];
  const rows = (chunk.rows as StoredRow[]).map((row) => {
    if (typeof row.body !== 'object' || row.body === null) return row;
    bodies.push(row.body);
    return { ...row, body: row.body.length };
  });
  const json = encodeJson({ type: chunk.type, rows });
  return concatBytes([encodeLength(json.length), json, ...bodies]);
}

function decodeChunk({ crypto }: Cipher, plaintext: Uint8Array): BodyChunk {
  try {
    let offset = LENGTH_PREFIX_SIZE + decodeLength(plaintext);
    const json = crypto.decodePlaintext(plaintext.subarray(LENGTH_PREFIX_SIZE, offset));
    const chunk = JSON.parse(json) as { rows: StoredRow[] };
    for (const row of chunk.rows) {
      if (typeof row.body === 'number') row.body = plaintext.subarray(offset, (offset += row.body));
    }
    return chunk as BodyChunk;
  } catch (cause) {
    throw new BackupError('backupDamaged', 'chunk is not a list of rows', {}, { cause });
  }
}

function getChunkContext(headerHash: Uint8Array, chunkIndex: number): string {
  return `backup/${encodeHex(headerHash)}/${chunkIndex}`;
}

export type ChunkWriter = (chunk: BodyChunk) => Promise<void>;

export async function writeBody(
  cipher: Cipher,
  { headerHash, sink }: { headerHash: Uint8Array; sink: ByteSink },
  writeChunks: (writeChunk: ChunkWriter) => Promise<void>,
): Promise<void> {
  let chunkIndex = 0;
  const writeChunk: ChunkWriter = async (chunk) => {
    const context = getChunkContext(headerHash, chunkIndex++);
    const ciphertext = encryptBytes(cipher, context, encodeChunk(chunk));
    await sink(encodeLength(ciphertext.length));
    await sink(ciphertext);
  };
  await sink(headerHash);
  await writeChunks(writeChunk);
  await writeChunk({ type: 'end', rows: [] });
}

/** Authenticates each chunk and passes it on in order, until `visitChunk` returns `stop`. */
export async function readBody(
  cipher: Cipher,
  { headerHash, source }: { headerHash: Uint8Array; source: ByteSource },
  visitChunk: (chunk: BodyChunk) => 'stop' | void | Promise<void>,
  onProgress?: ProgressListener,
): Promise<void> {
  let offset = HEADER_HASH_LENGTH;
  for (let chunkIndex = 0; ; chunkIndex++) {
    const length = decodeLength(await readExactBytes(source, offset, LENGTH_PREFIX_SIZE));
    if (length > MAX_CHUNK_SIZE) {
      const message = `chunk length must be at most ${MAX_CHUNK_SIZE}, received ${length}`;
      throw new BackupError('backupDamaged', message);
    }
    const ciphertext = await readExactBytes(source, offset + LENGTH_PREFIX_SIZE, length);
    const plaintext = tryDecryptBytes(cipher, getChunkContext(headerHash, chunkIndex), ciphertext);
    if (!plaintext) {
      throw new BackupError('backupDamaged', `chunk ${chunkIndex} failed authentication`);
    }
    offset += LENGTH_PREFIX_SIZE + length;
    onProgress?.(offset, source.size);

    const chunk = decodeChunk(cipher, plaintext);
    if (chunk.type === 'end' || (await visitChunk(chunk)) === 'stop') return;
    if (length >= MIN_BYTES_BEFORE_YIELD) await yieldToEventLoop();
  }
}
