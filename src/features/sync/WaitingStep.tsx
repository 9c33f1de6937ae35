import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { Card } from '../../components/Card';
import { useKeepAwake } from '../../components/componentContext';
import { ProgressRow } from '../../components/ProgressRow';
import { FlowScreen } from '../../components/screens/FlowScreen';
import { useTheme } from '../../theme/ThemeProvider';

interface WaitingStepProps {
  icon: LucideIcon;
  title: string;
  message: string;
  /** Replaces the spinner. */
  progress?: { label: string; fraction: number };
  onBack?: () => void;
}

export function WaitingStep({ icon, progress, ...props }: WaitingStepProps): ReactNode {
  const { colors, spacing } = useTheme();
  useKeepAwake();
  return (
    <FlowScreen status={{ icon, tone: 'brand' }} {...props}>
      {progress ? (
        <Card>
          <ProgressRow {...progress} />
        </Card>
      ) : (
        <ActivityIndicator
          aria-label={props.title}
          color={colors.brand}
          style={{ paddingTop: spacing.lg }}
        />
      )}
    </FlowScreen>
  );
}
