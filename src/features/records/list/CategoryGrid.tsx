import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { CategoryIcon } from '../../../components/CategoryIcon';
import { useLocale } from '../../../components/componentContext';
import { SectionHeader } from '../../../components/Section';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { formatDecimal } from '../../../core/money/formatMoney';
import {
  CATEGORY_IDS_BY_GROUP,
  type CategoryGroupId,
  type CategoryId,
} from '../../../core/records/categories';
import { CATEGORY_GROUP_NAMES, getTemplate } from '../../../core/records/templates';
import { formatCount } from '../../../core/text/formatCount';
import { createStyles } from '../../../theme/createStyles';
import { useLayout } from '../../../theme/useLayout';

const GROUP_IDS = Object.keys(CATEGORY_IDS_BY_GROUP) as CategoryGroupId[];
/** From this window width each group fits one row. */
const MIN_SINGLE_ROW_WIDTH = 820;

function CategoryTile({
  category,
  count,
  onPress,
}: {
  category: CategoryId;
  count: number | undefined;
  onPress: () => void;
}): ReactNode {
  const styles = useStyles();
  const locale = useLocale();
  const { pluralName } = getTemplate(category);
  return (
    <Touchable
      aria-label={
        count === undefined ? pluralName : `${pluralName}, ${formatCount(count, 'record')}`
      }
      onPress={onPress}
      style={styles.tile}
      pressedStyle={styles.pressed}
    >
      <View style={styles.tileTop}>
        <CategoryIcon category={category} size={30} />
        <Text variant="heading" color={count === 0 ? 'textMuted' : 'text'} isTabular>
          {count !== undefined && formatDecimal(count, locale)}
        </Text>
      </View>
      <Text variant="action">{pluralName}</Text>
    </Touchable>
  );
}

function useTileWidth(): (groupId: CategoryGroupId) => `${number}%` {
  const { width } = useWindowDimensions();
  const { isWide, isLargeText } = useLayout();
  return (groupId) => {
    if (isLargeText) return isWide ? '50%' : '100%';
    if (width < MIN_SINGLE_ROW_WIDTH) return '50%';
    return `${Math.floor(100 / CATEGORY_IDS_BY_GROUP[groupId].length)}%`;
  };
}

interface CategoryGridProps {
  /** Undefined while the records are being counted. */
  counts: ReadonlyMap<CategoryId, number> | undefined;
  onSelect: (category: CategoryId) => void;
}

export function CategoryGrid({ counts, onSelect }: CategoryGridProps): ReactNode {
  const styles = useStyles();
  const getTileWidth = useTileWidth();
  return GROUP_IDS.map((groupId) => (
    <View key={groupId}>
      <View style={styles.groupHeader}>
        <SectionHeader label={CATEGORY_GROUP_NAMES[groupId]} />
      </View>
      <View style={styles.grid}>
        {CATEGORY_IDS_BY_GROUP[groupId].map((category) => (
          <View key={category} style={[styles.cell, { width: getTileWidth(groupId) }]}>
            <CategoryTile
              category={category}
              count={counts && (counts.get(category) ?? 0)}
              onPress={() => onSelect(category)}
            />
          </View>
        ))}
      </View>
    </View>
  ));
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  groupHeader: { marginHorizontal: spacing.xs - sizes.cardPadding },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { flexGrow: 1, padding: spacing.xs },
  tile: {
    flexGrow: 1,
    gap: 6,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  pressed: { backgroundColor: colors.surfaceVariant },
  tileTop: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
}));
