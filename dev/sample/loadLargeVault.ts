import { refreshRates } from '../../src/core/money/rateStore';
import { writeRecords } from '../../src/core/records/recordStore';
import { toCalendarDate } from '../../src/core/schedule/calendarDate';
import type { Services } from '../../src/core/services';
import { lockVault } from '../../src/core/vault/vault';
import { createConfirmedVault } from './createConfirmedVault';
import { generateRecords } from './generateRecords';

/** Creates a vault of generated records, locked under `TEST_PIN`. The purchase must be unlocked. */
export async function loadLargeVault(
  services: Services,
  recordCount: number,
  seed = 1,
): Promise<{ recoveryCode: string }> {
  const records = generateRecords(recordCount, seed, toCalendarDate(services.clock.getTimeMs()));
  const { session, recoveryCode } = await createConfirmedVault(services);
  await writeRecords(session, (writer) => writer.createRecords(records));
  await refreshRates(session.vault, null);
  await lockVault(session.vault);
  return { recoveryCode };
}
