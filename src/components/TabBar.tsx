import type { LucideIcon } from 'lucide-react-native';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles } from '../theme/createStyles';
import { FLOATING_SHADOW } from '../theme/metrics';
import { useLayout } from '../theme/useLayout';
import { useHaptics } from './componentContext';
import { Icon } from './Icon';
import { Logo } from './Logo';
import { useBottomInset } from './screens/useBottomInset';
import { Text } from './Text';
import { Touchable } from './Touchable';

const SIDEBAR_WIDTH = 184;

interface TabBarProps<Key extends string> {
  tabs: readonly { key: Key; label: string; icon: LucideIcon }[];
  activeKey: Key;
  onSelect: (key: Key) => void;
  onSearch: () => void;
}

/** Floats over the screen, or is a sidebar in the layout flow when `useLayout().isWide`. */
export function TabBar<Key extends string>({
  tabs,
  activeKey,
  onSelect,
  onSearch,
}: TabBarProps<Key>): ReactNode {
  const styles = useStyles();
  const haptics = useHaptics();
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const { isWide, isLargeText } = useLayout();
  // Four enlarged labels do not fit a phone; iOS shows the label on a long press instead.
  const hasLabels = isWide || !isLargeText;

  const tabButtons = tabs.map(({ key, label, icon }) => {
    const isActive = key === activeKey;
    const color = isActive ? 'text' : 'textMuted';
    const labelVariants = isWide ? SIDEBAR_LABEL_VARIANTS : TAB_LABEL_VARIANTS;
    return (
      <Touchable
        key={key}
        role="tab"
        aria-label={label}
        aria-selected={isActive}
        accessibilityShowsLargeContentViewer
        accessibilityLargeContentTitle={label}
        onPress={() => {
          haptics.playFeedback('selection');
          onSelect(key);
        }}
        style={[
          isWide ? styles.sidebarItem : styles.tab,
          isActive && (isWide || !hasLabels) && styles.activeItem,
        ]}
      >
        <Icon icon={icon} size={hasLabels ? 22 : 26} color={color} />
        {hasLabels && (
          <Text variant={isActive ? labelVariants.active : labelVariants.inactive} color={color}>
            {label}
          </Text>
        )}
      </Touchable>
    );
  });

  if (isWide) {
    return (
      <View style={[styles.sidebar, { paddingTop: insets.top, paddingLeft: insets.left }]}>
        <ScrollView contentContainerStyle={styles.sidebarContent}>
          <View aria-hidden style={styles.brand}>
            <Logo size={30} />
            <Text variant="heading">Kinfolio</Text>
          </View>
          <View role="tablist" style={styles.sidebarTabs}>
            {tabButtons}
          </View>
          <Touchable onPress={onSearch} style={styles.sidebarItem}>
            <Icon icon={Search} size={22} color="textMuted" />
            <Text color="textMuted">Search</Text>
          </Touchable>
        </ScrollView>
      </View>
    );
  }

  return (
    <View style={[styles.bar, { bottom: bottomInset, left: insets.left, right: insets.right }]}>
      <View role="tablist" style={[styles.floating, styles.pill]}>
        {tabButtons}
      </View>
      <Touchable aria-label="Search" onPress={onSearch} style={[styles.floating, styles.search]}>
        <Icon icon={Search} size={22} />
      </Touchable>
    </View>
  );
}

const TAB_LABEL_VARIANTS = { active: 'captionStrong', inactive: 'caption' } as const;
const SIDEBAR_LABEL_VARIANTS = { active: 'bodyStrong', inactive: 'body' } as const;

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  bar: {
    position: 'absolute',
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: sizes.screenInset,
    pointerEvents: 'box-none',
  },
  floating: {
    height: sizes.tabBar,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceRaised,
    boxShadow: FLOATING_SHADOW,
  },
  pill: { flex: 1, flexDirection: 'row', maxWidth: sizes.maxNarrowWidth, padding: spacing.xs },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: radii.pill,
  },
  search: { width: sizes.tabBar, alignItems: 'center', justifyContent: 'center' },
  activeItem: { backgroundColor: colors.border },
  sidebar: { borderEndWidth: 1, borderColor: colors.border, backgroundColor: colors.background },
  sidebarContent: { minWidth: SIDEBAR_WIDTH, gap: spacing.xs, padding: spacing.md },
  sidebarTabs: { gap: spacing.xs },
  brand: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    marginBottom: spacing.md,
    paddingHorizontal: spacing.sm,
  },
  sidebarItem: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 48,
    paddingHorizontal: spacing.md,
    borderRadius: radii.banner,
  },
}));
