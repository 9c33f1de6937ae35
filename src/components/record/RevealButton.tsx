import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactNode } from 'react';

import { IconButton } from '../IconButton';
import type { PressHandler } from '../Touchable';

interface RevealButtonProps {
  fieldLabel: string;
  isRevealed: boolean;
  onPress: PressHandler;
}

export function RevealButton({ fieldLabel, isRevealed, onPress }: RevealButtonProps): ReactNode {
  return (
    <IconButton
      variant="plain"
      icon={isRevealed ? EyeOff : Eye}
      label={`${isRevealed ? 'Hide' : 'Show'} ${fieldLabel}`}
      onPress={onPress}
    />
  );
}
