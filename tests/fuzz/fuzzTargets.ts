import { readFileSync } from 'node:fs';

import { deflateSync } from 'fflate';

import { FakeClock } from '../../dev/fakes/FakeClock';
import { memoizeKeyDerivation } from '../../dev/fakes/memoizeKeyDerivation';
import { DOCUMENT_GENERATORS } from '../../dev/sample/generateDocuments';
import { generateRecords } from '../../dev/sample/generateRecords';
import type { SeededRandom } from '../../dev/sample/SeededRandom';
import { nodeCryptoProvider } from '../../src/adapters/node/cryptoProvider';
import { readBackupArchive } from '../../src/core/backup/archive';
import { parseHeader } from '../../src/core/backup/header';
import { formatKitQrCode, parseKitQrCode } from '../../src/core/backup/kitQrCode';
import { openBackupWithCode, verifyBackupAttachments } from '../../src/core/backup/openBackup';
import { readBackupContents } from '../../src/core/backup/readBackupContents';
import { createMemorySource } from '../../src/core/crypto/chunkedEncryption';
import { parseRecoveryCode } from '../../src/core/crypto/recoveryCode';
import { parseImportFile } from '../../src/core/import/parseImportFile';
import { parseRateResponse } from '../../src/core/money/parseRateResponse';
import { CATEGORY_IDS } from '../../src/core/records/categories';
import { extractScanFields } from '../../src/core/scan/extractScanFields';
import { readHeader } from '../../src/core/sharing/header';
import { decodeManifest, toSharedRecord } from '../../src/core/sharing/manifest';
import { formatShareQrText, parseShareQrText } from '../../src/core/sharing/qrText';
import { FrameStream } from '../../src/core/sync/FrameStream';
import { parseMessage, PROTOCOL_VERSION } from '../../src/core/sync/messages';
import type { NoiseResult } from '../../src/core/sync/noise';
import { formatPairingCode, parsePairingCode } from '../../src/core/sync/pairingCode';
import { SecureChannel } from '../../src/core/sync/SecureChannel';

export interface FuzzTarget {
  validInputs: Buffer[];
  parseInput: (input: Buffer) => unknown;
}

const crypto = memoizeKeyDerivation(nodeCryptoProvider);
const DEVICE_ID = '0123456789abcdef';
const SYNC_MESSAGES = [
  { type: 'introduction', protocolVersion: PROTOCOL_VERSION, deviceName: 'Phone', vault: null },
  {
    type: 'pull',
    versionVector: { vault: { [DEVICE_ID]: 7 } },
    keySlotVersions: {},
    deletedProfileIds: [],
  },
  {
    type: 'push',
    logId: 'vault',
    deviceId: DEVICE_ID,
    firstSequence: 1,
    changeSets: [{ collection: 'audit', entityId: 'a', attachmentChanges: [], bodyLength: 3 }],
    totalCount: 1,
  },
] as const;
const SYNC_MESSAGE_TYPES = SYNC_MESSAGES.map(({ type }) => type);

/** The path is relative to the project's root, which is the child's working directory. */
function readFixture(name: string): Buffer {
  return readFileSync(`tests/fixtures/format1/${name}`);
}

function readRecoveryCode(): string {
  return JSON.parse(readFixture('contents.json').toString()).recoveryCode;
}

function createTextTarget(texts: string[], parseText: (text: string) => unknown): FuzzTarget {
  return {
    validInputs: texts.map((text) => Buffer.from(text)),
    parseInput: (input) => parseText(input.toString()),
  };
}

/** The cipher is the identity, as if a paired device had encrypted each input correctly. */
function openChannel(receivedChunks: Uint8Array[], sentChunks: Uint8Array[] = []): SecureChannel {
  const clock = new FakeClock();
  const connection = {
    remoteHost: '127.0.0.1',
    readChunk: async () => receivedChunks.shift() ?? null,
    writeBytes: async (bytes: Uint8Array) => void sentChunks.push(bytes),
    close: () => undefined,
  };
  const returnBytes = (bytes: Uint8Array): Uint8Array => bytes;
  const cipher = { encryptBytes: returnBytes, decryptBytes: returnBytes };
  const handshake = { sendCipher: cipher, receiveCipher: cipher } as unknown as NoiseResult;
  return new SecureChannel(new FrameStream(connection, clock), handshake, true, clock);
}

/** Where a format is encrypted, a second target feeds the parser behind the encryption. */
export const FUZZ_TARGETS: Record<
  string,
  (random: SeededRandom) => FuzzTarget | Promise<FuzzTarget>
