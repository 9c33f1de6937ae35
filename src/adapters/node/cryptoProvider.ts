import nodeCrypto from 'node:crypto';

import { decodeUtf8 } from '../../core/encoding';
import {
  createOpenSslCryptoProvider,
  type OpenSslModule,
} from '../shared/createOpenSslCryptoProvider';

// Node accepts any typed array as a DER key, but its types declare only `Buffer`.
export const nodeCryptoProvider = createOpenSslCryptoProvider(
  nodeCrypto as OpenSslModule,
  decodeUtf8,
);
