import type { LucideIcon } from 'lucide-react-native';
import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import ScanFace from 'lucide-react-native/icons/scan-face';
import { Platform } from 'react-native';

import type { BiometricType } from '../core/services/biometrics';

/** `name` fits inside a sentence: "Use Face ID", "Use fingerprint unlock". */
export function getBiometricLabel(type: BiometricType): { name: string; icon: LucideIcon } {
  const isApple = Platform.OS === 'ios';
  return type === 'face'
    ? { name: isApple ? 'Face ID' : 'face unlock', icon: ScanFace }
    : { name: isApple ? 'Touch ID' : 'fingerprint unlock', icon: FingerprintPattern };
}
