import type { Computation } from '../computation';
import { createFileTooLargeError, ValidationError } from '../errors';
import { MAX_IMPORT_BYTES } from './limits';

const SIGNATURE_LENGTH = 64;
/** The phone's `TextDecoder` is JavaScript, and would block for seconds on a whole file. */
const BYTES_PER_STEP = 128 * 1024;

/** Matched against the first bytes, read as Latin-1. */
const FILE_SIGNATURES = [
  { pattern: /^(PK\x03\x04|\xd0\xcf\x11\xe0)/, errorCode: 'workbookFile' },
  { pattern: /^\x03\xd9\xa2\x9a/, errorCode: 'keePassDatabase' },
  { pattern: /^(%PDF-|\x89PNG|\xff\xd8\xff|GIF8|\x1f\x8b|\0\0\0.ftyp)/, errorCode: 'notCsv' },
  { pattern: /^(\xef\xbb\xbf)?\s*(\{\s*"|\{\\rtf|\[\s*\{|<[?!a-z])/i, errorCode: 'notCsv' },
  { pattern: /^(\xff\xfe|\xfe\xff|[^\0]\0[^\0]\0|\0[^\0]\0[^\0])/, errorCode: 'notUtf8' },
  { pattern: /^[^\r\n]*\0/, errorCode: 'notCsv' },
];

/** Returns the text without its byte order mark, or throws an error that names the file's type. */
export function* decodeCsvTextInSteps(bytes: Uint8Array): Computation<string> {
  if (bytes.length > MAX_IMPORT_BYTES) {
    throw createFileTooLargeError(bytes.length, MAX_IMPORT_BYTES);
  }
  const prefix = String.fromCharCode(...bytes.subarray(0, SIGNATURE_LENGTH));
  const signature = FILE_SIGNATURES.find(({ pattern }) => pattern.test(prefix));
  if (signature) throw new ValidationError(signature.errorCode, 'bytes are not CSV in UTF-8');
  const decoder = new TextDecoder('utf-8', { fatal: true });
  const parts: string[] = [];
  try {
    for (let offset = 0; offset < bytes.length; offset += BYTES_PER_STEP) {
      if (offset > 0) yield;
      const endOffset = offset + BYTES_PER_STEP;
      parts.push(
        decoder.decode(bytes.subarray(offset, endOffset), { stream: endOffset < bytes.length }),
      );
    }
    return parts.join('');
  } catch {
    throw new ValidationError('notUtf8', 'bytes are not valid UTF-8');
  }
}
