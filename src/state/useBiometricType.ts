import { useCallback } from 'react';

import type { BiometricType } from '../core/services/biometrics';
import { useServices } from './hooks';
import { useQuery } from './useQuery';

/** Null while it loads, and on a device without enrolled biometrics. */
export function useBiometricType(): BiometricType | null {
  const { biometrics } = useServices();
  const loadType = useCallback(() => biometrics.getBiometricType(), [biometrics]);
  return useQuery(loadType).data ?? null;
}
