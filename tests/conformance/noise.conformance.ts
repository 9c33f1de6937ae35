import assert from 'node:assert/strict';
import { test } from 'node:test';

import { nodeCryptoProvider } from '../../src/adapters/node/cryptoProvider';
import { decodeHex, encodeHex } from '../../src/core/encoding';
import { NoiseHandshake } from '../../src/core/sync/noise';
import { readFixture } from './readFixture';

type Role = 'init' | 'resp';

interface NoiseMessage {
  payload: string;
  ciphertext: string;
}

interface NoiseVector
  extends
    Record<`${Role}_${'prologue' | 'static' | 'ephemeral'}`, string>,
    Partial<Record<`${Role}_psks`, [string]>> {
  protocol_name: string;
  init_remote_static: string;
  handshake_hash: string;
  messages: [NoiseMessage, NoiseMessage, ...NoiseMessage[]];
}

const { vectors } = JSON.parse(readFixture('noise-vectors.json').toString()) as {
  vectors: NoiseVector[];
};

function createHandshake(vector: NoiseVector, role: Role): NoiseHandshake {
  const preSharedKeys = vector[`${role}_psks`];
  return new NoiseHandshake(nodeCryptoProvider, {
    prologue: decodeHex(vector[`${role}_prologue`]),
    staticPrivateKey: decodeHex(vector[`${role}_static`]),
    ephemeralPrivateKey: decodeHex(vector[`${role}_ephemeral`]),
    responderPublicKey: role === 'init' ? decodeHex(vector.init_remote_static) : undefined,
    preSharedKey: preSharedKeys && decodeHex(preSharedKeys[0]),
  });
}

function assertMessage(
  { payload, ciphertext }: NoiseMessage,
  write: (payload: Uint8Array) => Uint8Array,
  read: (ciphertext: Uint8Array) => Uint8Array,
): void {
  assert.equal(encodeHex(write(decodeHex(payload))), ciphertext);
  assert.equal(encodeHex(read(decodeHex(ciphertext))), payload);
}

test('the file holds a vector for each of the two patterns', () => {
  assert.deepEqual(
    vectors.map(({ protocol_name }) => protocol_name),
    ['Noise_IK_25519_AESGCM_SHA256', 'Noise_IKpsk2_25519_AESGCM_SHA256'],
  );
});

for (const vector of vectors) {
  test(vector.protocol_name, () => {
    const initiator = createHandshake(vector, 'init');
    const responder = createHandshake(vector, 'resp');
    const [request, response, ...transportMessages] = vector.messages;

    assertMessage(
      request,
      (bytes) => initiator.writeRequest(bytes),
      (bytes) => responder.readRequest(bytes),
    );
    assertMessage(
      response,
      (bytes) => responder.writeResponse(bytes),
      (bytes) => initiator.readResponse(bytes),
    );

    const results = [initiator.splitCiphers(), responder.splitCiphers()];
    for (const { handshakeHash } of results)
      assert.equal(encodeHex(handshakeHash), vector.handshake_hash);
    transportMessages.forEach((message, index) => {
      assertMessage(
        message,
        (bytes) => results[index % 2]!.sendCipher.encryptBytes(bytes),
        (bytes) => results[(index + 1) % 2]!.receiveCipher.decryptBytes(bytes),
      );
    });
  });
}
