import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { buildSync } from 'esbuild';

import { FUZZ_TARGETS } from './fuzzTargets';

const SEED = process.env.FUZZ_SEED ?? '20270111';
const TIMEOUT_MS = 100_000;
const MAX_HEAP_MB = 256;
/** The heap limit does not cover byte arrays. */
const MAX_RESIDENT_MB = 768;

let bundlePath;
beforeAll(() => {
  bundlePath = join(mkdtempSync(join(tmpdir(), 'kinfolio-fuzz-')), 'fuzzParser.cjs');
  buildSync({
    entryPoints: [join(__dirname, 'fuzzParser.ts')],
    outfile: bundlePath,
    bundle: true,
    platform: 'node',
  });
});
afterAll(() => rmSync(join(bundlePath, '..'), { recursive: true }));

test.each(Object.keys(FUZZ_TARGETS))(
  '%s: bad input gives a result or a DomainError within the time and memory limits',
  (targetName) => {
    const { status, signal, stdout, stderr } = spawnSync(
      process.execPath,
      [`--max-old-space-size=${MAX_HEAP_MB}`, bundlePath, targetName, SEED],
      { cwd: join(__dirname, '../..'), encoding: 'utf8', timeout: TIMEOUT_MS },
    );
    const lastLine = stdout.trimEnd().split('\n').at(-1);

    const failure = status === 0 ? null : { input: lastLine, signal, stderr };
    expect(failure).toBeNull();
    expect(Number(lastLine)).toBeLessThan(MAX_RESIDENT_MB);
  },
);
