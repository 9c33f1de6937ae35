import Laptop from 'lucide-react-native/icons/laptop';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Tablet from 'lucide-react-native/icons/tablet';
import type { ReactNode } from 'react';

import { IconTile } from '../../components/IconTile';

interface DeviceIconProps {
  name: string;
  isActive?: boolean;
  size?: number;
}

/** The name starts as the model's, so it is the one hint of the kind of device. */
export function DeviceIcon({ name, isActive = true, size }: DeviceIconProps): ReactNode {
  const handheldIcon = /tablet|ipad|\btab\b/i.test(name) ? Tablet : Smartphone;
  const icon = /laptop|computer|book\b|\bi?mac\b/i.test(name) ? Laptop : handheldIcon;
  return <IconTile icon={icon} accent={isActive ? 'teal' : 'gray'} size={size} />;
}