> = {
  backupFile() {
    const validInput = readFixture('backup.tar');
    const code = readRecoveryCode();
    async function parseInput(input: Buffer): Promise<unknown> {
      const archive = await readBackupArchive(crypto, createMemorySource(input));
      const backup = await openBackupWithCode(crypto, archive, code);
      await verifyBackupAttachments(backup);
      return readBackupContents(backup);
    }
    return { validInputs: [validInput], parseInput };
  },

  async backupHeader() {
    const source = createMemorySource(readFixture('backup.tar'));
    const { header } = await readBackupArchive(crypto, source);
    return { validInputs: [Buffer.from(JSON.stringify(header))], parseInput: parseHeader };
  },

  shareHeader: () => ({
    validInputs: [readFixture('share.bin')],
    parseInput: (input) => readHeader(crypto, createMemorySource(input)),
  }),

  shareManifest() {
    const validInputs = generateRecords(20, 1).map((values) => {
      const records = [toSharedRecord(values, true)];
      return Buffer.from(JSON.stringify({ senderName: 'Maya', includesSecrets: true, records }));
    });
    return { validInputs, parseInput: (input) => decodeManifest(deflateSync(input, { level: 1 })) };
  },

  shareQrText: () =>
    createTextTarget([formatShareQrText(readFixture('share.bin'))], parseShareQrText),

  async syncFrame() {
    const sentChunks: Uint8Array[] = [];
    const channel = openChannel([], sentChunks);
    for (const message of SYNC_MESSAGES) await channel.sendMessage(message, Buffer.from('abc'));
    return {
      validInputs: sentChunks.map((chunk) => Buffer.from(chunk)),
      parseInput: (input) => openChannel([input]).readMessage(...SYNC_MESSAGE_TYPES),
    };
  },

  syncMessage: () =>
    createTextTarget(
      SYNC_MESSAGES.map((message) => JSON.stringify(message)),
      (text) => parseMessage(text, SYNC_MESSAGE_TYPES),
    ),

  pairingCode() {
    const key = new Uint8Array(32).fill(1);
    const code = { publicKey: key, preSharedKey: key, expiresAt: 1, port: 1, hosts: ['10.0.0.2'] };
    return createTextTarget([formatPairingCode(crypto, code)], (text) =>
      parsePairingCode(crypto, text),
    );
  },

  recoveryCode() {
    const code = readRecoveryCode();
    return createTextTarget([code, code.toLowerCase().replace(/.{5}/g, '$& ')], parseRecoveryCode);
  },

  kitQrText: () =>
    createTextTarget(
      [formatKitQrCode({ kitId: 'A1B2', code: readRecoveryCode() })],
      parseKitQrCode,
    ),

  rateResponse: () =>
    createTextTarget(
      [
        '{"base":"EUR","date":"2027-01-11","rates":{"USD":1.09,"GBP":"0.86","JPY":1.6e2}}',
        '[{"base":"USD","quote":"EUR","rate":0.92},{"base":"USD","quote":"INR","rate":83}]',
      ],
      (text) => parseRateResponse(text, 'USD'),
    ),

  csvFile: () => ({
    validInputs: [
      'Name,Type,Balance,Currency,Due date,IBAN,Tags\nSavings,Bank,"1,200.50",USD,2027-03-15,DE89370400440532013000,home\n',
      'Name;Amount;Due date;Frequency;Notes\r\nRent;1.200,50 €;15.03.2027;monthly;"two\nlines"\r\n',
      'name,url,username,password,note\nMail,https://example.com/a,maya,secret,text\n',
      'url,username,password,totp,extra,name,grouping,fav\nhttp://sn,,,,"NoteType:Credit Card\nNumber:4111111111111111\nExpiration Date:March,2027",Visa,Cards,0\n',
      'folder,favorite,type,name,notes,fields,reprompt,login_uri,login_username,login_password,login_totp\nHome,,login,Mail,,PIN: 1,0,example.com,maya,secret,otpauth://totp/a?secret=JBSWY3DPEHPK3PXP\n',
    ].map((text) => Buffer.from(text)),
    parseInput: (input) => parseImportFile(input, 'en-US'),
  }),

  scanText: (random) =>
    createTextTarget(
      Object.values(DOCUMENT_GENERATORS).map((generate) => generate(random).lines.join('\n')),
      (text) => {
        const category = random.pickItem(['idCard', 'creditCard', random.pickItem(CATEGORY_IDS)]);
        return extractScanFields(text.split('\n'), category);
      },
    ),
};
