import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';

import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { FieldFrame, type FieldProps } from './FieldFrame';

interface PickerFieldProps extends FieldProps {
  /** Undefined shows `placeholder`. */
  valueLabel: string | undefined;
  placeholder?: string;
  /** Replaces the chevron. */
  trailing?: ReactNode;
  onPress: () => void;
}

/** A field that opens a picker when it is pressed. */
export function PickerField({
  valueLabel,
  placeholder = 'Choose',
  trailing,
  onPress,
  ...frameProps
}: PickerFieldProps): ReactNode {
  const text = valueLabel ?? placeholder;
  return (
    <Touchable
      aria-label={`${frameProps.label}, ${text}`}
      accessibilityHint={frameProps.error}
      onPress={onPress}
    >
      <FieldFrame
        {...frameProps}
        trailing={trailing || <Icon icon={ChevronDown} size={18} color="textMuted" />}
      >
        <Text color={valueLabel === undefined ? 'textMuted' : 'text'}>{text}</Text>
      </FieldFrame>
    </Touchable>
  );
}
