import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, type ReactNode } from 'react';
import {
  AccessibilityInfo,
  Pressable,
  StyleSheet,
  View,
  type Text as NativeText,
} from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { createStyles } from '../../theme/createStyles';
import { DURATIONS_MS } from '../../theme/metrics';
import { InertContext, useEscapeKey } from '../componentContext';
import { Text } from '../Text';
import { useTitleVariant } from '../useTitleVariant';
import { useIsTopSheet } from './SheetStack';
import { useSheetLayout } from './useSheetLayout';

const ANIMATION_CONFIG = { duration: DURATIONS_MS.entrance };
/** Only a vertical drag moves the sheet, which leaves horizontal ones to a slider inside it. */
const DRAG_THRESHOLDS: [number, number] = [-12, 12];
const FULL_HEIGHT_SNAP_POINTS = ['100%'];

export interface SheetProps {
  isOpen: boolean;
  /** Called for a tap outside, a drag down, Escape and Android's back. It must clear `isOpen`. */
  onClose: () => void;
  title: string;
  message?: string;
  /** False while work runs or typed text would be lost; the sheet's own buttons then close it. */
  isDismissible?: boolean;
  /** Fills the screen and leaves scrolling to `children`, for a virtualised list. */
  isFullHeight?: boolean;
  /** Rendered at the app's root, outside the navigator: pass callbacks in. */
  children?: ReactNode;
}

// The library's own background and handle are announced as sliders, which they are not.
function SheetBackground({ style }: BottomSheetBackgroundProps): ReactNode {
  return <View style={[style, useStyles().noPointerEvents]} />;
}

function SheetHandle(): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.handleTarget}>
      <View style={styles.handle} />
    </View>
  );
}

/** Moves the screen reader's cursor to the title once the entrance animation has finished. */
function SheetTitle({ title, isActive }: { title: string; isActive: boolean }): ReactNode {
  const variant = useTitleVariant('title');
  const titleRef = useRef<NativeText>(null);

  useEffect(() => {
    if (!isActive) return;
    const timeout = setTimeout(() => {
      if (titleRef.current) AccessibilityInfo.sendAccessibilityEvent(titleRef.current, 'focus');
    }, ANIMATION_CONFIG.duration);
    return () => clearTimeout(timeout);
  }, [isActive]);

  return (
    <Text ref={titleRef} role="heading" variant={variant}>
      {title}
    </Text>
  );
}

export function SheetPanel({
  sheetId,
  isOpen,
  onClose,
  title,
  message,
  isDismissible = true,
  isFullHeight = false,
  children,
}: SheetProps & { sheetId: string }): ReactNode {
  const styles = useStyles();
  const { isDetached, topInset, bottomInset, marginHorizontal, paddingBottom } = useSheetLayout();
  const isActive = useIsTopSheet(sheetId);
  const sheetRef = useRef<BottomSheet>(null);
  const scrimOpacity = useSharedValue(0);
  const scrimFade = useAnimatedStyle(() => ({ opacity: scrimOpacity.get() }));

  useEffect(() => {
    scrimOpacity.set(withTiming(isOpen ? 1 : 0, ANIMATION_CONFIG));
    if (isOpen) sheetRef.current?.snapToIndex(0);
    else sheetRef.current?.close();
  }, [isOpen, scrimOpacity]);

  useEscapeKey(isActive ? onClose : undefined);

  const heading = (
    <View style={styles.heading}>
      <SheetTitle title={title} isActive={isActive} />
      {message ? <Text color="textBody">{message}</Text> : null}
    </View>
  );

  return (
    <InertContext value={!isActive}>
      <View
        role="dialog"
        aria-hidden={!isActive}
        onAccessibilityEscape={onClose}
        style={[StyleSheet.absoluteFill, !isOpen && styles.noPointerEvents]}
      >
        <Animated.View style={[styles.scrim, scrimFade]}>
          <Pressable
            role="button"
            aria-label="Dismiss"
            disabled={!isActive}
            onPress={onClose}
            style={styles.fill}
          />
        </Animated.View>
        <BottomSheet
          ref={sheetRef}
          detached
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          enablePanDownToClose={isDismissible}
          enableContentPanningGesture={!isFullHeight}
          activeOffsetY={DRAG_THRESHOLDS}
          enableDynamicSizing={!isFullHeight}
          snapPoints={isFullHeight ? FULL_HEIGHT_SNAP_POINTS : undefined}
          animationConfigs={ANIMATION_CONFIG}
          topInset={topInset}
          bottomInset={bottomInset}
          onClose={onClose}
          style={{ marginHorizontal }}
          backgroundStyle={[styles.background, isDetached && styles.roundedBottom]}
          backgroundComponent={SheetBackground}
          handleComponent={SheetHandle}
        >
          {isFullHeight ? (
            <View style={[styles.fill, styles.content, { paddingBottom }]}>
              {heading}
              {children}
            </View>
          ) : (
            <BottomSheetScrollView
              keyboardShouldPersistTaps="handled"
              style={isDetached && styles.roundedBottom}
            >
              <View style={[styles.content, { paddingBottom }]}>
                {heading}
                {children}
              </View>
            </BottomSheetScrollView>
          )}
        </BottomSheet>
      </View>
    </InertContext>
  );
}

const useStyles = createStyles(({ colors, colorScheme, radii, sizes, spacing }) => ({
  fill: { flex: 1 },
  noPointerEvents: { pointerEvents: 'none' },
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderWidth: colorScheme === 'dark' ? 1 : 0,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  handleTarget: { alignItems: 'center', padding: 10 },
  handle: { width: 36, height: 5, borderRadius: 3, backgroundColor: colors.outline, opacity: 0.4 },
  roundedBottom: { borderBottomLeftRadius: radii.sheet, borderBottomRightRadius: radii.sheet },
  content: { gap: sizes.cardGap, paddingHorizontal: sizes.screenInset, paddingTop: spacing.sm },
  heading: { gap: spacing.sm, paddingHorizontal: spacing.xs, paddingBottom: spacing.xs },
}));
