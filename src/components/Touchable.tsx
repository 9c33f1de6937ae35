import { useContext, useRef, type ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';

import { OPACITIES } from '../theme/metrics';
import { ActivityContext, InertContext, PressedControlContext } from './componentContext';
import { useExclusiveHandler } from './useExclusiveHandler';

/**
 * If it returns a promise, the control ignores further presses until the promise settles, and
 * shows a rejection in an error toast.
 */
export type PressHandler = () => unknown;

export interface Action {
  label: string;
  onPress: PressHandler;
}

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: PressHandler;
  style?: StyleProp<ViewStyle>;
  /** Replaces the default feedback, which is a lower opacity. */
  pressedStyle?: StyleProp<ViewStyle>;
}

/** The base of every control: the button role, press feedback and double-tap protection. */
export function Touchable({
  onPress,
  style,
  pressedStyle = styles.pressed,
  role = 'button',
  disabled,
  ...pressableProps
}: TouchableProps): ReactNode {
  const recordActivity = useContext(ActivityContext);
  const recordPressedControl = useContext(PressedControlContext);
  const controlRef = useRef<View>(null);
  const isInert = useContext(InertContext);
  const handlePress = useExclusiveHandler(() => {
    // A keyboard or a screen reader presses without a touch.
    recordActivity();
    recordPressedControl(controlRef);
    return onPress();
  });

  return (
    <Pressable
      {...pressableProps}
      ref={controlRef}
      role={role}
      disabled={isInert || Boolean(disabled)}
      focusable={!isInert}
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && pressedStyle]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: OPACITIES.pressed } });
