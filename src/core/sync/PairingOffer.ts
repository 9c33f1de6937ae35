import { Mutex } from 'async-mutex';

import { KEY_LENGTH } from '../crypto/encryption';
import { hasErrorCode } from '../errors';
import type { Unsubscribe } from '../services/subscription';
import type { Connection, ConnectionListener } from '../services/transport';
import { runHandshake } from './handshake';
import { formatPairingCode, MAX_HOST_COUNT } from './pairingCode';
import {
  createPairingEndpoint,
  createPairingLink,
  PAIRING_TIMEOUT_MS,
  sendIntroduction,
  type PairingDevice,
  type PairingEndpoint,
  type PairingLink,
} from './pairingLink';
import { diagnoseNetwork, isLocalHost } from './peerAddress';
import { SyncError } from './SyncError';

/** A one-time pairing code and the listener that accepts it. */
export class PairingOffer {
  codeText = '';
  readonly expiresAt: number;
  /** Settles once: with the first device that proves the code, or with `codeExpired`. */
  readonly link: Promise<PairingLink>;
  private resolveLink!: (link: PairingLink) => void;
  private rejectLink!: (error: unknown) => void;
  private readonly preSharedKey: Uint8Array;
  private readonly subscriptions: Unsubscribe[] = [];
  private readonly listenerMutex = new Mutex();
  private listener: ConnectionListener | null = null;
  private port = 0;
  private state: 'valid' | 'spent' | 'closed' = 'valid';

  private constructor(private readonly endpoint: PairingEndpoint) {
    const { crypto, clock } = endpoint.services;
    this.preSharedKey = crypto.getRandomBytes(KEY_LENGTH);
    this.expiresAt = clock.getTimeMs() + PAIRING_TIMEOUT_MS;
    this.link = new Promise((resolve, reject) => {
      this.resolveLink = resolve;
      this.rejectLink = reject;
    });
    // The caller may close the offer without ever awaiting the link.
    this.link.catch(() => undefined);
  }

  static async open(device: PairingDevice): Promise<PairingOffer> {
    const { transport, crypto, clock, appLifecycle } = device.services;
    const endpoint = await createPairingEndpoint(device);
    const hosts = (await transport.getLocalHosts()).filter(isLocalHost).slice(0, MAX_HOST_COUNT);
    if (hosts.length === 0) {
      throw new SyncError(await diagnoseNetwork(transport), 'this device has no local address');
    }

    const offer = new PairingOffer(endpoint);
    await offer.updateListener();
    offer.codeText = formatPairingCode(crypto, {
      publicKey: crypto.deriveX25519PublicKey(endpoint.staticPrivateKey),
      preSharedKey: offer.preSharedKey,
      expiresAt: offer.expiresAt,
      port: offer.port,
      hosts,
    });
    offer.subscriptions.push(
      clock.startTimer(() => offer.expireCode(), PAIRING_TIMEOUT_MS),
      appLifecycle.addAppStateListener(() => {
        offer.updateListener().catch(() => offer.expireCode());
      }),
    );
    return offer;
  }

  /** Stops listening. A link that was already made stays open. */
  close(): Promise<void> {
    this.state = 'closed';
    this.subscriptions.splice(0).forEach((unsubscribe) => unsubscribe());
    this.rejectLink(new SyncError('pairingCancelled', 'the offer was closed'));
    return this.updateListener();
  }

  private expireCode(): void {
    if (this.state !== 'valid') return;
    this.state = 'spent';
    this.rejectLink(new SyncError('codeExpired', `code expired at ${this.expiresAt}`));
  }

  private isCodeValid(): boolean {
    // Timers pause in the background, so the wall clock is checked too.
    if (this.endpoint.services.clock.getTimeMs() >= this.expiresAt) this.expireCode();
    return this.state === 'valid';
  }

  /** The code stays valid while the app is in the background, so the listener reopens on its port. */
  private updateListener(): Promise<void> {
    const { transport, appLifecycle } = this.endpoint.services;
    return this.listenerMutex.runExclusive(async () => {
      if (this.state === 'closed' || appLifecycle.getAppState() === 'background') {
        await this.listener?.close();
        this.listener = null;
      } else if (!this.listener && this.isCodeValid()) {
        this.listener = await transport.listen(this.port, (connection) => {
          void this.acceptConnection(connection);
        });
        this.port ||= this.listener.port;
        if (this.listener.port !== this.port) this.expireCode();
      }
    });
  }

  private async acceptConnection(connection: Connection): Promise<void> {
    const { endpoint } = this;
    let hasSpentCode = false;
    try {
      const link = await runHandshake(endpoint.services, connection, {
        staticPrivateKey: endpoint.staticPrivateKey,
        preSharedKey: this.preSharedKey,
        isKeyKnown: () => this.isCodeValid(),
        exchangeFirstMessages: async (channel) => {
          const introduction = await channel.readMessage('introduction');
          if (!this.isCodeValid()) throw new SyncError('codeRefused', 'the code is spent');
          this.state = 'spent';
          hasSpentCode = true;
          await sendIntroduction(endpoint, channel);
          return createPairingLink(endpoint, channel, introduction);
        },
      });
      if (this.state === 'closed') link.channel.close();
      this.resolveLink(link);
    } catch (error) {
      // A connection that never proved the code must not end the offer.
      if (!hasSpentCode && !hasErrorCode(error, 'newerVersion')) return;
      if (this.state === 'valid') this.state = 'spent';
      this.rejectLink(error);
    }
  }
}
