import { storeAttachment } from '../../src/core/attachments/attachmentStore';
import type { Session } from '../../src/core/profiles/session';
import type { Attachment } from '../../src/core/records/record';
import { type FileContents, writeTemporaryFile } from '../fakes/fileContents';

/** Stores `contents` as an attachment that no record holds yet, and leaves no plaintext. */
export async function storeFileContents(
  session: Session,
  contents: FileContents,
): Promise<Attachment> {
  const { fileSystem } = session.vault.services;
  const file = await writeTemporaryFile(fileSystem, contents);
  const attachment = await storeAttachment(session, file);
  await fileSystem.remove(file.path);
  return attachment;
}
