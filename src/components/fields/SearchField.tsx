import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '../../theme/createStyles';
import { useLayout } from '../../theme/useLayout';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Input, VERBATIM_INPUT_PROPS } from './Input';

interface SearchFieldProps {
  /** Also the placeholder. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
}

export function SearchField({ label, ...inputProps }: SearchFieldProps): ReactNode {
  const styles = useStyles();
  const { isTextCramped } = useLayout();
  return (
    <View style={styles.field}>
      <Icon icon={Search} size={18} color="textMuted" />
      <Input
        {...VERBATIM_INPUT_PROPS}
        {...inputProps}
        role="searchbox"
        aria-label={label}
        placeholder={isTextCramped ? 'Search' : label}
        returnKeyType="search"
        style={styles.input}
      />
      {inputProps.value !== '' && (
        <IconButton
          variant="plain"
          icon={X}
          color="textMuted"
          label="Clear search"
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: sizes.cardPadding,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceVariant,
  },
  input: { flex: 1, minHeight: sizes.touchTarget },
}));
