import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatDateParts } from '../core/schedule/formatDate';
import type { CalendarDate } from '../core/schedule/types';
import { SPACING } from '../theme/metrics';
import { useLayout } from '../theme/useLayout';
import { useLocale } from './componentContext';
import { Text } from './Text';

/** The month above the day, as a row's `leading`. */
export function DateBlock({ date }: { date: CalendarDate }): ReactNode {
  const { month, day } = formatDateParts(date, useLocale());
  const { isTextCramped } = useLayout();
  return (
    <View style={isTextCramped ? styles.line : styles.block}>
      <Text variant="captionStrong" color="textMuted">
        {month}
      </Text>
      <Text variant="button" isTabular>
        {day}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  block: { minWidth: 36, alignItems: 'center' },
  line: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.sm },
});
