import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AmountText } from '../../components/AmountText';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { useLocale } from '../../components/componentContext';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { formatMoney } from '../../core/money/formatMoney';
import { createStyles } from '../../theme/createStyles';
import { useLayout } from '../../theme/useLayout';
import type { Breakdown } from './createBreakdown';

const MAX_LARGE_TEXT_LENGTH = 16;

export function BreakdownSummary({
  breakdown,
  currency,
}: {
  breakdown: Breakdown;
  currency: string;
}): ReactNode {
  const { text, rating, terms, explanation } = breakdown;
  const styles = useStyles();
  const locale = useLocale();
  const isCompact = useLayout().isLargeText || text.length > MAX_LARGE_TEXT_LENGTH;
  return (
    <Card>
      <View style={styles.block}>
        <View style={styles.headline}>
          <AmountText variant={isCompact ? 'heading' : 'flowTitle'} style={styles.figure}>
            {text}
          </AmountText>
          {rating && <Badge {...rating.badge} />}
        </View>
        <Text variant="callout" color="textBody">
          {explanation}
        </Text>
      </View>
      {terms.map(({ label, amount }) => (
        <Row key={label} title={label} trailingText={formatMoney(amount, currency, locale)} />
      ))}
    </Card>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  block: { gap: spacing.sm, padding: sizes.cardPadding },
  headline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  figure: { maxWidth: '100%' },
}));
