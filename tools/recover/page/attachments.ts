import { decryptBackupAttachment, hasBackupAttachment } from '../../../src/core/backup/openBackup';
import type { Attachment } from '../../../src/core/records/record';
import { html, type SafeHtml } from '../../../src/core/text/escapeHtml';
import { formatFileSize } from '../../../src/core/text/formatFileSize';
import { createFileNameAllocator } from '../fileNames';
import { describeRecoveryError } from '../messages';
import type { Recovery } from '../openRecovery';

const DOWNLOAD_TIMEOUT_MS = 60_000;

export function renderAttachment({ backup }: Recovery, { id, name, size }: Attachment): SafeHtml {
  if (!hasBackupAttachment(backup, id)) return html`${name} (not among the chosen files)`;
  const button = html`<button data-attachment-id="${id}" aria-label="Save ${name}">Save</button>`;
  const failure = html`<span class="failure" role="alert"></span>`;
  return html`${name} (${formatFileSize(size)}) ${button} ${failure}`;
}

async function downloadAttachment({ backup }: Recovery, attachment: Attachment): Promise<void> {
  const parts: BlobPart[] = [];
  await decryptBackupAttachment(backup, attachment, (bytes) => void parts.push(bytes.slice()));
  const link = document.createElement('a');
  // The generic type makes the browser save the file instead of running it as a page.
  link.href = URL.createObjectURL(new Blob(parts, { type: 'application/octet-stream' }));
  link.download = createFileNameAllocator()(attachment.name);
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_TIMEOUT_MS);
}

/** Does nothing unless `target` is a button from `renderAttachment`. */
export async function saveClickedAttachment(
  recovery: Recovery,
  target: EventTarget | null,
): Promise<void> {
  if (!(target instanceof HTMLButtonElement)) return;
  const attachment = recovery.records
    .flatMap(({ attachments }) => attachments)
    .find(({ id }) => id === target.dataset.attachmentId);
  if (!attachment) return;
  target.disabled = true;
  const message = await downloadAttachment(recovery, attachment).then(
    () => '',
    describeRecoveryError,
  );
  target.nextElementSibling?.replaceChildren(message);
  target.disabled = false;
}
