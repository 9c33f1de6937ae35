import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { Text } from '../../components/Text';
import type { CategoryId } from '../../core/records/categories';
import { FIXED_COLORS } from '../../theme/colors';
import { createStyles } from '../../theme/createStyles';

/** Width to height: ISO 7810 ID-1, a passport page, and A4. */
const CARD_RATIO = 1.586;
const PASSPORT_RATIO = 1.42;
const PAGE_RATIO = 0.707;

const SIDE_MARGIN = 20;
/** Leaves room for the hint above the frame and the torch button below it. */
const VERTICAL_MARGIN = 68;
/** A lower viewfinder, as on a small phone with large text, is its own frame. */
const MIN_VIEWFINDER_HEIGHT = 300;
const CORNER_RADIUS = 14;

const PAGE_GUIDE = { ratio: PAGE_RATIO, hint: 'Fit the page in the frame' };
const GUIDES: Partial<Record<CategoryId, typeof PAGE_GUIDE>> = {
  creditCard: { ratio: CARD_RATIO, hint: 'Show the side with the card number' },
  healthInsurance: { ratio: CARD_RATIO, hint: 'Fit the card in the frame' },
  contact: { ratio: CARD_RATIO, hint: 'Fit the card in the frame' },
  idCard: { ratio: PASSPORT_RATIO, hint: 'Include any lines with <<< in them' },
};

function getRoundedRectanglePath(x: number, y: number, width: number, height: number): string {
  const radius = CORNER_RADIUS;
  const arc = `a${radius} ${radius} 0 0 1`;
  const [innerWidth, innerHeight] = [width - 2 * radius, height - 2 * radius];
  return (
    `M${x + radius} ${y}h${innerWidth}${arc} ${radius} ${radius}v${innerHeight}${arc} ${-radius} ${radius}` +
    `h${-innerWidth}${arc} ${-radius} ${-radius}v${-innerHeight}${arc} ${radius} ${-radius}z`
  );
}

/** Dims the viewfinder outside a frame that has the shape of the category's usual document. */
export function FrameGuide({ category }: { category: CategoryId }): ReactNode {
  const styles = useStyles();
  const [size, setSize] = useState({ width: 0, height: 0 });
  const { ratio, hint } = GUIDES[category] ?? PAGE_GUIDE;
  const width = Math.min(size.width - 2 * SIDE_MARGIN, (size.height - 2 * VERTICAL_MARGIN) * ratio);
  const height = width / ratio;
  const x = (size.width - width) / 2;
  const y = (size.height - height) / 2;

  return (
    <View style={styles.guide} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
      {size.height >= MIN_VIEWFINDER_HEIGHT && (
        <>
          <Svg width={size.width} height={size.height} style={StyleSheet.absoluteFill}>
            <Path
              d={`M0 0H${size.width}V${size.height}H0z${getRoundedRectanglePath(x, y, width, height)}`}
              fill={FIXED_COLORS.cameraBackground}
              fillOpacity={0.6}
              fillRule="evenodd"
            />
            <Rect
              {...{ x, y, width, height }}
              rx={CORNER_RADIUS}
              fill="none"
              stroke={FIXED_COLORS.onAccent}
              strokeWidth={2}
            />
          </Svg>
          <Text variant="calloutStrong" isCentered style={styles.hint}>
            {hint}
          </Text>
        </>
      )}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  guide: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  hint: { padding: spacing.xl, color: FIXED_COLORS.onAccent },
}));
