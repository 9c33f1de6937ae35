import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useWindowDimensions, View, type AccessibilityProps } from 'react-native';

import type { ColorName } from '../theme/colors';
import { createStyles } from '../theme/createStyles';
import { OPACITIES } from '../theme/metrics';
import { TEXT_STYLES } from '../theme/typography';
import { useLayout } from '../theme/useLayout';
import { AmountText } from './AmountText';
import { estimateAmountWidth, findLongAmount } from './amountWidth';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type PressHandler } from './Touchable';

/** The share of the pane's width beyond which an amount moves under the title. */
const MAX_AMOUNT_WIDTH_RATIO = 0.42;
/** The screen's insets, a row's padding, its leading icon and one compact button. */
const RESERVED_WIDTH_WITH_CONTROLS = 225;
/** The narrowest column or list pane of the wide layout, with its insets. */
const MIN_PANE_WIDTH = 320;

export interface RowProps extends Pick<AccessibilityProps, 'role' | 'aria-label' | 'aria-checked'> {
  title: string;
  titleColor?: ColorName;
  isTitleStrong?: boolean;
  /** A string, or nested `Text` with the `secondary` variant for mixed colours. */
  subtitle?: ReactNode;
  /** Truncates the title and the subtitle. */
  maxLineCount?: number;
  leading?: ReactNode;
  /** An amount, in semibold. */
  trailingText?: string;
  /** Small grey text, under `trailingText` or alone. */
  trailingSubtext?: string;
  /** Non-interactive content at the end, such as a badge. */
  trailing?: ReactNode;
  /** Buttons at the end, outside the row's own touch target. */
  controls?: ReactNode;
  /** Content under the text, such as a progress bar. */
  children?: ReactNode;
  hasChevron?: boolean;
  isSelected?: boolean;
  isDisabled?: boolean;
  onPress?: PressHandler;
  onLongPress?: () => void;
}

function usePaneWidth(): number {
  const { width } = useWindowDimensions();
  return useLayout().isWide ? MIN_PANE_WIDTH : width;
}

export function Row(props: RowProps): ReactNode {
  const { controls, isSelected, isDisabled, onPress, onLongPress } = props;
  const styles = useStyles();
  const { isLargeText } = useLayout();
  const width = usePaneWidth();
  const longAmount = controls ? findLongAmount([props.title, ' ', props.subtitle]) : undefined;
  const amountWidth = estimateAmountWidth(longAmount ?? '', TEXT_STYLES.body.fontSize);
  const isStacked = isLargeText || amountWidth > width - RESERVED_WIDTH_WITH_CONTROLS;
  const mainStyle = [styles.main, !isStacked && styles.mainColumn, isDisabled && styles.disabled];

  return (
    <View style={[!isStacked && styles.row, isSelected && styles.selected]}>
      {onPress ? (
        <Touchable
          role={props.role}
          aria-label={props['aria-label']}
          aria-checked={props['aria-checked']}
          aria-selected={isSelected}
          disabled={isDisabled}
          onPress={onPress}
          onLongPress={onLongPress}
          style={mainStyle}
          pressedStyle={styles.pressed}
        >
          <RowContent {...props} />
        </Touchable>
      ) : (
        <View accessible aria-label={props['aria-label']} style={mainStyle}>
          <RowContent {...props} />
        </View>
      )}
      {controls ? (
        <View style={[styles.controls, isStacked ? styles.stackedControls : styles.controlsColumn]}>
          {controls}
        </View>
      ) : null}
    </View>
  );
}

function RowContent(props: RowProps): ReactNode {
  const { subtitle, trailingText, trailingSubtext, maxLineCount } = props;
  const styles = useStyles();
  const { isLargeText, isTextCramped } = useLayout();
  const width = usePaneWidth();
  const numberOfLines = isLargeText ? undefined : maxLineCount;
  const amountWidth = estimateAmountWidth(trailingText ?? '', TEXT_STYLES.bodyStrong.fontSize);
  const isStacked = isLargeText || amountWidth > width * MAX_AMOUNT_WIDTH_RATIO;
  const hasPictureLine = isTextCramped && Boolean(props.leading);
  const accessories = (
    <>
      {props.trailing}
      {props.hasChevron && <Icon icon={ChevronRight} size={18} color="textMuted" />}
    </>
  );

  return (
    <>
      {!hasPictureLine && props.leading}
      <View style={styles.body}>
        {hasPictureLine && (
          <View style={styles.columns}>
            <View style={styles.picture}>{props.leading}</View>
            {accessories}
          </View>
        )}
        <View style={isStacked ? undefined : styles.columns}>
          <View style={isStacked ? undefined : styles.titles}>
            <Text
              variant={props.isTitleStrong ? 'bodyStrong' : 'body'}
              color={props.titleColor}
              numberOfLines={numberOfLines}
            >
              {props.title}
            </Text>
            {subtitle ? (
              <Text variant="secondary" color="textMuted" numberOfLines={numberOfLines}>
                {subtitle}
              </Text>
            ) : null}
          </View>
          {trailingText || trailingSubtext ? (
            <View style={isStacked ? undefined : styles.values}>
              {trailingText ? <AmountText>{trailingText}</AmountText> : null}
              {trailingSubtext ? (
                <Text variant="secondary" color="textMuted">
                  {trailingSubtext}
                </Text>
              ) : null}
            </View>
          ) : null}
        </View>
        {props.children}
      </View>
      {!hasPictureLine && accessories}
    </>
  );
}

const useStyles = createStyles(({ colors, sizes, spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  mainColumn: { flex: 1 },
  main: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.row,
    paddingHorizontal: sizes.cardPadding,
    paddingVertical: 10,
  },
  body: { flex: 1, gap: 6 },
  columns: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  picture: { flex: 1, alignItems: 'flex-start' },
  titles: { flex: 1 },
  values: { maxWidth: '60%', alignItems: 'flex-end' },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingEnd: sizes.cardPadding,
  },
  controlsColumn: { maxWidth: '55%', paddingVertical: 6 },
  stackedControls: { flexWrap: 'wrap', justifyContent: 'flex-end', paddingBottom: 10 },
  selected: { backgroundColor: colors.brandTint },
  pressed: { backgroundColor: colors.surfaceVariant },
  disabled: { opacity: OPACITIES.disabled },
}));
