import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';

import { authenticateUser } from './authentication';
import { useAppDispatch, useServices } from './hooks';
import { useAppNavigation } from './navigation';
import { useCopyText } from './useCopyText';

export interface SecretAccess {
  revealedKeys: readonly string[];
  /** Masks the value, or reveals it after authentication. */
  toggleSecret: (key: string) => Promise<void>;
  /** Resolves whether the user has passed during this visit. `reason` completes "Confirm to …". */
  requestAccess: (reason: string) => Promise<boolean>;
  copyText: ReturnType<typeof useCopyText>;
}

/** One authentication serves the screen until it loses focus or the app enters the background. */
export function useSecretAccess(): SecretAccess {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { appLifecycle } = useServices();
  const copyText = useCopyText();
  const isAuthenticatedRef = useRef(false);
  const [revealedKeys, setRevealedKeys] = useState<readonly string[]>([]);

  useFocusEffect(
    useCallback(() => {
      function revokeAccess(): void {
        isAuthenticatedRef.current = false;
        setRevealedKeys([]);
      }
      // The biometric prompt itself makes the app inactive, so only `background` revokes access.
      const removeListener = appLifecycle.addAppStateListener(() => {
        if (appLifecycle.getAppState() === 'background') revokeAccess();
      });
      return () => {
        removeListener();
        revokeAccess();
      };
    }, [appLifecycle]),
  );

  async function requestAccess(reason: string): Promise<boolean> {
    if (isAuthenticatedRef.current) return true;
    const hasPassed = await dispatch(authenticateUser(reason));
    isAuthenticatedRef.current = hasPassed && navigation.isFocused();
    return isAuthenticatedRef.current;
  }

  async function toggleSecret(key: string): Promise<void> {
    if (revealedKeys.includes(key)) {
      setRevealedKeys((keys) => keys.filter((revealedKey) => revealedKey !== key));
    } else if (await requestAccess('show hidden details')) {
      setRevealedKeys((keys) => [...keys, key]);
    }
  }

  return { revealedKeys, toggleSecret, requestAccess, copyText };
}
