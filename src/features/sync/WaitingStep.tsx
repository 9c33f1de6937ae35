import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { useKeepAwake } from '../../components/componentContext';
import { FlowScreen } from '../../components/screens/FlowScreen';
import { useTheme } from '../../theme/ThemeProvider';

interface WaitingStepProps {
  title: string;
  message: string;
  onBack?: () => void;
}

/** A step whose work reports no progress. */
export function WaitingStep(props: WaitingStepProps): ReactNode {
  const { colors } = useTheme();
  useKeepAwake();
  return (
    <FlowScreen isCentered {...props}>
      <ActivityIndicator aria-label={props.title} color={colors.brand} />
    </FlowScreen>
  );
}
