// The child process of killedProcess.test.ts. It reports each step that it has completed.
import { writeSync } from 'node:fs';

import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { FakeClock } from '../../dev/fakes/FakeClock';
import { FakeNetwork } from '../../dev/fakes/FakeNetwork';
import { writeTemporaryFile } from '../../dev/fakes/fileContents';
import { nodeCryptoProvider } from '../../src/adapters/node/cryptoProvider';
import { createNodeDatabaseDriver } from '../../src/adapters/node/databaseDriver';
import { createNodeFileSystem } from '../../src/adapters/node/fileSystem';
import { storeAttachment } from '../../src/core/attachments/attachmentStore';
import { runDueBackups } from '../../src/core/backup/runBackups';
import { openProfile } from '../../src/core/profiles/openProfile';
import { getOwnerProfile } from '../../src/core/profiles/profile';
import { createRecord } from '../../src/core/records/recordStore';
import { createRecordValues } from '../../src/core/records/templates';
import { unlockWithKeys } from '../../src/core/vault/unlockVault';

const [directory, masterKeyHex, runName] = process.argv.slice(2) as [string, string, string];

function reportStep(line: string): void {
  writeSync(1, `${line}\n`);
}

async function saveAndBackUpForever(): Promise<never> {
  const fileSystem = createNodeFileSystem(directory);
  const services = {
    ...createFakeServices(fileSystem, new FakeClock({ timeMs: 0 }), new FakeNetwork().addDevice()),
    crypto: nodeCryptoProvider,
    databaseDriver: createNodeDatabaseDriver(directory),
    fileSystem,
  };
  services.entitlements.setUnlocked(true);
  // The key is passed in, because PBKDF2 would dominate the run time of 100 processes.
  const masterKey = new Uint8Array(Buffer.from(masterKeyHex, 'hex'));
  const keys = { masterKey, pinWrapKey: new Uint8Array(32) };
  const { vault } = await unlockWithKeys<never>(services, async () => keys);
  const opened = await openProfile(vault, getOwnerProfile(vault).id);
  if (opened.status !== 'opened') throw new Error(`openProfile returned ${opened.status}`);
  const template = createRecordValues('bankAccount', { country: 'US', currency: 'USD' });

  for (let index = 0; ; index++) {
    const title = `${runName}-${index}`;
    reportStep('saving');
    const contents = { name: 'note.txt', mimeType: 'text/plain', bytes: Buffer.from(title) };
    const file = await writeTemporaryFile(services.fileSystem, contents);
    const attachments = [await storeAttachment(opened.session, file)];
    await createRecord(opened.session, { ...template, title, attachments });
    reportStep(`saved ${title}`);
    await runDueBackups(vault, { includesOutsideCopy: false });
    reportStep(`backedUp ${title}`);
  }
}

void saveAndBackUpForever();
