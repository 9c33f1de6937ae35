import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '../../theme/createStyles';
import { useLayout } from '../../theme/useLayout';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { useAndroidBack } from '../useAndroidBack';
import { PageTitle } from './PageTitle';
import { ScreenFrame, type ScreenContentProps } from './ScreenFrame';

interface DetailScreenProps extends ScreenContentProps {
  /** Omitted in the detail pane of a `SplitView`. */
  onBack?: () => void;
  /** The name of the previous screen. Assistive technology always reads "Back". */
  backLabel?: string;
  title?: string;
  subtitle?: string;
  /** `IconButton`s and compact `Button`s opposite the back pill. */
  actions?: ReactNode;
}

export function DetailScreen({
  onBack,
  backLabel = 'Back',
  title,
  subtitle,
  actions,
  children,
  ...contentProps
}: DetailScreenProps): ReactNode {
  const styles = useStyles();
  const { isLargeText } = useLayout();
  useAndroidBack(onBack);

  const topBar = (
    <>
      <View style={styles.back}>
        {onBack && isLargeText && <IconButton icon={ChevronLeft} label="Back" onPress={onBack} />}
        {onBack && !isLargeText && (
          <Button
            label={backLabel}
            accessibilityLabel="Back"
            icon={ChevronLeft}
            variant="outlined"
            isCompact
            onPress={onBack}
            style={styles.backPill}
          />
        )}
      </View>
      {actions}
    </>
  );

  return (
    <ScreenFrame {...contentProps} topBar={topBar}>
      {title ? <PageTitle title={title} subtitle={subtitle} /> : null}
      {children}
    </ScreenFrame>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  back: { flex: 1, alignItems: 'flex-start', minHeight: sizes.touchTarget },
  backPill: { maxWidth: '100%', gap: spacing.xs, paddingStart: 10 },
}));
