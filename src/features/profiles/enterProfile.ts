import { openProfile, type ProfilePinFailure } from '../../core/profiles/openProfile';
import { endSession } from '../../core/profiles/session';
import type { Vault } from '../../core/vault/vault';
import type { RouteTarget } from '../../state/navigation';
import { setPendingRoute } from '../../state/sessionSlice';
import { enterSession } from '../../state/sessionThunks';
import type { AppThunk } from '../../state/store';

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
): AppThunk<Promise<ProfilePinFailure | null>> {
  return async (dispatch, getState) => {
    const { navigatorKey } = getState().session;
    const result = await openProfile(vault, profileId, pin);
    if (result.status !== 'opened') return result;
    const wasLockedMeanwhile = getState().session.navigatorKey !== navigatorKey;
    if (wasLockedMeanwhile) {
      endSession(vault);
      return null;
    }
    if (nextRoute) dispatch(setPendingRoute(nextRoute));
    await dispatch(enterSession(result.session));
    return null;
  };
}
