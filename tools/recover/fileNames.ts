import { encodeUtf8 } from '../../src/core/encoding';
import { removeInvisibleCharacters } from '../../src/core/text/normalizeText';

/** File systems allow 255 bytes, which leaves room for the extension and a number. */
const MAX_STEM_BYTE_COUNT = 150;
const FORBIDDEN_CHARACTERS = /[\p{Cc}<>:"/\\|?*]/gu;
const WINDOWS_DEVICE_NAME = /^(con|prn|aux|nul|com\d|lpt\d)(\.|$)/i;
const EXTENSION = /\.[a-z0-9]{1,10}$/i;

function truncateToBytes(text: string, maxByteCount: number): string {
  const characters = [...text].slice(0, maxByteCount);
  while (encodeUtf8(characters.join('')).length > maxByteCount) characters.pop();
  return characters.join('');
}

function splitSafeName(name: string): { stem: string; extension: string } {
  const cleanName = removeInvisibleCharacters(name)
    .normalize('NFC')
    .replace(FORBIDDEN_CHARACTERS, '_');
  const extension = EXTENSION.exec(cleanName)?.[0] ?? '';
  const rawStem = truncateToBytes(cleanName.replace(EXTENSION, ''), MAX_STEM_BYTE_COUNT);
  const stem = rawStem.replace(/^[.\s-]+|[.\s]+$/g, '') || 'attachment';
  return { stem: WINDOWS_DEVICE_NAME.test(stem) ? `_${stem}` : stem, extension };
}

/**
 * Returns a function that turns any text into one path segment that is valid on Windows, macOS and
 * Linux, and that differs from its earlier results even where case is ignored.
 */
export function createFileNameAllocator(): (name: string) => string {
  const usedNames = new Set<string>();
  return (name) => {
    const { stem, extension } = splitSafeName(name);
    let fileName = stem + extension;
    for (let copyNumber = 2; usedNames.has(fileName.toUpperCase()); copyNumber += 1) {
      fileName = `${stem} (${copyNumber})${extension}`;
    }
    usedNames.add(fileName.toUpperCase());
    return fileName;
  };
}
