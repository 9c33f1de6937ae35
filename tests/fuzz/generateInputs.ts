import type { SeededRandom } from '../../dev/sample/SeededRandom';

const RANDOM_INPUT_COUNT = 100;
const MUTATED_INPUT_COUNT = 600;
const MAX_RANDOM_LENGTH = 2000;
const MAX_SPAN_LENGTH = 40;
/** Long enough that a quadratic parser exceeds the timeout. */
const LONG_RUN_LENGTH = 1_000_000;
/** Above the size limit of every text format. */
const OVERSIZED_LENGTH = 32 * 1024 * 1024;

const RUN_PATTERNS = [' ', '\n', '"', ',', '[', '0', '1.', 'A', '<', '\u0000', 'é'];
const TOKENS = [
  ...RUN_PATTERNS,
  ...['null', '{}', '[]', '-1', '1e999', '9'.repeat(40), '__proto__', 'constructor'],
  ...['\r', '\t', ';', '\\', '\ufeff', '\u202e', '٣', '😀'],
];

function createRandomBytes(random: SeededRandom, maxLength: number): Buffer {
  const length = random.getInteger(0, maxLength);
  return Buffer.from(Array.from({ length }, () => random.getInteger(0, 255)));
}

function replaceSpan(input: Buffer, offset: number, length: number, replacement: Buffer): Buffer {
  return Buffer.concat([input.subarray(0, offset), replacement, input.subarray(offset + length)]);
}

function mutateInput(random: SeededRandom, input: Buffer): Buffer {
  const offset = random.getInteger(0, input.length);
  const length = random.getInteger(0, MAX_SPAN_LENGTH);
  const span = input.subarray(offset, offset + length);
  const mutations = [
    () => replaceSpan(input, offset, 1, Buffer.of(random.getInteger(0, 255))),
    () => replaceSpan(input, offset, length, createRandomBytes(random, MAX_SPAN_LENGTH)),
    () => replaceSpan(input, offset, length % 4, Buffer.from(random.pickItem(TOKENS))),
    () => replaceSpan(input, offset, length, Buffer.alloc(0)),
    () => replaceSpan(input, offset, 0, span),
    () => input.subarray(0, offset),
  ];
  return random.pickItem(mutations)();
}

/** Yields `[description, input]`, one at a time, so that the memory limit applies to the parser. */
export function* generateInputs(
  random: SeededRandom,
  validInputs: readonly Buffer[],
): Generator<[string, Buffer]> {
  for (let index = 0; index < RANDOM_INPUT_COUNT; index++) {
    yield [`random input ${index}`, createRandomBytes(random, MAX_RANDOM_LENGTH)];
  }
  for (let index = 0; index < MUTATED_INPUT_COUNT; index++) {
    let input = random.pickItem(validInputs);
    do input = mutateInput(random, input);
    while (random.getBoolean(0.5));
    yield [`mutated input ${index}`, input];
  }
  for (const pattern of RUN_PATTERNS) {
    const run = Buffer.alloc(LONG_RUN_LENGTH, pattern);
    const input = random.pickItem(validInputs);
    const offset = random.getInteger(0, input.length);
    yield [`run of ${JSON.stringify(pattern)}`, run];
    yield [`run of ${JSON.stringify(pattern)} at ${offset}`, replaceSpan(input, offset, 0, run)];
  }
  for (const length of [LONG_RUN_LENGTH, OVERSIZED_LENGTH]) {
    yield [`valid input repeated to ${length} bytes`, Buffer.alloc(length, validInputs[0])];
  }
}
