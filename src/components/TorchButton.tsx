import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '../theme/createStyles';
import { IconButton } from './IconButton';

interface TorchButtonProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** Floats at the bottom of a viewfinder. */
export function TorchButton({ isOn, onChange }: TorchButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.torch}>
      <IconButton
        icon={isOn ? FlashlightOff : Flashlight}
        label={isOn ? 'Turn the light off' : 'Turn the light on'}
        onPress={() => onChange(!isOn)}
      />
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  torch: { position: 'absolute', bottom: spacing.md, alignSelf: 'center' },
}));
