import QuickCrypto from 'react-native-quick-crypto';

import { createOpenSslCryptoProvider } from '../shared/createOpenSslCryptoProvider';

type KeyInput = Parameters<typeof QuickCrypto.createPublicKey>[0];

export const cryptoProvider = createOpenSslCryptoProvider(
  {
    ...QuickCrypto,
    // The shared interface types the result of createPrivateKey as an opaque object.
    createPublicKey: (input) => QuickCrypto.createPublicKey(input as KeyInput),
  },
  ({ buffer, byteOffset, length }) =>
    QuickCrypto.bufferToString(buffer as ArrayBuffer, 'utf8', byteOffset, byteOffset + length),
);
