import Slider from '@react-native-community/slider';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '../../../components/Card';
import { Chip, ChipRow } from '../../../components/Chip';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { useToast } from '../../../components/toast/useToast';
import { ToggleRow } from '../../../components/ToggleRow';
import {
  MAX_PASSWORD_LENGTH,
  MIN_PASSWORD_LENGTH,
  type CharacterSetId,
} from '../../../core/passwords/passwordOptions';
import { createStyles } from '../../../theme/createStyles';
import { useTheme } from '../../../theme/ThemeProvider';
import { PasswordCard } from './PasswordCard';
import type { PasswordGenerator } from './usePasswordGenerator';

const CHARACTER_SETS: { id: CharacterSetId; label: string; name: string }[] = [
  { id: 'uppercase', label: 'A–Z', name: 'Capital letters' },
  { id: 'lowercase', label: 'a–z', name: 'Small letters' },
  { id: 'digits', label: '0–9', name: 'Digits' },
  { id: 'symbols', label: '!#$%', name: 'Symbols' },
];

export function GeneratorControls({ generator }: { generator: PasswordGenerator }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { showToast } = useToast();
  const { options, regeneratePassword } = generator;
  const { length, characterSets } = options;

  function toggleSet(setId: CharacterSetId): void {
    const others = characterSets.filter((id) => id !== setId);
    if (others.length === 0) return showToast({ message: 'Keep at least one kind of character.' });
    regeneratePassword({
      characterSets: characterSets.includes(setId) ? others : [...others, setId],
    });
  }

  return (
    <>
      <PasswordCard generator={generator} />
      <Card>
        <View style={styles.group}>
          <View style={[styles.row, styles.lengthRow]}>
            <Text>Length</Text>
            <Text variant="bodyStrong" isTabular aria-live="polite">
              {length} characters
            </Text>
          </View>
          <View style={styles.row}>
            <IconButton
              icon={Minus}
              label="Shorter"
              isDisabled={length === MIN_PASSWORD_LENGTH}
              onPress={() => regeneratePassword({ length: length - 1 })}
            />
            <Slider
              accessibilityLabel="Length"
              minimumValue={MIN_PASSWORD_LENGTH}
              maximumValue={MAX_PASSWORD_LENGTH}
              step={1}
              value={length}
              onValueChange={(value) => regeneratePassword({ length: Math.round(value) })}
              minimumTrackTintColor={colors.brand}
              maximumTrackTintColor={colors.outline}
              thumbTintColor={colors.brand}
              style={styles.slider}
            />
            <IconButton
              icon={Plus}
              label="Longer"
              isDisabled={length === MAX_PASSWORD_LENGTH}
              onPress={() => regeneratePassword({ length: length + 1 })}
            />
          </View>
        </View>
        <View style={styles.group}>
          <Text>Characters</Text>
          <ChipRow isWrapping>
            {CHARACTER_SETS.map(({ id, label, name }) => (
              <Chip
                key={id}
                label={label}
                accessibilityLabel={name}
                isSelected={characterSets.includes(id)}
                onPress={() => toggleSet(id)}
              />
            ))}
          </ChipRow>
        </View>
        <ToggleRow
          title="Avoid look-alikes"
          subtitle="No zero or one, capital O or I, or small L"
          isOn={options.excludesAmbiguous === true}
          onChange={(excludesAmbiguous) => regeneratePassword({ excludesAmbiguous })}
        />
      </Card>
    </>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  group: { gap: spacing.xs, paddingHorizontal: sizes.cardPadding, paddingVertical: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  lengthRow: { flexWrap: 'wrap', justifyContent: 'space-between', rowGap: 0 },
  slider: { flex: 1, height: sizes.touchTarget },
}));
