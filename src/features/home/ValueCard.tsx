import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { AmountText } from '../../components/AmountText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { useLocale } from '../../components/componentContext';
import { PUNCTUATED_NUMBER } from '../../components/fields/keyboards';
import { Text } from '../../components/Text';
import { useToast } from '../../components/toast/useToast';
import { formatMoney } from '../../core/money/formatMoney';
import type { VaultRecord } from '../../core/records/record';
import { patchRecord } from '../../core/records/recordStore';
import { getTemplate } from '../../core/records/templates';
import { formatTimeAgo } from '../../core/schedule/formatDate';
import { useSession } from '../../state/hooks';
import { useAppNavigation } from '../../state/navigation';
import { useNow } from '../../state/useNow';
import { useConverter } from '../../state/useRates';
import { usePermission, useVaultSettings } from '../../state/vaultHooks';
import { createStyles } from '../../theme/createStyles';
import { AmountSheet } from './AmountSheet';

export function ValueCard({ record }: { record: VaultRecord }): ReactNode {
  const { id, value, valueUpdatedAt } = record;
  const styles = useStyles();
  const session = useSession();
  const navigation = useAppNavigation();
  const locale = useLocale();
  const nowMs = useNow();
  const converter = useConverter();
  const { showToast } = useToast();
  const { preferredCurrency } = useVaultSettings();
  const canEdit = usePermission('canEdit') && record.deletedAt === null;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { valueLabel } = getTemplate(record.category);
  if (!valueLabel || (value === null && !canEdit)) return null;

  const currency = record.currency ?? preferredCurrency;
  const isForeign = value !== null && currency !== preferredCurrency;
  const converted = isForeign ? converter?.convert(value, currency) : undefined;
  const details = [
    converted && formatMoney(converted, preferredCurrency, locale),
    value !== null && valueUpdatedAt !== null && `Updated ${formatTimeAgo(valueUpdatedAt, nowMs)}`,
  ].filter((detail) => typeof detail === 'string');
  const actionLabel = value === null ? 'Add' : 'Update';

  function undoUpdate(): Promise<unknown> {
    return patchRecord(session, id, { value, valueUpdatedAt });
  }

  async function saveValue(amount: string): Promise<void> {
    const savedAt = session.vault.services.clock.getTimeMs();
    await patchRecord(session, id, { value: amount, currency, valueUpdatedAt: savedAt });
    showToast({
      message: `${valueLabel} ${amount === value ? 'confirmed' : 'updated'}`,
      tone: 'success',
      action: { label: 'Undo', onPress: undoUpdate },
    });
  }

  return (
    <>
      <Card isPadded style={styles.card}>
        <View accessible style={styles.texts}>
          <Text variant="label" color="textMuted">
            {valueLabel}
          </Text>
          {value === null ? (
            <Text color="textMuted">Not entered yet</Text>
          ) : (
            <AmountText variant="heading">{formatMoney(value, currency, locale)}</AmountText>
          )}
          {details.length > 0 && (
            <Text variant="secondary" color="textMuted">
              {details.join(' · ')}
            </Text>
          )}
        </View>
        {canEdit && (
          <Button
            label={actionLabel}
            accessibilityLabel={`${actionLabel} ${valueLabel.toLowerCase()}`}
            variant="tonal"
            isCompact
            onPress={() => setIsSheetOpen(true)}
          />
        )}
      </Card>
      {converted === null && (
        <Banner
          tone="warning"
          message={`Left out of your totals: there is no rate for ${currency}.`}
          action={{ label: 'Set rate', onPress: () => navigation.navigate('Rates', { currency }) }}
        />
      )}
      <AmountSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={record.title}
        label={`${valueLabel} in ${currency}`}
        initialAmount={value}
        keyboardType={PUNCTUATED_NUMBER.keyboardType}
        describeAmount={(amount) => formatMoney(amount, currency, locale)}
        unchangedLabel={value === null ? 'Save' : 'Confirm unchanged'}
        onSave={saveValue}
      />
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingVertical: spacing.md,
  },
  texts: { flexGrow: 1, maxWidth: '100%', gap: 1 },
}));
