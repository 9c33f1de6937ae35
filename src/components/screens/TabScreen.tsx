import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '../../theme/createStyles';
import { useLayout } from '../../theme/useLayout';
import { BottomFade } from './BottomFade';
import { PageTitle } from './PageTitle';
import { ScreenFrame, type ScreenContentProps } from './ScreenFrame';
import { TabBarClearance } from './TabBarClearance';

interface TabScreenProps extends Pick<ScreenContentProps, 'children' | 'list'> {
  title?: string;
  subtitle?: string;
  /** Replaces the title, as the profile switcher does on Home. */
  header?: ReactNode;
  /** `IconButton`s beside the title. */
  actions?: ReactNode;
  /** Raises the width cap, for content in columns. */
  maxWidth?: number;
}

/** The root screen of a tab. Its content scrolls clear of the tab bar. */
export function TabScreen({
  title,
  subtitle,
  header,
  actions,
  maxWidth,
  list,
  children,
}: TabScreenProps): ReactNode {
  const styles = useStyles();
  const { isWide } = useLayout();
  return (
    <View style={styles.fill}>
      <TabBarClearance>
        <ScreenFrame list={list} maxWidth={maxWidth}>
          <View style={styles.header}>
            <View style={styles.fill}>
              {title ? <PageTitle title={title} subtitle={subtitle} /> : header}
            </View>
            {actions}
          </View>
          {children}
        </ScreenFrame>
      </TabBarClearance>
      {!isWide && <BottomFade />}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  header: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm, paddingBottom: 2 },
  fill: { flex: 1 },
}));
