import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type TextStyle } from 'react-native';
import Animated, {
  useAnimatedReaction,
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { TEXT_STYLES } from '../../theme/typography';
import { estimateAmountWidth } from '../amountWidth';
import { Text } from '../Text';
import { useMeasuredWidth } from './useMeasuredWidth';
import { useRevealProgress } from './useRevealProgress';

const LINE_HEIGHT = TEXT_STYLES.display.lineHeight / TEXT_STYLES.display.fontSize;

type GlyphStyle = TextStyle & { lineHeight: number };

function Glyphs({ text, style }: { text: string; style: GlyphStyle }): ReactNode {
  return (
    <Text variant="display" isTabular allowFontScaling={false} style={style}>
      {text}
    </Text>
  );
}

interface RollingDigitProps {
  digit: number;
  progress: SharedValue<number>;
  style: GlyphStyle;
}

function RollingDigit({ digit, progress, style }: RollingDigitProps): ReactNode {
  const distance = digit * style.lineHeight;
  const offset = useAnimatedStyle(() => ({
    transform: [{ translateY: -distance * progress.get() }],
  }));
  const column = Array.from({ length: digit + 1 }, (_, index) => index).join('\n');
  return (
    <Animated.View style={[{ height: distance + style.lineHeight }, offset]}>
      <Glyphs text={column} style={style} />
    </Animated.View>
  );
}

/**
 * A formatted amount on one line, whose digits count up from zero when it mounts. Only transforms
 * animate, so the count runs on the UI thread for any locale and any number of digits.
 */
export function RollingNumber({ text, color }: { text: string; color: string }): ReactNode {
  const { fontScale } = useWindowDimensions();
  const [width, measureWidth] = useMeasuredWidth();
  const progress = useRevealProgress();
  const [isRolling, setIsRolling] = useState(true);
  useAnimatedReaction(
    () => progress.get() === 1,
    (isFinished) => {
      if (isFinished) scheduleOnRN(setIsRolling, false);
    },
  );

  const fittingSize = width > 0 ? width / estimateAmountWidth(text, 1) : Infinity;
  const fontSize = Math.min(TEXT_STYLES.display.fontSize * fontScale, fittingSize);
  const style = { color, fontSize, lineHeight: Math.round(fontSize * LINE_HEIGHT) };
  return (
    <View onLayout={measureWidth}>
      <Glyphs text={text} style={isRolling ? { ...style, color: 'transparent' } : style} />
      {isRolling && (
        <View aria-hidden style={styles.columns}>
          {[...text].map((character, index) =>
            /\d/.test(character) ? (
              <RollingDigit
                key={index}
                digit={Number(character)}
                progress={progress}
                style={style}
              />
            ) : (
              <Glyphs key={index} text={character} style={style} />
            ),
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: {
    position: 'absolute',
    inset: 0,
    flexDirection: 'row',
    alignItems: 'flex-start',
    overflow: 'hidden',
  },
});
