import { createId } from '../core/crypto/identifiers';
import { setAuthenticationRequest } from './sessionSlice';
import type { AppThunk } from './store';

/**
 * Asks for biometrics or, where they are off or refused, the vault PIN, and resolves whether the
 * user passed. `reason` completes "Use the vault’s PIN to …".
 */
export function authenticateUser(
  reason: string,
  { requiresPin = false } = {},
): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, runtime) => {
    const { navigatorKey } = getState().session;
    const usesBiometrics = !requiresPin && getState().deviceSettings.biometricUnlock === 'on';
    const hasPassed =
      usesBiometrics && (await runtime.services.biometrics.authenticate(`Confirm to ${reason}`));
    if (getState().session.navigatorKey !== navigatorKey) return false;
    if (hasPassed) return true;

    dispatch(finishAuthentication(false));
    return new Promise((resolve) => {
      runtime.resolveAuthentication = resolve;
      dispatch(setAuthenticationRequest({ id: createId(runtime.services.crypto), reason }));
    });
  };
}

export function finishAuthentication(isAuthenticated: boolean): AppThunk {
  return (dispatch, _getState, runtime) => {
    runtime.resolveAuthentication?.(isAuthenticated);
    runtime.resolveAuthentication = null;
    dispatch(setAuthenticationRequest(null));
  };
}
