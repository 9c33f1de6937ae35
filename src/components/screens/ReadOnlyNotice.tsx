import Lock from 'lucide-react-native/icons/lock';
import { createContext, useContext, useState, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { useLayout } from '../../theme/useLayout';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { Sheet } from '../sheets/Sheet';

const ReadOnlyContext = createContext(false);

interface ReadOnlyNoticeProviderProps {
  isReadOnly: boolean;
  children: ReactNode;
}

/** Makes every screen template below it show the notice. */
export function ReadOnlyNoticeProvider({
  isReadOnly,
  children,
}: ReadOnlyNoticeProviderProps): ReactNode {
  return <ReadOnlyContext value={isReadOnly}>{children}</ReadOnlyContext>;
}

export function ReadOnlyNotice({ style }: { style: StyleProp<ViewStyle> }): ReactNode {
  const isReadOnly = useContext(ReadOnlyContext);
  const { isLargeText } = useLayout();
  const [isReasonOpen, setIsReasonOpen] = useState(false);
  if (!isReadOnly) return null;

  return (
    <View style={style}>
      <Banner
        tone="warning"
        icon={Lock}
        message={isLargeText ? 'Read-only' : 'Read-only on this device'}
        action={{ label: 'Why?', onPress: () => setIsReasonOpen(true) }}
      />
      <Sheet
        isOpen={isReasonOpen}
        onClose={() => setIsReasonOpen(false)}
        title="Why Kinfolio is read-only"
        message={
          'This device appears to be rooted or jailbroken, so other apps may be able to see what you type.\n\n' +
          'You can still view your records, restore a backup and make backups. To add or change anything, use another device.'
        }
      >
        <Button label="Got it" onPress={() => setIsReasonOpen(false)} />
      </Sheet>
    </View>
  );
}
