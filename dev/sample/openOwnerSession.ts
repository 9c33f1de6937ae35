import { openProfile } from '../../src/core/profiles/openProfile';
import { getOwnerProfile } from '../../src/core/profiles/profile';
import type { Session } from '../../src/core/profiles/session';
import type { Services } from '../../src/core/services';
import { unlockWithPin } from '../../src/core/vault/unlockVault';
import { TEST_PIN } from '../testPin';

/** Unlocks the vault and opens the owner's profile, or throws. */
export async function openOwnerSession(
  services: Services,
  { pin = TEST_PIN, profilePin = '' } = {},
): Promise<Session> {
  const unlocked = await unlockWithPin(services, pin);
  if (unlocked.status !== 'unlocked') throw new Error(`unlockWithPin returned ${unlocked.status}`);
  const opened = await openProfile(unlocked.vault, getOwnerProfile(unlocked.vault).id, profilePin);
  if (opened.status !== 'opened') throw new Error(`openProfile returned ${opened.status}`);
  return opened.session;
}
