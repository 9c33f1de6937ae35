import { openProfile, type ProfilePinFailure } from '../../core/profiles/openProfile';
import { endSession } from '../../core/profiles/session';
import type { ProgressListener } from '../../core/progress';
import type { Vault } from '../../core/vault/vault';
import type { RouteTarget } from '../../state/navigation';
import { setPendingRoute } from '../../state/sessionSlice';
import { showVault } from '../../state/sessionThunks';
import type { AppThunk } from '../../state/store';
import { readUnlockedStatus, runOpeningExclusive } from '../../state/unlockThunks';

interface ProfileEntry {
  profileId: string;
  pin?: string;
  /** Set only once the profile is open, so that it never opens in another profile. */
  nextRoute: RouteTarget | null;
}

/** Opens a profile from the picker. Resolves null unless the PIN was refused. */
export function enterProfile(
  vault: Vault,
  { profileId, pin, nextRoute }: ProfileEntry,
  onProgress: ProgressListener,
): AppThunk<Promise<ProfilePinFailure | null>> {
  return (dispatch) =>
    dispatch(
      runOpeningExclusive(async (hasScreenClosed) => {
        const result = await openProfile(vault, profileId, pin, onProgress);
        if (result.status !== 'opened') return result;
        const status = await readUnlockedStatus(vault).catch((error: unknown) => {
          endSession(vault);
          throw error;
        });
        if (hasScreenClosed()) {
          endSession(vault);
          return null;
        }
        dispatch(showVault(vault, status));
        if (nextRoute) dispatch(setPendingRoute(nextRoute));
        return null;
      }),
    );
}
