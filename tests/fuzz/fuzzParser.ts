// The child process of parsers.test.ts. Usage: fuzzParser TARGET_NAME SEED
import { writeSync } from 'node:fs';

import { SeededRandom } from '../../dev/sample/SeededRandom';
import { DomainError } from '../../src/core/errors';
import { FUZZ_TARGETS } from './fuzzTargets';
import { generateInputs } from './generateInputs';

/** Synchronous, so that the last line names the input even when the process is killed. */
function writeLine(text: string): void {
  writeSync(process.stdout.fd, `${text}\n`);
}

async function fuzzParser(targetName: string, seed: number): Promise<void> {
  const random = new SeededRandom(seed);
  const { validInputs, parseInput } = await FUZZ_TARGETS[targetName](random);
  for (const input of validInputs) await parseInput(input);

  for (const [description, input] of generateInputs(random, validInputs)) {
    writeLine(description);
    try {
      await parseInput(input);
    } catch (error) {
      if (!(error instanceof DomainError)) throw error;
    }
  }
  writeLine(String(process.resourceUsage().maxRSS / 1024));
}

void fuzzParser(process.argv[2], Number(process.argv[3]));
