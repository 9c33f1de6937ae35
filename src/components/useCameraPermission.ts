import { useEffect, useRef, useState } from 'react';

import type { Services } from '../core/services';

export type CameraServices = Pick<Services, 'appLifecycle' | 'cameraPermission' | 'device'>;

interface CameraAccess {
  permission: 'pending' | 'granted' | 'denied';
  /** Opens the system settings, and checks the permission again when the app returns. */
  openSettings: () => Promise<void>;
}

/** Asks for the camera when the component mounts. */
export function useCameraPermission(services: CameraServices): CameraAccess {
  const { appLifecycle, cameraPermission, device } = services;
  const [permission, setPermission] = useState<CameraAccess['permission']>('pending');
  const isInSettingsRef = useRef(false);

  useEffect(() => {
    function requestPermission(): void {
      isInSettingsRef.current = false;
      cameraPermission.requestPermission().then(
        (isGranted) => setPermission(isGranted ? 'granted' : 'denied'),
        () => setPermission('denied'),
      );
    }
    requestPermission();
    // Android's own prompt also ends in `active`, so asking on every return would loop.
    return appLifecycle.addAppStateListener((state) => {
      if (state === 'active' && isInSettingsRef.current) requestPermission();
    });
  }, [appLifecycle, cameraPermission]);

  return {
    permission,
    openSettings() {
      isInSettingsRef.current = true;
      return device.openSystemSettings();
    },
  };
}
