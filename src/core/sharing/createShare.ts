import { format } from 'date-fns/format';

import { assertPermission, type Session } from '../profiles/session';
import {
  assertAvailableBytes,
  readFileBytes,
  removeQuietly,
  writeFileWith,
} from '../storage/files';
import { createTemporaryPath } from '../storage/temporaryFiles';
import type { ProgressListener } from '../progress';
import { MAX_DURATION_MS, MAX_QR_PACKAGE_BYTES, MIN_DURATION_MS } from './limits';
import { generatePasscode } from './passcode';
import { planShare, type ShareSelection } from './planShare';
import { formatShareQrText } from './qrText';
import { markShareExported, saveSentShare, type SentShare, type ShareMethod } from './sentShares';
import { ShareError } from './ShareError';
import { writePackage } from './writePackage';

const MIME_TYPE = 'application/octet-stream';

export interface ShareRequest extends ShareSelection {
  /** For the sender's audit trail only: it is not in the package. */
  recipientLabel: string;
  durationMs: number;
  method: ShareMethod;
}

export interface CreatedShare {
  share: SentShare;
  /** The package, as a temporary file that locking deletes. */
  path: string;
  /** The same package; null for the method `file`. */
  qrText: string | null;
}

function assertDuration(durationMs: number): void {
  if (durationMs >= MIN_DURATION_MS && durationMs <= MAX_DURATION_MS) return;
  throw new RangeError(
    `durationMs must be from ${MIN_DURATION_MS} to ${MAX_DURATION_MS}, received ${durationMs}`,
  );
}

/** The package is returned only after the audit trail has its entry. */
export async function createShare(
  session: Session,
  request: ShareRequest,
  onProgress?: ProgressListener,
): Promise<CreatedShare> {
  const { vault } = session;
  const { clock, crypto, fileSystem } = vault.services;
  const { durationMs, method, recipientLabel } = request;
  assertDuration(durationMs);
  const plan = await planShare(session, request);
  if (method === 'qr' && !plan.fitsQrCode) {
    const message = `packageSize must be at most ${MAX_QR_PACKAGE_BYTES}, received ${plan.packageSize}`;
    throw new ShareError('shareTooLargeForQrCode', message);
  }
  await assertAvailableBytes(fileSystem, plan.packageSize);

  const createdAt = clock.getTimeMs();
  const terms = {
    passcode: generatePasscode(crypto),
    createdAt,
    expiresAt: createdAt + durationMs,
  };
  const fileName = `Kinfolio-share-${format(createdAt, 'yyyy-MM-dd-HHmmss')}.kfshare`;
  const path = createTemporaryPath(crypto, fileName);
  try {
    const id = await writeFileWith(fileSystem, path, (sink) =>
      writePackage(vault, plan, { ...terms, onProgress }, sink),
    );
    const qrText =
      method === 'qr' ? formatShareQrText(await readFileBytes(fileSystem, path)) : null;
    const share = await saveSentShare(session, plan, { ...terms, id, method, recipientLabel });
    return { share, path, qrText };
  } catch (error) {
    await removeQuietly(fileSystem, path);
    throw error;
  }
}

/** Offers the package through the share sheet. */
export async function sendShareFile(
  session: Session,
  { share, path }: CreatedShare,
): Promise<void> {
  assertPermission(session, 'canShare');
  // The audit trail comes first, because the vault may lock while the share sheet is open.
  await markShareExported(session, share);
  await session.vault.services.shareSheet.shareFile(path, MIME_TYPE);
}
