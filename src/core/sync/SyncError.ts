import { DomainError } from '../errors';

export type SyncErrorCode =
  | 'codeExpired'
  | 'codeRefused'
  | 'connectionLost'
  | 'deviceRemoved'
  | 'differentVault'
  | 'duplicateConnection'
  | 'handshakeFailed'
  | 'invalidMessage'
  | 'localNetworkDenied'
  | 'networkNotLocal'
  | 'newerVersion'
  | 'noVault'
  | 'ownerRequired'
  | 'pairingCancelled'
  | 'peerOutdated'
  | 'timeout'
  | 'unreachable';

/** A failure to reach, authenticate or understand another device. */
export class SyncError extends DomainError<SyncErrorCode> {
  override readonly name = 'SyncError';
}
