import { readFileSync } from 'node:fs';
import path from 'node:path';

/** Reads a file from the directory given to `npm run test:conformance`. */
export function readFixture(relativePath: string): Buffer {
  const directory = process.env.FIXTURES_DIRECTORY;
  if (!directory) throw new Error('FIXTURES_DIRECTORY is not set; use npm run test:conformance');
  return readFileSync(path.join(directory, relativePath));
}
