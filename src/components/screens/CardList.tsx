import { FlashList } from '@shopify/flash-list';
import { useContext, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '../../theme/createStyles';
import { SIZES } from '../../theme/metrics';
import { AsyncContent, type Query } from '../AsyncContent';
import { SectionHeader } from '../Section';
import { ListFrameContext } from './ScreenFrame';

/** FlashList lays out every item whenever `data` changes, so it gets a long list a page at a time. */
const PAGE_ITEM_COUNT = 500;
/** In screen heights. */
const NEXT_PAGE_DISTANCE = 10;

interface CardListProps<Item> {
  items: readonly Item[];
  getKey: (item: Item) => string;
  /** Rows are recycled, so they keep no state of their own. */
  renderRow: (item: Item) => ReactNode;
  /** Consecutive items with the same label share a card. */
  getSectionLabel?: (item: Item) => string;
  /** Splits the rows into cards that have no label. */
  getCardKey?: (item: Item) => string;
  /** The read behind `items`. Its error and loading states replace the rows. */
  query?: Query<unknown>;
  /** Replaces the skeleton. */
  loading?: ReactNode;
  empty?: ReactNode;
  footer?: ReactNode;
}

/** A virtualised list that looks like a `Card` of rows. Pass it as a template's `list`. */
export function CardList<Item>({
  items,
  getKey,
  renderRow,
  getSectionLabel,
  getCardKey = getSectionLabel,
  query,
  loading,
  empty,
  footer,
}: CardListProps<Item>): ReactNode {
  const styles = useStyles();
  const { header, paddingBottom } = useContext(ListFrameContext);
  const [itemLimit, setItemLimit] = useState(PAGE_ITEM_COUNT);
  const pagedItems = useMemo(() => items.slice(0, itemLimit), [items, itemLimit]);

  function renderItem({ item, index }: { item: Item; index: number }): ReactElement {
    const label = getSectionLabel?.(item);
    const isInSameCard = (other: Item | undefined): boolean =>
      other !== undefined && getCardKey?.(other) === getCardKey?.(item);
    const isFirst = !isInSameCard(items[index - 1]);
    const isLast = !isInSameCard(items[index + 1]);
    return (
      <View style={isLast && styles.cardEnd}>
        {isFirst && <SectionHeader label={label} />}
        <View style={[styles.row, isFirst ? styles.first : styles.divided, isLast && styles.last]}>
          {renderRow(item)}
        </View>
      </View>
    );
  }

  const placeholder = query ? (
    <AsyncContent query={query} loading={loading}>
      {() => empty}
    </AsyncContent>
  ) : (
    empty
  );

  return (
    <FlashList
      data={query?.error ? [] : pagedItems}
      onEndReached={() => items.length > itemLimit && setItemLimit(itemLimit + PAGE_ITEM_COUNT)}
      onEndReachedThreshold={NEXT_PAGE_DISTANCE}
      keyExtractor={getKey}
      renderItem={renderItem}
      ListHeaderComponent={<>{header}</>}
      ListEmptyComponent={<View style={styles.cardEnd}>{placeholder}</View>}
      ListFooterComponent={<View style={styles.footer}>{footer}</View>}
      // The default keeps the old first row in place, which hides a row inserted above it.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      automaticallyAdjustKeyboardInsets
      contentContainerStyle={{ paddingHorizontal: SIZES.screenInset, paddingBottom }}
    />
  );
}

const useStyles = createStyles(({ colors, radii, sizes }) => ({
  row: { overflow: 'hidden', backgroundColor: colors.surface },
  divided: { borderTopWidth: 1, borderTopColor: colors.divider },
  first: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
  cardEnd: { paddingBottom: sizes.cardGap },
  footer: { gap: sizes.cardGap },
}));
