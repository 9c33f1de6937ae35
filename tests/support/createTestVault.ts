import { cpSync } from 'node:fs';

import { createConfirmedVault } from '../../dev/sample/createConfirmedVault';
import { openOwnerSession } from '../../dev/sample/openOwnerSession';
import type { Session } from '../../src/core/profiles/session';
import type { RecordValues } from '../../src/core/records/record';
import { createRecord } from '../../src/core/records/recordStore';
import { createRecordValues } from '../../src/core/records/templates';
import { getDayOfMonth } from '../../src/core/schedule/calendarDate';
import type { NewVault } from '../../src/core/vault/createVault';
import {
  createTestServices,
  type TestServices,
  type TestServicesOptions,
} from './createTestServices';

export type TestRecord = Partial<RecordValues>;

export interface TestVaultOptions extends TestServicesOptions, Partial<NewVault> {
  records?: TestRecord[];
  /** False applies the free limits. */
  isPurchased?: boolean;
}

/** A US bank account unless `overrides` say otherwise. */
export function createTestRecordValues(overrides: TestRecord = {}): RecordValues {
  const { category = 'bankAccount', dueDate } = overrides;
  return {
    ...createRecordValues(category, { country: 'US', currency: 'USD' }),
    title: 'Test record',
    anchorDay: dueDate ? getDayOfMonth(dueDate) : null,
    ...overrides,
  };
}

/** A device with an unlocked vault, a confirmed kit and the owner's profile open. */
export async function createTestVault({
  records = [],
  isPurchased = true,
  timeMs,
  network,
  ...newVault
}: TestVaultOptions = {}) {
  const services = createTestServices({ timeMs, network });
  services.entitlements.setUnlocked(isPurchased);
  const { session, recoveryCode } = await createConfirmedVault(services, newVault);
  const recordIds: string[] = [];
  for (const record of records) {
    recordIds.push(await createRecord(session, createTestRecordValues(record)));
  }
  return { services, session, vault: session.vault, recoveryCode, recordIds };
}

/** Restarts the process and returns a new owner session, which reads only what was stored. */
export async function reopenTestVault(
  services: TestServices,
  pins?: { pin?: string; profilePin?: string },
): Promise<Session> {
  await services.restartProcess();
  return openOwnerSession(services, pins);
}

/**
 * Copies a device's storage, identity included, and opens the owner's profile on the copy. It
 * derives no key, so it is the quick `setUp` for `failEachWrite`.
 */
export async function cloneTestVault(source: TestServices) {
  const services = createTestServices({ timeMs: source.clock.getTimeMs() });
  cpSync(source.rootDirectory, services.rootDirectory, { recursive: true });
  for (const name of ['keystore', 'settingsStore'] as const) {
    const { items } = source[name];
    for (const key of items.keys()) services[name].items.set(key, items.get(key)!);
  }
  services.entitlements.setUnlocked(await source.entitlements.isUnlocked());
  const session = await openOwnerSession(services);
  return { services, session, vault: session.vault };
}
