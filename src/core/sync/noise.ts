import { computeSha256 } from '../crypto/computeSha256';
import { concatBytes, encodeUtf8 } from '../encoding';
import type { CryptoProvider } from '../services/cryptoProvider';

// The IK and IKpsk2 patterns of the Noise Protocol Framework (revision 34), with X25519, AES-GCM
// and SHA-256. Names follow its section 5.

const DH_LENGTH = 32;
const HASH_LENGTH = 32;
export const TAG_LENGTH = 16;
const EMPTY = new Uint8Array();

/** One direction's key and nonce. Decryption throws for any altered, repeated or skipped message. */
export class CipherState {
  private nonce = 0;

  constructor(
    private readonly crypto: CryptoProvider,
    private readonly key: Uint8Array,
  ) {}

  encryptBytes(plaintext: Uint8Array, associatedData: Uint8Array = EMPTY): Uint8Array {
    return this.crypto.encryptAesGcm(
      { key: this.key, iv: this.takeIv(), associatedData },
      plaintext,
    );
  }

  decryptBytes(ciphertext: Uint8Array, associatedData: Uint8Array = EMPTY): Uint8Array {
    return this.crypto.decryptAesGcm(
      { key: this.key, iv: this.takeIv(), associatedData },
      ciphertext,
    );
  }

  private takeIv(): Uint8Array {
    const iv = new Uint8Array(12);
    new DataView(iv.buffer).setBigUint64(4, BigInt(this.nonce++));
    return iv;
  }
}

export interface NoiseOptions {
  prologue: Uint8Array;
  staticPrivateKey: Uint8Array;
  ephemeralPrivateKey: Uint8Array;
  /** The responder's public key. Passing it makes this side the initiator. */
  responderPublicKey?: Uint8Array;
  /** Selects IKpsk2. */
  preSharedKey?: Uint8Array;
}

export interface NoiseResult {
  sendCipher: CipherState;
  receiveCipher: CipherState;
  handshakeHash: Uint8Array;
  remotePublicKey: Uint8Array;
}

/** The initiator calls `writeRequest` and `readResponse`; the responder, the other two. */
export class NoiseHandshake {
  remotePublicKey: Uint8Array;
  private remoteEphemeralKey: Uint8Array = EMPTY;
  private chainingKey: Uint8Array;
  private hash: Uint8Array;
  private cipher: CipherState;
  private readonly staticPublicKey: Uint8Array;

  constructor(
    private readonly crypto: CryptoProvider,
    private readonly options: NoiseOptions,
  ) {
    const pattern = options.preSharedKey ? 'IKpsk2' : 'IK';
    this.hash = new Uint8Array(HASH_LENGTH);
    this.hash.set(encodeUtf8(`Noise_${pattern}_25519_AESGCM_SHA256`));
    this.chainingKey = this.hash;
    // Both patterns mix a key before their first encryption, so this one is never used.
    this.cipher = new CipherState(crypto, EMPTY);
    this.staticPublicKey = crypto.deriveX25519PublicKey(options.staticPrivateKey);
    this.remotePublicKey = options.responderPublicKey ?? EMPTY;
    this.mixHash(options.prologue);
    this.mixHash(options.responderPublicKey ?? this.staticPublicKey);
  }

  /** `-> e, es, s, ss` */
  writeRequest(payload: Uint8Array = EMPTY): Uint8Array {
    const { ephemeralPrivateKey, staticPrivateKey } = this.options;
    const ephemeralKey = this.writeEphemeralKey();
    this.mixSharedSecret(ephemeralPrivateKey, this.remotePublicKey);
    const encryptedStaticKey = this.encryptAndHash(this.staticPublicKey);
    this.mixSharedSecret(staticPrivateKey, this.remotePublicKey);
    return concatBytes([ephemeralKey, encryptedStaticKey, this.encryptAndHash(payload)]);
  }

  readRequest(message: Uint8Array): Uint8Array {
    const { staticPrivateKey } = this.options;
    const payloadOffset = 2 * DH_LENGTH + TAG_LENGTH;
    this.readEphemeralKey(message);
    this.mixSharedSecret(staticPrivateKey, this.remoteEphemeralKey);
    this.remotePublicKey = this.decryptAndHash(message.slice(DH_LENGTH, payloadOffset));
    this.mixSharedSecret(staticPrivateKey, this.remotePublicKey);
    return this.decryptAndHash(message.slice(payloadOffset));
  }

