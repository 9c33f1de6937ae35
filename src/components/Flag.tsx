import * as flagSvgs from 'country-flag-icons/string/3x2';
import Globe from 'lucide-react-native/icons/globe';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { createStyles } from '../theme/createStyles';
import { Icon } from './Icon';

const SVG_BY_COUNTRY = new Map<string, string>(Object.entries(flagSvgs));

interface FlagProps {
  /** ISO 3166-1 alpha-2. Null or an unknown code shows a globe. */
  country: string | null;
  width?: number;
}

export function Flag({ country, width = 33 }: FlagProps): ReactNode {
  const styles = useStyles();
  const svg = SVG_BY_COUNTRY.get(country ?? '');
  const height = (width * 2) / 3;
  return (
    <View aria-hidden style={[styles.frame, { width, height }]}>
      {svg ? (
        <SvgXml xml={svg} width={width} height={height} />
      ) : (
        <Icon icon={Globe} size={height - 6} color="textMuted" />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: 4,
    backgroundColor: colors.surfaceVariant,
    // Separates a flag with white edges from the card.
    boxShadow: `0 0 0 ${StyleSheet.hairlineWidth}px ${colors.border}`,
  },
}));
