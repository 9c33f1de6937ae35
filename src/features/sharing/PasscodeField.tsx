import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';

import { ValueField } from '../../components/fields/ValueField';
import { IconButton } from '../../components/IconButton';
import { RevealButton } from '../../components/record/RevealButton';
import { useCopyWithToast } from '../../components/record/useCopyWithToast';
import type { PressHandler } from '../../components/Touchable';
import { formatPasscode } from '../../core/sharing/passcode';
import { useCopyText } from '../../state/useCopyText';

interface PasscodeFieldProps {
  passcode: string;
  isRevealed: boolean;
  onToggle: PressHandler;
}

export function PasscodeField({ passcode, isRevealed, onToggle }: PasscodeFieldProps): ReactNode {
  const copyWithToast = useCopyWithToast(useCopyText());
  const text = formatPasscode(passcode);
  return (
    <ValueField
      label="Passcode"
      value={isRevealed ? text : '•••• •••• ••••'}
      accessibilityLabel={isRevealed ? undefined : 'Hidden'}
      isMono
      trailing={
        <>
          {isRevealed && (
            <IconButton
              variant="plain"
              icon={Copy}
              label="Copy passcode"
              onPress={() => copyWithToast('Passcode', text, { isSecret: true })}
            />
          )}
          <RevealButton fieldLabel="passcode" isRevealed={isRevealed} onPress={onToggle} />
        </>
      }
    />
  );
}
