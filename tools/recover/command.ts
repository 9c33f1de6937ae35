import path from 'node:path';
import { text as readText } from 'node:stream/consumers';

import { nodeCryptoProvider } from '../../src/adapters/node/cryptoProvider';
import { formatCount } from '../../src/core/text/formatCount';
import { describeRecoveryError } from './messages';
import { describeBackup, describeUnreadableRecords, openRecovery } from './openRecovery';
import { promptForCode } from './promptForCode';
import { readBackupPath } from './readBackupPath';
import { assertOutputDirectoryEmpty, writeRecovery } from './writeRecovery';

const USAGE = `Usage: npm run recover -- BACKUP OUTPUT_DIRECTORY

BACKUP is a Kinfolio .tar file, or the directory that it was unpacked into.
The recovery code is read from standard input.`;

const EXIT_CODES = { success: 0, failure: 1, usage: 2, incomplete: 3 };

function readCode(): Promise<string> {
  const { stdin, stderr } = process;
  return stdin.isTTY ? promptForCode(stdin, stderr) : readText(stdin);
}

async function recoverBackup(backupPath: string, outputDirectory: string): Promise<number> {
  const { locale } = new Intl.DateTimeFormat().resolvedOptions();
  assertOutputDirectoryEmpty(outputDirectory);
  const archive = await readBackupPath(backupPath);
  console.log(describeBackup(archive, locale));
  const recovery = await openRecovery(nodeCryptoProvider, archive, await readCode());
  const { fileNames, failedFileNames } = await writeRecovery(recovery, outputDirectory, locale);

  const counts = `${formatCount(recovery.records.length, 'record')} and ${formatCount(fileNames.size, 'attachment')}`;
  console.log(`Wrote ${counts} to ${outputDirectory}`);
  console.log(
    'Start with family-summary.html. Nothing there is encrypted: delete it when you are done.',
  );
  const problems = [
    describeUnreadableRecords(recovery),
    ...failedFileNames.map((name) => `Missing or damaged in this backup: ${name}`),
  ].filter(Boolean);
  for (const problem of problems) console.error(problem);
  return problems.length > 0 ? EXIT_CODES.incomplete : EXIT_CODES.success;
}

async function runCommand(commandArguments: string[]): Promise<number> {
  // npm runs a script in the project's directory, and passes the user's own as INIT_CWD.
  const { INIT_CWD = '' } = process.env as Partial<Record<string, string>>;
  const [backupPath, outputDirectory, ...extraPaths] = commandArguments.map((argument) =>
    path.resolve(INIT_CWD, argument),
  );
  if (!backupPath || !outputDirectory || extraPaths.length > 0) {
    console.error(USAGE);
    return EXIT_CODES.usage;
  }
  try {
    return await recoverBackup(backupPath, outputDirectory);
  } catch (error) {
    // The message of a system error, such as ENOSPC or EACCES, names the cause and the path.
    const isSystemError = error instanceof Error && 'syscall' in error;
    console.error(isSystemError ? error.message : describeRecoveryError(error));
    return EXIT_CODES.failure;
  }
}

void runCommand(process.argv.slice(2)).then((exitCode) => {
  process.exitCode = exitCode;
});
