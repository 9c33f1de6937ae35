import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type ReactNode } from 'react';

import { Button } from '../components/Button';
import { StatusIcon } from '../components/IconTile';
import { FlowScreen } from '../components/screens/FlowScreen';

interface ErrorBoundaryProps {
  /** Must remount the boundary. */
  onRestart: () => void;
  children: ReactNode;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasFailed: boolean }> {
  override state = { hasFailed: false };

  static getDerivedStateFromError(): { hasFailed: boolean } {
    return { hasFailed: true };
  }

  override render(): ReactNode {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <FlowScreen
        picture={<StatusIcon icon={TriangleAlert} tone="warning" />}
        title="This screen stopped working"
        message="Everything you saved is safe. Restart Kinfolio to carry on."
        footer={<Button label="Restart" onPress={this.props.onRestart} />}
      />
    );
  }
}
