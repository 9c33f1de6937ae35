import { createInterface } from 'node:readline';
import type { Readable, Writable } from 'node:stream';

import { normalizeCrockfordText } from '../../src/core/crypto/crockford';
import { RECOVERY_GROUP_COUNT, RECOVERY_GROUP_LENGTH } from '../../src/core/crypto/recoveryCode';
import { ValidationError } from '../../src/core/errors';

const CODE_LENGTH = RECOVERY_GROUP_COUNT * RECOVERY_GROUP_LENGTH;

/** Reads lines until they hold a whole code or one is blank: the kit prints the code in rows. */
export async function promptForCode(input: Readable, output: Writable): Promise<string> {
  const lines = createInterface({ input, output, prompt: 'Recovery code: ' });
  let text = '';
  try {
    lines.prompt();
    for await (const line of lines) {
      text += line;
      if (line.trim() === '' || normalizeCrockfordText(text).length >= CODE_LENGTH) return text;
      lines.setPrompt('The rest of it: ');
      // `lines.prompt()` throws on Node 24 once piped input has ended, though lines remain.
      output.write(lines.getPrompt());
    }
  } finally {
    lines.close();
  }
  output.write('\n');
  throw new ValidationError('promptCancelled', 'input ended before the code was complete');
}