  /** `<- e, ee, se`, then `psk` in IKpsk2. */
  writeResponse(payload: Uint8Array = EMPTY): Uint8Array {
    const { ephemeralPrivateKey } = this.options;
    const ephemeralKey = this.writeEphemeralKey();
    this.mixSharedSecret(ephemeralPrivateKey, this.remoteEphemeralKey);
    this.mixSharedSecret(ephemeralPrivateKey, this.remotePublicKey);
    this.mixPreSharedKey();
    return concatBytes([ephemeralKey, this.encryptAndHash(payload)]);
  }

  readResponse(message: Uint8Array): Uint8Array {
    this.readEphemeralKey(message);
    this.mixSharedSecret(this.options.ephemeralPrivateKey, this.remoteEphemeralKey);
    this.mixSharedSecret(this.options.staticPrivateKey, this.remoteEphemeralKey);
    this.mixPreSharedKey();
    return this.decryptAndHash(message.slice(DH_LENGTH));
  }

  splitCiphers(): NoiseResult {
    const [initiatorKey, responderKey] = this.deriveKeys(EMPTY);
    const isInitiator = this.options.responderPublicKey !== undefined;
    return {
      sendCipher: new CipherState(this.crypto, isInitiator ? initiatorKey : responderKey),
      receiveCipher: new CipherState(this.crypto, isInitiator ? responderKey : initiatorKey),
      handshakeHash: this.hash,
      remotePublicKey: this.remotePublicKey,
    };
  }

  private writeEphemeralKey(): Uint8Array {
    const publicKey = this.crypto.deriveX25519PublicKey(this.options.ephemeralPrivateKey);
    this.mixEphemeralKey(publicKey);
    return publicKey;
  }

  private readEphemeralKey(message: Uint8Array): void {
    this.remoteEphemeralKey = message.slice(0, DH_LENGTH);
    this.mixEphemeralKey(this.remoteEphemeralKey);
  }

  private mixEphemeralKey(publicKey: Uint8Array): void {
    this.mixHash(publicKey);
    if (this.options.preSharedKey) this.mixKey(publicKey);
  }

  private mixSharedSecret(privateKey: Uint8Array, publicKey: Uint8Array): void {
    this.mixKey(this.crypto.computeX25519SharedSecret(privateKey, publicKey));
  }

  private mixPreSharedKey(): void {
    if (!this.options.preSharedKey) return;
    const [chainingKey, hashInput, key] = this.deriveKeys(this.options.preSharedKey);
    this.chainingKey = chainingKey;
    this.mixHash(hashInput);
    this.cipher = new CipherState(this.crypto, key);
  }

  private mixKey(keyMaterial: Uint8Array): void {
    const [chainingKey, key] = this.deriveKeys(keyMaterial);
    this.chainingKey = chainingKey;
    this.cipher = new CipherState(this.crypto, key);
  }

  private mixHash(data: Uint8Array): void {
    this.hash = computeSha256(this.crypto, concatBytes([this.hash, data]));
  }

  private deriveKeys(keyMaterial: Uint8Array): [Uint8Array, Uint8Array, Uint8Array] {
    const pseudorandomKey = this.crypto.computeHmacSha256(this.chainingKey, keyMaterial);
    const expandKey = (previous: Uint8Array, counter: number): Uint8Array =>
      this.crypto.computeHmacSha256(pseudorandomKey, Uint8Array.of(...previous, counter));
    const first = expandKey(EMPTY, 1);
    const second = expandKey(first, 2);
    return [first, second, expandKey(second, 3)];
  }

  private encryptAndHash(plaintext: Uint8Array): Uint8Array {
    const ciphertext = this.cipher.encryptBytes(plaintext, this.hash);
    this.mixHash(ciphertext);
    return ciphertext;
  }

  private decryptAndHash(ciphertext: Uint8Array): Uint8Array {
    const plaintext = this.cipher.decryptBytes(ciphertext, this.hash);
    this.mixHash(ciphertext);
    return plaintext;
  }
}
