import type { ByteSink, ByteSource } from '../crypto/chunkedEncryption';
import { decodeUtf8, encodeUtf8 } from '../encoding';
import { BackupError } from './BackupError';
import { readExactBytes, sliceSource } from './byteSources';

// The ustar subset that backups use. modern-tar offers only forward-only web streams, so listing
// an archive or opening one attachment would read every byte before it.

const BLOCK_SIZE = 512;
const MAX_ENTRY_COUNT = 500_000;
const NAME = { offset: 0, length: 100 };
const MODE = { offset: 100, length: 8 };
const USER_ID = { offset: 108, length: 8 };
const GROUP_ID = { offset: 116, length: 8 };
const SIZE = { offset: 124, length: 12 };
const MODIFIED_TIME = { offset: 136, length: 12 };
const CHECKSUM = { offset: 148, length: 8 };
const TYPE = { offset: 156, length: 1 };
const MAGIC = { offset: 257, length: 8 };

type Field = typeof NAME;

export interface TarEntry {
  name: string;
  size: number;
  /** Must pass exactly `size` bytes to `sink`. */
  writeContent: (sink: ByteSink) => Promise<unknown>;
}

function getPaddingLength(size: number): number {
  return (BLOCK_SIZE - (size % BLOCK_SIZE)) % BLOCK_SIZE;
}

function computeChecksum(block: Uint8Array): number {
  const copy = Uint8Array.from(block).fill(
    0x20,
    CHECKSUM.offset,
    CHECKSUM.offset + CHECKSUM.length,
  );
  return copy.reduce((sum, byte) => sum + byte, 0);
}

function encodeEntryHeader({ name, size }: TarEntry, modifiedAtMs: number): Uint8Array {
  const block = new Uint8Array(BLOCK_SIZE);
  const writeText = ({ offset }: Field, text: string): void => block.set(encodeUtf8(text), offset);
  const writeOctal = (field: Field, value: number): void =>
    writeText(field, value.toString(8).padStart(field.length - 1, '0'));
  writeText(NAME, name);
  writeOctal(MODE, 0o644);
  writeOctal(USER_ID, 0);
  writeOctal(GROUP_ID, 0);
  writeOctal(SIZE, size);
  writeOctal(MODIFIED_TIME, Math.max(0, Math.floor(modifiedAtMs / 1000)));
  writeText(TYPE, '0');
  writeText(MAGIC, 'ustar\u000000');
  writeOctal(CHECKSUM, computeChecksum(block));
  return block;
}

export async function writeTar(
  sink: ByteSink,
  entries: readonly TarEntry[],
  modifiedAtMs: number,
): Promise<void> {
  for (const entry of entries) {
    await sink(encodeEntryHeader(entry, modifiedAtMs));
    await entry.writeContent(sink);
    const paddingLength = getPaddingLength(entry.size);
    if (paddingLength > 0) await sink(new Uint8Array(paddingLength));
  }
  await sink(new Uint8Array(2 * BLOCK_SIZE));
}

function readText(block: Uint8Array, { offset, length }: Field): string {
  const bytes = block.subarray(offset, offset + length);
  const endIndex = bytes.indexOf(0);
  return decodeUtf8(endIndex === -1 ? bytes : bytes.subarray(0, endIndex));
}

function readOctal(block: Uint8Array, field: Field): number {
  const text = readText(block, field).trim();
  return /^[0-7]+$/.test(text) ? parseInt(text, 8) : NaN;
}

/** The name in the first block, which identifies an archive even when the rest is damaged. */
export async function readFirstEntryName(source: ByteSource): Promise<string> {
  return readText(await source.readBytes(0, Math.min(NAME.length, source.size)), NAME);
}

/** Returns the regular files by name. It reads only the entry headers. */
export async function indexTar(source: ByteSource): Promise<Map<string, ByteSource>> {
  const files = new Map<string, ByteSource>();
  for (let offset = 0; ;) {
    const block = await readExactBytes(source, offset, BLOCK_SIZE);
    if (block.every((byte) => byte === 0)) return files;

    const name = readText(block, NAME);
    const size = readOctal(block, SIZE);
    const isValid =
      readOctal(block, CHECKSUM) === computeChecksum(block) &&
      readText(block, TYPE) === '0' &&
      size >= 0;
    if (!isValid || files.has(name) || files.size >= MAX_ENTRY_COUNT) {
      throw new BackupError('backupDamaged', `tar header at offset ${offset} is invalid`);
    }
    files.set(name, sliceSource(source, offset + BLOCK_SIZE, size));
    offset += BLOCK_SIZE + size + getPaddingLength(size);
  }
}
