import { useContext, useRef, useState, type ReactNode } from 'react';
import { Pressable, TextInput, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { PIN_LENGTH } from '../core/crypto/keySlots';
import { createStyles } from '../theme/createStyles';
import { InertContext, useHaptics } from './componentContext';
import { INERT_INPUT_PROPS } from './fields/Input';
import { PinKeys, type BiometricKey } from './PinKeys';
import { useErrorToast } from './toast/useErrorToast';

const SHAKE_OFFSETS = [-12, 10, -8, 5, 0];
const SHAKE_STEP_MS = 56;

interface PinPadProps {
  /**
   * Receives a complete PIN and returns whether it was accepted; false shakes the dots. The keys
   * are disabled until it settles, and the entry is then cleared.
   */
  onComplete: (pin: string) => boolean | Promise<boolean>;
  biometricKey?: BiometricKey;
  isDisabled?: boolean;
  /** Shown under the dots, such as a warning. */
  children?: ReactNode;
}

export function PinPad({ onComplete, biometricKey, isDisabled, children }: PinPadProps): ReactNode {
  const styles = useStyles();
  const haptics = useHaptics();
  const showError = useErrorToast();
  const isInert = useContext(InertContext);
  const inputRef = useRef<TextInput>(null);
  const [pin, setPin] = useState('');
  const shakeOffset = useSharedValue(0);
  const shake = useAnimatedStyle(() => ({ transform: [{ translateX: shakeOffset.get() }] }));
  const isBlocked = isDisabled === true || pin.length === PIN_LENGTH;

  async function submitPin(completePin: string): Promise<void> {
    try {
      if (await onComplete(completePin)) return;
      haptics.playFeedback('error');
      const steps = SHAKE_OFFSETS.map((offset) => withTiming(offset, { duration: SHAKE_STEP_MS }));
      shakeOffset.set(withSequence(...steps));
    } finally {
      setPin('');
    }
  }

  function changePin(text: string): void {
    if (isBlocked) return;
    const digits = text.replace(/\D/g, '').slice(0, PIN_LENGTH);
    setPin(digits);
    if (digits.length === PIN_LENGTH) submitPin(digits).catch(showError);
  }

  function focusInput(): void {
    inputRef.current?.focus();
  }

  function handleKey(text: string): void {
    haptics.playFeedback('selection');
    focusInput();
    changePin(text);
  }

  return (
    <Pressable accessible={false} tabIndex={-1} onPress={focusInput} style={styles.pad}>
      <View style={styles.status}>
        <Animated.View
          accessible
          aria-live="polite"
          aria-label={`${pin.length} of ${PIN_LENGTH} digits entered`}
          style={[styles.dots, shake]}
        >
          {Array.from({ length: PIN_LENGTH }, (_, index) => (
            <View key={index} style={[styles.dot, index < pin.length && styles.filledDot]} />
          ))}
        </Animated.View>
        {/* Receives the digits of a hardware keyboard. */}
        <TextInput
          ref={inputRef}
          aria-label="PIN"
          value={pin}
          onChangeText={changePin}
          autoFocus
          showSoftInputOnFocus={false}
          secureTextEntry
          caretHidden
          contextMenuHidden
          inputMode="numeric"
          autoComplete="off"
          importantForAutofill="no"
          submitBehavior="submit"
          {...(isInert && INERT_INPUT_PROPS)}
          style={styles.hiddenInput}
        />
        {children}
      </View>
      <PinKeys
        isDisabled={isBlocked}
        biometricKey={biometricKey}
        onDigit={(digit) => handleKey(pin + digit)}
        onDelete={() => handleKey(pin.slice(0, -1))}
      />
    </Pressable>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  pad: { flexGrow: 1, justifyContent: 'space-between', gap: spacing.md },
  status: { gap: spacing.sm },
  dots: { flexDirection: 'row', alignSelf: 'center', gap: spacing.lg, paddingVertical: spacing.md },
  dot: { width: 14, height: 14, borderRadius: 7, borderWidth: 1.5, borderColor: colors.outline },
  filledDot: { borderColor: colors.text, backgroundColor: colors.text },
  hiddenInput: { position: 'absolute', width: 1, height: 1, opacity: 0 },
}));
