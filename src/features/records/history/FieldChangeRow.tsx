import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Badge } from '../../../components/Badge';
import { InlineAction } from '../../../components/InlineAction';
import { MASKED_TEXT } from '../../../components/record/listRecordFields';
import { RevealButton } from '../../../components/record/RevealButton';
import { Text } from '../../../components/Text';
import type { PressHandler } from '../../../components/Touchable';
import type { FieldChange, HistoryValue } from '../../../core/records/history';
import { createStyles } from '../../../theme/createStyles';
import { useLayout } from '../../../theme/useLayout';

interface FieldChangeRowProps {
  change: FieldChange;
  isRevealed: boolean;
  onToggleSecret: PressHandler;
  /** Omitted when the profile cannot edit the record. */
  onRestore?: (value: HistoryValue) => Promise<void>;
}

export function FieldChangeRow({
  change,
  isRevealed,
  onToggleSecret,
  onRestore,
}: FieldChangeRowProps): ReactNode {
  const styles = useStyles();
  const { isLargeText } = useLayout();
  const { label, isSecret, oldValue, newValue, isDiscarded } = change;
  const isMasked = isSecret && !isRevealed;
  const lineStyle = isLargeText ? styles.stackedLine : styles.line;
  const textStyle = !isLargeText && styles.fill;
  const getText = ({ text }: HistoryValue): string => (isMasked ? MASKED_TEXT : text);
  const getSpokenText = ({ text }: HistoryValue): string => (isMasked ? 'hidden' : text);

  function renderRestoreAction(value: HistoryValue | null): ReactNode {
    if (!onRestore || !value?.registers) return null;
    return (
      <InlineAction
        label="Put back"
        color="brand"
        accessibilityLabel={`Put back ${label}: ${getSpokenText(value)}`}
        onPress={() => onRestore(value)}
      />
    );
  }

  return (
    <View style={styles.row}>
      <View style={styles.line}>
        <View style={styles.fill}>
          <Text variant="label" color="textMuted">
            {label}
          </Text>
          {newValue ? (
            <Text variant={isSecret ? 'mono' : 'body'} aria-label={getSpokenText(newValue)}>
              {getText(newValue)}
            </Text>
          ) : (
            <Text color="textMuted">Removed</Text>
          )}
        </View>
        {isSecret && (
          <RevealButton fieldLabel={label} isRevealed={isRevealed} onPress={onToggleSecret} />
        )}
      </View>
      {isDiscarded && (
        <View style={lineStyle}>
          <View style={[textStyle, styles.badge]}>
            <Badge tone="warning" label="Another device’s edit was kept" />
          </View>
          {renderRestoreAction(newValue)}
        </View>
      )}
      {oldValue && (
        <View style={lineStyle}>
          <Text
            variant="callout"
            color="textMuted"
            style={textStyle}
            aria-label={`Was ${getSpokenText(oldValue)}`}
          >
            Was{' '}
            <Text variant={isSecret ? 'mono' : 'callout'} color="textBody">
              {getText(oldValue)}
            </Text>
          </Text>
          {renderRestoreAction(oldValue)}
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  row: { minHeight: sizes.row, gap: 2, paddingHorizontal: sizes.cardPadding, paddingVertical: 10 },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  stackedLine: { alignItems: 'flex-start' },
  fill: { flex: 1 },
  badge: { alignItems: 'flex-start' },
}));
