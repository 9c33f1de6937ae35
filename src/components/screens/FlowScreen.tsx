import type { LucideIcon } from 'lucide-react-native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { Tone } from '../../theme/colors';
import { createStyles } from '../../theme/createStyles';
import { SIZES } from '../../theme/metrics';
import { IconButton } from '../IconButton';
import { StatusIcon } from '../IconTile';
import { StepIndicator, type StepIndicatorProps } from '../StepIndicator';
import { Text } from '../Text';
import { useAndroidBack } from '../useAndroidBack';
import { useTitleVariant } from '../useTitleVariant';
import { ScreenFrame, type ScreenContentProps } from './ScreenFrame';

const MIN_TALL_HEIGHT = 760;
const MAX_HEIGHT = 900;
const STATUS_ICON_SIZE = 72;

interface FlowScreenProps extends ScreenContentProps {
  onBack?: () => void;
  step?: StepIndicatorProps;
  /** An `IconButton` at the end of the top bar. */
  actions?: ReactNode;
  /** Above the title, such as the logo. */
  picture?: ReactNode;
  /** For an outcome or a wait: a status icon as the picture, with the heading centred. */
  status?: { icon: LucideIcon; tone: Tone };
  title: string;
  /** The page title size, for a screen that opens a flow. */
  isTitleLarge?: boolean;
  message?: string;
  /** Centres the picture, title and message, as above a `PinPad`. */
  isCentered?: boolean;
}

/** One step of onboarding, unlocking, restoring or pairing. */
export function FlowScreen({
  onBack,
  step,
  actions,
  status,
  picture = status && <StatusIcon {...status} size={STATUS_ICON_SIZE} />,
  title,
  isTitleLarge,
  message,
  isCentered = status !== undefined,
  children,
  ...contentProps
}: FlowScreenProps): ReactNode {
  const styles = useStyles();
  const titleVariant = useTitleVariant(isTitleLarge ? 'pageTitle' : 'flowTitle');
  const isTall = useWindowDimensions().height >= MIN_TALL_HEIGHT;
  useAndroidBack(onBack);

  const topBar = (onBack ?? step ?? actions) && (
    <>
      <View style={styles.side}>
        {onBack && <IconButton icon={ChevronLeft} label="Back" onPress={onBack} />}
      </View>
      <View style={styles.steps}>{step && <StepIndicator {...step} />}</View>
      <View style={styles.side}>{actions}</View>
    </>
  );

  return (
    <ScreenFrame
      {...contentProps}
      topBar={topBar}
      maxWidth={SIZES.maxNarrowWidth}
      maxHeight={MAX_HEIGHT}
    >
      <View
        style={[
          styles.heading,
          isCentered && styles.centered,
          isTall && (isCentered || !topBar ? styles.loweredHeading : styles.spacedHeading),
        ]}
      >
        {picture ? <View style={isTall && styles.picture}>{picture}</View> : null}
        <Text role="heading" variant={titleVariant} isCentered={isCentered}>
          {title}
        </Text>
        {message ? (
          <Text color="textBody" isCentered={isCentered}>
            {message}
          </Text>
        ) : null}
      </View>
      {children}
    </ScreenFrame>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  side: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget },
  steps: { flex: 1, paddingHorizontal: spacing.sm },
  heading: { gap: spacing.sm, paddingHorizontal: spacing.xs, paddingBottom: spacing.xs },
  spacedHeading: { paddingTop: spacing.sm },
  loweredHeading: { paddingTop: spacing.xxl },
  centered: { alignItems: 'center' },
  picture: { paddingBottom: spacing.sm },
}));
