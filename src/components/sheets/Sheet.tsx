import { Overlay } from '@gluestack-ui/overlay';
import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { Keyboard, Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles } from '../../theme/createStyles';
import { DURATIONS_MS, SIZES, SPACING } from '../../theme/metrics';
import { useModalAccessibility } from '../OverlayHost';
import { Text } from '../Text';
import { useAndroidBack } from '../useAndroidBack';
import { useTitleVariant } from '../useTitleVariant';

const ANIMATION_CONFIG = { duration: DURATIONS_MS.entrance };
/** Only a vertical drag moves the sheet, which leaves horizontal ones to a slider inside it. */
const DRAG_THRESHOLDS: [number, number] = [-12, 12];
const FULL_HEIGHT_SNAP_POINTS = ['100%'];

export interface SheetProps {
  isOpen: boolean;
  /** Called for a tap outside, a drag down and Android's back button. It must clear `isOpen`. */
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

export function Sheet(props: SheetProps): ReactNode {
  const { isOpen, onClose, isDismissible = true } = props;
  // Callers clear their state on close, so the exit animation shows the last open content.
  const [lastOpenProps, setLastOpenProps] = useState<SheetProps | null>(null);
  if (isOpen && lastOpenProps !== props) setLastOpenProps(props);

  function requestClose(): void {
    if (isOpen && isDismissible) onClose();
  }

  useModalAccessibility(isOpen);
  useAndroidBack(isOpen ? requestClose : undefined);

  const isClosing = !isOpen && lastOpenProps !== null;
  useEffect(() => {
    if (!isClosing) return;
    const timeout = setTimeout(() => setLastOpenProps(null), ANIMATION_CONFIG.duration);
    return () => clearTimeout(timeout);
  }, [isClosing]);

  useEffect(() => {
    if (isOpen) Keyboard.dismiss();
  }, [isOpen]);

  if (!lastOpenProps) return null;
  return (
    <Overlay isOpen isKeyboardDismissable={false}>
      <SheetPanel {...lastOpenProps} isOpen={isOpen} onClose={requestClose} />
    </Overlay>
  );
}

// The library's own background and handle are announced as sliders, which they are not.
function SheetBackground({ style }: BottomSheetBackgroundProps): ReactNode {
  return <View style={[style, useStyles().inert]} />;
}

function SheetHandle(): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.handleTarget}>
      <View style={styles.handle} />
    </View>
  );
}

function SheetPanel({
  isOpen,
  onClose,
  title,
  message,
  isDismissible = true,
  isFullHeight = false,
  children,
}: SheetProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const titleVariant = useTitleVariant('title');
  const sheetRef = useRef<BottomSheet>(null);
  const scrimOpacity = useSharedValue(0);
  const scrimFade = useAnimatedStyle(() => ({ opacity: scrimOpacity.get() }));

  useEffect(() => {
    scrimOpacity.set(withTiming(isOpen ? 1 : 0, ANIMATION_CONFIG));
    if (isOpen) sheetRef.current?.snapToIndex(0);
    else sheetRef.current?.close();
  }, [isOpen, scrimOpacity]);

  const paddingBottom = Math.max(SPACING.lg, keyboardHeight ? 0 : insets.bottom - SPACING.sm);
  const heading = (
    <View style={styles.heading}>
      <Text role="heading" variant={titleVariant}>
        {title}
      </Text>
      {message ? <Text color="textBody">{message}</Text> : null}
    </View>
  );

  return (
    <View
      role="dialog"
      aria-hidden={!isOpen}
      onAccessibilityEscape={onClose}
      style={[StyleSheet.absoluteFill, !isOpen && styles.inert]}
    >
      <Animated.View style={[styles.scrim, scrimFade]}>
        <Pressable role="button" aria-label="Dismiss" onPress={onClose} style={styles.fill} />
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
        topInset={insets.top + SPACING.xl}
        bottomInset={keyboardHeight + SPACING.sm}
        onClose={onClose}
        style={{ marginHorizontal: Math.max(SPACING.sm, (width - SIZES.maxNarrowWidth) / 2) }}
        backgroundStyle={styles.background}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
      >
        {isFullHeight ? (
          <View style={[styles.fill, styles.content, { paddingBottom }]}>
            {heading}
            {children}
          </View>
        ) : (
          <BottomSheetScrollView keyboardShouldPersistTaps="handled" style={styles.scroller}>
            <View style={[styles.content, { paddingBottom }]}>
              {heading}
              {children}
            </View>
          </BottomSheetScrollView>
        )}
      </BottomSheet>
    </View>
  );
}

const useStyles = createStyles(({ colors, colorScheme, radii, sizes, spacing }) => ({
  fill: { flex: 1 },
  inert: { pointerEvents: 'none' },
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
  background: {
    borderRadius: radii.sheet,
    borderWidth: colorScheme === 'dark' ? 1 : 0,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  handleTarget: { alignItems: 'center', padding: 10 },
  handle: { width: 36, height: 5, borderRadius: 3, backgroundColor: colors.outline, opacity: 0.4 },
  scroller: { borderBottomLeftRadius: radii.sheet, borderBottomRightRadius: radii.sheet },
  content: { gap: sizes.cardGap, paddingHorizontal: sizes.screenInset, paddingTop: spacing.sm },
  heading: { gap: spacing.sm, paddingHorizontal: spacing.xs, paddingBottom: spacing.xs },
}));
