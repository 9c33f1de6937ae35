import { existsSync, mkdirSync, readdirSync, writeFileSync } from 'node:fs';
import { open, rm } from 'node:fs/promises';
import path from 'node:path';

import { BackupError } from '../../src/core/backup/BackupError';
import { decryptBackupAttachment } from '../../src/core/backup/openBackup';
import { ValidationError } from '../../src/core/errors';
import type { Attachment } from '../../src/core/records/record';
import { sortByTitle } from '../../src/core/records/search';
import { createFamilySummary } from '../../src/core/summary/familySummary';
import { renderFamilySummary } from '../../src/core/summary/renderFamilySummary';
import { renderRecords } from '../../src/core/summary/renderRecords';
import { renderReport } from '../../src/core/summary/renderReport';
import { html, type SafeHtml } from '../../src/core/text/escapeHtml';
import { createFileNameAllocator } from './fileNames';
import { describeBackup, type Recovery } from './openRecovery';

const DIRECTORY_MODE = 0o700;
const FILE_MODE = 0o600;
/** Fails instead of overwriting a file or following a symbolic link. */
const CREATE_ONLY = 'wx';
const ATTACHMENTS_DIRECTORY = 'attachments';

export interface AttachmentResults {
  /** By attachment id. */
  fileNames: Map<string, string>;
  /** The names of the files that are absent from the backup or damaged. */
  failedFileNames: string[];
}

export function assertOutputDirectoryEmpty(outputDirectory: string): void {
  if (existsSync(outputDirectory) && readdirSync(outputDirectory).length > 0) {
    throw new ValidationError('outputNotEmpty', `outputDirectory ${outputDirectory} is not empty`);
  }
}

async function writeAttachment(
  { backup }: Recovery,
  attachment: Attachment,
  filePath: string,
): Promise<void> {
  const file = await open(filePath, CREATE_ONLY, FILE_MODE);
  try {
    await decryptBackupAttachment(backup, attachment, (bytes) => file.appendFile(bytes)).finally(
      () => file.close(),
    );
  } catch (error) {
    await rm(filePath);
    throw error;
  }
}

/** One bad file does not stop the others. */
async function writeAttachments(recovery: Recovery, directory: string): Promise<AttachmentResults> {
  const allocateFileName = createFileNameAllocator();
  const results: AttachmentResults = { fileNames: new Map(), failedFileNames: [] };
  mkdirSync(directory, { mode: DIRECTORY_MODE });
  for (const { title, attachments } of sortByTitle(recovery.records)) {
    for (const attachment of attachments) {
      const fileName = allocateFileName(`${title} - ${attachment.name}`);
      try {
        await writeAttachment(recovery, attachment, path.join(directory, fileName));
        results.fileNames.set(attachment.id, fileName);
      } catch (error) {
        if (!(error instanceof BackupError)) throw error;
        results.failedFileNames.push(fileName);
      }
    }
  }
  return results;
}

function formatJson(recovery: Recovery, { fileNames }: AttachmentResults): string {
  const { backup, profiles, records, unreadableCount } = recovery;
  const describeAttachment = ({ id, name, mimeType, size }: Attachment): object => {
    const fileName = fileNames.get(id);
    return { name, mimeType, size, path: fileName ? `${ATTACHMENTS_DIRECTORY}/${fileName}` : null };
  };
  const document = {
    kitId: backup.header.recoverySlot.kitId,
    createdAt: backup.header.createdAt,
    unreadableRecordCount: unreadableCount,
    profiles: profiles.map(({ id, name, relationship }) => ({ id, name, relationship })),
    records: sortByTitle(records).map((record) => ({
      ...record,
      attachments: record.attachments.map(describeAttachment),
    })),
  };
  return `${JSON.stringify(document, null, 2)}\n`;
}

function renderAttachmentLink(
  { id, name }: Attachment,
  { fileNames }: AttachmentResults,
): SafeHtml {
  const fileName = fileNames.get(id);
  if (!fileName) return html`${name} (missing or damaged)`;
  return html`<a href="${ATTACHMENTS_DIRECTORY}/${encodeURIComponent(fileName)}">${name}</a>`;
}

/** Writes everything in plaintext, readable only by the current user. */
export async function writeRecovery(
  recovery: Recovery,
  outputDirectory: string,
  locale: string,
): Promise<AttachmentResults> {
  assertOutputDirectoryEmpty(outputDirectory);
  mkdirSync(outputDirectory, { recursive: true, mode: DIRECTORY_MODE });
  const results = await writeAttachments(
    recovery,
    path.join(outputDirectory, ATTACHMENTS_DIRECTORY),
  );

  const { backup, records, profiles } = recovery;
  const subtitle = describeBackup(backup, locale);
  const summaryHtml = await renderFamilySummary(
    await createFamilySummary(records, { profiles, locale }),
  );
  const recordsHtml = await renderRecords(records, {
    profiles,
    locale,
    includesSecrets: true,
    renderAttachment: (attachment) => renderAttachmentLink(attachment, results),
  });
  const textsByName = {
    'family-summary.html': renderReport({ title: 'Family summary', subtitle }, [summaryHtml]),
    'records.html': renderReport({ title: 'All records', subtitle }, [recordsHtml]),
    'records.json': formatJson(recovery, results),
  };
  for (const [name, text] of Object.entries(textsByName)) {
    writeFileSync(path.join(outputDirectory, name), text, { flag: CREATE_ONLY, mode: FILE_MODE });
  }
  return results;
}
