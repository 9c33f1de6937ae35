import type { ReactNode } from 'react';
import { View } from 'react-native';

import { getCountryName } from '../../core/money/countries';
import { formatMoney } from '../../core/money/formatMoney';
import type { RecordValues } from '../../core/records/record';
import { getTemplate } from '../../core/records/templates';
import { createStyles } from '../../theme/createStyles';
import { CategoryIcon } from '../CategoryIcon';
import { useLocale } from '../componentContext';
import { Text } from '../Text';
import { useTitleVariant } from '../useTitleVariant';

function describeRecord(values: RecordValues, locale: string): string {
  const { category, country, value, currency, isLiability } = values;
  const parts = [getTemplate(category).singularName];
  if (country) parts.push(getCountryName(country));
  if (value !== null && currency) {
    parts.push(formatMoney(value, currency, locale) + (isLiability ? ' owed' : ''));
  }
  // The no-break space keeps a separator from starting a line.
  return parts.join('\u00a0· ');
}

export function RecordHeader({ values }: { values: RecordValues }): ReactNode {
  const styles = useStyles();
  const locale = useLocale();
  const titleVariant = useTitleVariant('title');
  return (
    <View style={styles.header}>
      <CategoryIcon category={values.category} size={60} />
      <Text role="heading" variant={titleVariant} isCentered style={styles.title}>
        {values.title}
      </Text>
      <Text variant="secondary" color="textMuted" isCentered>
        {describeRecord(values, locale)}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  header: { alignItems: 'center', gap: 2, paddingBottom: spacing.xs },
  title: { maxWidth: '100%', paddingTop: spacing.sm },
}));
