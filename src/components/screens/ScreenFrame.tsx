import {
  createContext,
  useContext,
  useImperativeHandle,
  useRef,
  useState,
  type ReactNode,
  type Ref,
} from 'react';
import { useWindowDimensions, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles } from '../../theme/createStyles';
import { SIZES, SPACING } from '../../theme/metrics';
import { useLayout } from '../../theme/useLayout';
import { InputGroup } from '../fields/InputGroup';
import { ReadOnlyNotice } from './ReadOnlyNotice';
import { BottomClearanceContext } from './TabBarClearance';
import { useBottomInset } from './useBottomInset';

const MIN_HEIGHT_FOR_PINNED_FOOTER = 500;
const MIN_HEIGHT_FOR_FOOTER_ABOVE_KEYBOARD = 760;
/** Keeps a focused field's error message above the keyboard. */
const FOCUSED_FIELD_CLEARANCE = 56;

/** What a `CardList` in the `list` prop takes over from the screen's scroll view. */
export const ListFrameContext = createContext<{ header: ReactNode; paddingBottom: number }>({
  header: null,
  paddingBottom: 0,
});

export interface ScrollController {
  /** Scrolls a descendant of the screen's `children` to near the top. */
  scrollToView: (view: View) => void;
}

export interface ScreenContentProps {
  /** Stacked with the gap between cards. */
  children?: ReactNode;
  /** A `CardList`. It replaces the scroll view, and `children` scroll above its rows. */
  list?: ReactNode;
  /** Buttons at the bottom. */
  footer?: ReactNode;
  /** False gives `children` the remaining height, for a camera or a document view. */
  isScrollable?: boolean;
  scrollRef?: Ref<ScrollController>;
  /** Called for a hardware keyboard's Return in the last input. */
  onSubmit?: () => unknown;
}

interface ScreenFrameProps extends ScreenContentProps {
  /** Stays in place above the content. */
  topBar?: ReactNode;
  maxWidth?: number;
  /** In a taller window of the wide layout, the screen is centred vertically. */
  maxHeight?: number;
}

/** The safe areas, width cap, scrolling and keyboard handling that all templates share. */
export function ScreenFrame({
  topBar,
  children,
  list,
  footer,
  isScrollable = true,
  scrollRef,
  onSubmit,
  maxWidth = SIZES.maxContentWidth,
  maxHeight = Infinity,
}: ScreenFrameProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const { isWide, isLargeText } = useLayout();
  const verticalMargin = isWide && !isLargeText ? Math.max(0, (height - maxHeight) / 2) : 0;
  const bottomInset = useBottomInset() + useContext(BottomClearanceContext) + verticalMargin;
  const [footerHeight, setFooterHeight] = useState(0);
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);

  useImperativeHandle(scrollRef, () => ({
    scrollToView(view) {
      if (!contentRef.current) return;
      view.measureLayout(contentRef.current, (_left, top) =>
        scrollViewRef.current?.scrollTo({ y: Math.max(0, top - SIZES.row) }),
      );
    },
  }));

  const hasScrollView = isScrollable && !list;
  const isCramped = isLargeText || height < MIN_HEIGHT_FOR_PINNED_FOOTER;
  const isFooterPinned = Boolean(footer) && !(hasScrollView && isCramped);
  const isFooterAboveKeyboard = isFooterPinned && height >= MIN_HEIGHT_FOR_FOOTER_ABOVE_KEYBOARD;
  const paddingBottom = isFooterPinned ? SPACING.sm : bottomInset + SPACING.sm;
  const column = [styles.column, { maxWidth }];

  function renderBody(): ReactNode {
    if (list) {
      const header = <View style={styles.listHeader}>{children}</View>;
      return (
        <View style={[styles.listColumn, { maxWidth }]}>
          <ListFrameContext value={{ header, paddingBottom }}>{list}</ListFrameContext>
        </View>
      );
    }
    if (!isScrollable) {
      return <View style={[column, styles.fill, { paddingBottom }]}>{children}</View>;
    }
    return (
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        bottomOffset={FOCUSED_FIELD_CLEARANCE + (isFooterAboveKeyboard ? footerHeight : 0)}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        style={styles.fill}
        contentContainerStyle={styles.grow}
      >
        <View ref={contentRef} collapsable={false} style={[column, styles.grow, { paddingBottom }]}>
          {children}
          {footer && !isFooterPinned ? <View style={styles.inlineFooter}>{footer}</View> : null}
        </View>
      </KeyboardAwareScrollView>
    );
  }

  return (
    <View
      style={[
        styles.screen,
        {
          paddingTop: Math.max(insets.top, SPACING.sm) + SPACING.xs + verticalMargin,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      <ReadOnlyNotice style={[column, styles.notice]} />
      {topBar ? <View style={[column, styles.topBar]}>{topBar}</View> : null}
      <InputGroup onSubmit={onSubmit}>{renderBody()}</InputGroup>
      {isFooterPinned && (
        <KeyboardStickyView
          enabled={isFooterAboveKeyboard}
          offset={{ opened: bottomInset - SPACING.sm }}
          style={[styles.pinnedFooter, { paddingBottom: bottomInset }]}
        >
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={[column, styles.footerButtons]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, sizes, spacing }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  column: {
    width: '100%',
    alignSelf: 'center',
    gap: sizes.cardGap,
    paddingHorizontal: sizes.screenInset,
  },
  listColumn: { flex: 1, width: '100%', alignSelf: 'center' },
  listHeader: { gap: sizes.cardGap, paddingBottom: sizes.cardGap },
  notice: { paddingBottom: spacing.sm },
  topBar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingBottom: spacing.sm,
  },
  inlineFooter: { gap: spacing.sm, marginTop: 'auto', paddingTop: spacing.sm },
  pinnedFooter: { backgroundColor: colors.background },
  footerButtons: { gap: spacing.sm, paddingTop: spacing.sm },
}));
