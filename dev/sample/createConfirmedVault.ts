import { splitRecoveryCode } from '../../src/core/crypto/recoveryCode';
import type { Session } from '../../src/core/profiles/session';
import type { Services } from '../../src/core/services';
import { createVault, type NewVault } from '../../src/core/vault/createVault';
import { confirmKit, readPendingKit } from '../../src/core/vault/emergencyKit';
import { ACCENT_COLORS } from '../../src/theme/colors';
import { TEST_PIN } from '../testPin';

export interface ConfirmedVault {
  /** The owner's open session. */
  session: Session;
  recoveryCode: string;
}

/** Does what onboarding does: creates Maya's vault and types her Emergency Kit back. */
export async function createConfirmedVault(
  services: Services,
  overrides: Partial<NewVault> = {},
): Promise<ConfirmedVault> {
  const session = await createVault(services, {
    pin: TEST_PIN,
    ownerName: 'Maya',
    ownerColor: ACCENT_COLORS.indigo,
    preferredCurrency: 'USD',
    ...overrides,
  });
  const { code, checkGroupIndexes } = (await readPendingKit(session))!;
  const groups = splitRecoveryCode(code);
  await confirmKit(session, [groups[checkGroupIndexes[0]]!, groups[checkGroupIndexes[1]]!]);
  return { session, recoveryCode: code };
}
