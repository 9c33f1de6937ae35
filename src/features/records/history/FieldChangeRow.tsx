import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Badge } from '../../../components/Badge';
import { InlineAction } from '../../../components/InlineAction';
import { MASKED_TEXT } from '../../../core/records/listRecordFields';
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

  function renderRestoreAction(value: HistoryValue | null, actionLabel: string): ReactNode {
    if (!onRestore || !value?.registers) return null;
    return (
      <InlineAction
        label={actionLabel}
        color="brand"
        accessibilityLabel={`${actionLabel}, ${label}: ${getSpokenText(value)}`}
        onPress={() => onRestore(value)}
      />
    );
  }

  return (
    <View style={styles.row}>
      <View style={lineStyle}>
        <View style={[styles.texts, textStyle]}>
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
          {oldValue && (
            <Text variant="callout" color="textMuted" aria-label={`Was ${getSpokenText(oldValue)}`}>
              Was{' '}
              <Text variant={isSecret ? 'mono' : 'callout'} color="textBody">
                {getText(oldValue)}
              </Text>
            </Text>
          )}
        </View>
        <View style={styles.controls}>
          {isSecret && (
            <RevealButton fieldLabel={label} isRevealed={isRevealed} onPress={onToggleSecret} />
          )}
          {renderRestoreAction(oldValue, 'Put back')}
        </View>
      </View>
      {isDiscarded && (
        <View style={lineStyle}>
          <View style={[styles.badge, textStyle]}>
            <Badge tone="warning" label="Another device’s edit was kept" />
          </View>
          <View style={styles.controls}>{renderRestoreAction(newValue, 'Use this edit')}</View>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  row: { minHeight: sizes.row, paddingHorizontal: sizes.cardPadding },
  line: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.md },
  stackedLine: { alignItems: 'flex-start' },
  fill: { flex: 1 },
  texts: { maxWidth: '100%', paddingVertical: 10 },
  controls: { flexDirection: 'row', alignSelf: 'flex-end', alignItems: 'center', gap: spacing.lg },
  badge: { alignItems: 'flex-start', paddingBottom: spacing.md },
}));
