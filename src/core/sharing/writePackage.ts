import { reencryptAttachment } from '../attachments/attachmentEncryption';
import { getAttachmentPath } from '../attachments/attachmentStore';
import {
  createMemorySource,
  encryptChunks,
  getEncryptedSize,
  type ByteSink,
} from '../crypto/chunkedEncryption';
import { createKdfParameters, derivePasswordKey } from '../crypto/keyDerivation';
import { encodeBase64 } from '../encoding';
import { createProgressCounter, type ProgressListener } from '../progress';
import { readFileWith } from '../storage/files';
import type { Vault } from '../vault/vault';
import { deriveKeyCheck, encodeHeader, getManifestContext, getSharedAttachmentId } from './header';
import type { SharePlan } from './planShare';

export interface PackageOptions {
  passcode: string;
  createdAt: number;
  expiresAt: number;
  onProgress?: ProgressListener;
}

/** Streams the package to `writeBytes` and returns the share's id. */
export async function writePackage(
  vault: Vault,
  plan: Pick<SharePlan, 'compressedManifest' | 'attachments' | 'packageSize'>,
  { passcode, createdAt, expiresAt, onProgress }: PackageOptions,
  writeBytes: ByteSink,
): Promise<string> {
  const { crypto, fileSystem } = vault.services;
  const { compressedManifest, attachments, packageSize } = plan;
  const addProgress = createProgressCounter(onProgress, packageSize);
  const sink: ByteSink = (bytes) => {
    addProgress(bytes.length);
    return writeBytes(bytes);
  };

  const kdf = createKdfParameters(crypto);
  const cipher = { crypto, key: await derivePasswordKey(crypto, passcode, kdf) };
  try {
    const { id, bytes } = encodeHeader(crypto, {
      createdAt,
      expiresAt,
      kdf,
      keyCheck: deriveKeyCheck(cipher),
      manifestSize: getEncryptedSize(compressedManifest.length),
      packageSize,
    });
    await sink(bytes);
    const manifestSource = createMemorySource(compressedManifest);
    await encryptChunks(cipher, getManifestContext(id), { source: manifestSource, sink });
    for (const [index, attachment] of attachments.entries()) {
      const target = { id: getSharedAttachmentId(id, index), key: encodeBase64(cipher.key) };
      await readFileWith(fileSystem, getAttachmentPath(vault, attachment.id), (source) =>
        reencryptAttachment(crypto, attachment, target, { source, sink }),
      );
    }
    return id;
  } finally {
    cipher.key.fill(0);
  }
}
