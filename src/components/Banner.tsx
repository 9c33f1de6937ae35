import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { TONE_COLORS, type Tone } from '../theme/colors';
import { createStyles } from '../theme/createStyles';
import { useTheme } from '../theme/ThemeProvider';
import { useLayout } from '../theme/useLayout';
import { Icon } from './Icon';
import { InlineAction } from './InlineAction';
import { Text } from './Text';
import type { Action } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

const DEFAULT_ICONS: Record<Tone, LucideIcon> = {
  neutral: Info,
  brand: Info,
  success: CircleCheck,
  warning: CircleAlert,
  danger: TriangleAlert,
};

interface BannerProps {
  tone: Tone;
  /** A semibold sentence before `message`. */
  title?: string;
  message: string;
  icon?: LucideIcon;
  action?: Action;
}

export function Banner({ tone, title, message, icon, action }: BannerProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { isLargeText } = useLayout();
  const { foreground, tint } = TONE_COLORS[tone];
  const isAlert = tone === 'danger';
  useAnnouncement(isAlert ? `${title ?? ''} ${message}` : undefined);

  return (
    <View style={[styles.banner, { backgroundColor: colors[tint] }]}>
      <View style={isLargeText && styles.topIcon}>
        <Icon icon={icon ?? DEFAULT_ICONS[tone]} color={foreground} />
      </View>
      <View style={[styles.body, isLargeText ? action && styles.stacked : styles.columns]}>
        <Text
          role={isAlert ? 'alert' : undefined}
          variant="callout"
          color={foreground}
          style={[styles.message, !isLargeText && styles.messageColumn]}
        >
          {title ? (
            <Text variant="calloutStrong" color={foreground}>
              {title}{' '}
            </Text>
          ) : null}
          {message}
        </Text>
        {action && <InlineAction {...action} color={foreground} />}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ radii, sizes, spacing }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: sizes.cardPadding,
    borderRadius: radii.banner,
  },
  topIcon: { alignSelf: 'flex-start', paddingTop: spacing.lg + 2 },
  body: { flex: 1 },
  stacked: { paddingBottom: spacing.sm },
  columns: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  message: { paddingVertical: spacing.md },
  messageColumn: { flex: 1 },
}));
