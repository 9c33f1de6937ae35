import { useRef, useState, type ReactNode } from 'react';
import { View, type TextInput } from 'react-native';

import {
  isValidRecoveryGroup,
  RECOVERY_GROUP_COUNT,
  RECOVERY_GROUP_LENGTH,
  splitRecoveryCode,
} from '../../core/crypto/recoveryCode';
import { createStyles } from '../../theme/createStyles';
import { RecoveryGroupCell, RecoveryGroupLayout } from '../RecoveryCodeGrid';
import { FieldMessage } from './FieldMessage';
import { Input, VERBATIM_INPUT_PROPS } from './Input';

const ALL_GROUP_INDEXES = Array.from({ length: RECOVERY_GROUP_COUNT }, (_, index) => index);

interface RecoveryCodeInputProps {
  /** The text of each group by index. It starts as an empty array. */
  groups: readonly string[];
  onChange: (groups: string[]) => void;
  /** The groups to ask for; all by default. */
  groupIndexes?: readonly number[];
  /** Shown when no group has a typo, such as for a code of another vault. */
  error?: string;
  autoFocus?: boolean;
}

function hasTypo(group: string, groupIndex: number): boolean {
  return group.length === RECOVERY_GROUP_LENGTH && !isValidRecoveryGroup(group, groupIndex);
}

export function RecoveryCodeInput({
  groups,
  onChange,
  groupIndexes = ALL_GROUP_INDEXES,
  error,
  autoFocus,
}: RecoveryCodeInputProps): ReactNode {
  const styles = useStyles();
  const inputsRef = useRef<(TextInput | null)[]>([]);
  const [focusedIndex, setFocusedIndex] = useState<number | null>(null);
  const getGroup = (groupIndex: number): string => groups[groupIndex] ?? '';
  const typoIndex = groupIndexes.find((index) => hasTypo(getGroup(index), index));

  function focusGroup(groupIndex: number | undefined): void {
    if (groupIndex !== undefined) inputsRef.current[groupIndex]?.focus();
  }

  function changeGroup(groupIndex: number, text: string): void {
    const previousText = getGroup(groupIndex);
    const isPaste = text.length > previousText.length + 1;
    const parsedGroups = splitRecoveryCode(text);
    const isWholeCode = parsedGroups.length >= RECOVERY_GROUP_COUNT;
    // A paste lands beside the group's previous text, which is not part of the pasted code.
    const hasLeftover = parsedGroups.length > RECOVERY_GROUP_COUNT;
    const enteredGroups = hasLeftover
      ? splitRecoveryCode(text.replace(previousText, ''))
      : parsedGroups;
    const startIndex = isWholeCode ? 0 : groupIndex;
    const endIndex = startIndex + (isPaste ? Math.max(enteredGroups.length, 1) : 1);

    const nextGroups = ALL_GROUP_INDEXES.map((index) =>
      index >= startIndex && index < endIndex
        ? (enteredGroups[index - startIndex] ?? '')
        : getGroup(index),
    );
    onChange(nextGroups);

    const isIncomplete = (index: number): boolean =>
      nextGroups[index]?.length !== RECOVERY_GROUP_LENGTH;
    focusGroup(groupIndexes.find((index) => index >= groupIndex && isIncomplete(index)));
  }

  return (
    <View style={styles.container}>
      <RecoveryGroupLayout>
        {groupIndexes.map((groupIndex, inputIndex) => (
          <RecoveryGroupCell
            key={groupIndex}
            groupIndex={groupIndex}
            style={[
              styles.cell,
              groupIndex === focusedIndex && styles.focused,
              hasTypo(getGroup(groupIndex), groupIndex) && styles.invalid,
            ]}
          >
            <Input
              {...VERBATIM_INPUT_PROPS}
              ref={(input) => {
                inputsRef.current[groupIndex] = input;
              }}
              aria-label={`Group ${groupIndex + 1}`}
              variant="code"
              value={getGroup(groupIndex)}
              autoCapitalize="characters"
              autoFocus={autoFocus && inputIndex === 0}
              onChangeText={(text) => changeGroup(groupIndex, text)}
              onKeyPress={({ nativeEvent }) => {
                if (nativeEvent.key === 'Backspace' && getGroup(groupIndex) === '') {
                  focusGroup(groupIndexes[inputIndex - 1]);
                }
              }}
              onFocus={() => setFocusedIndex(groupIndex)}
              onBlur={() => setFocusedIndex((index) => (index === groupIndex ? null : index))}
              style={styles.input}
            />
          </RecoveryGroupCell>
        ))}
      </RecoveryGroupLayout>
      <FieldMessage
        error={
          typoIndex === undefined
            ? error
            : `Group ${typoIndex + 1} has a typo. Check it against the kit.`
        }
      />
    </View>
  );
}

const useStyles = createStyles(({ colors, sizes }) => ({
  container: { gap: sizes.cardGap },
  cell: { paddingEnd: 0, borderWidth: 1, borderColor: colors.outline },
  focused: { borderColor: colors.brand, boxShadow: `0 0 0 1px ${colors.brand}` },
  invalid: {
    borderColor: colors.danger,
    backgroundColor: colors.dangerTint,
    boxShadow: `0 0 0 1px ${colors.danger}`,
  },
  input: { flex: 1, minHeight: 48 },
}));
