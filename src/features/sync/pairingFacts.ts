import KeyRound from 'lucide-react-native/icons/key-round';
import Layers from 'lucide-react-native/icons/layers';
import Wifi from 'lucide-react-native/icons/wifi';

export const PAIRING_FACTS = [
  {
    icon: Wifi,
    accent: 'teal',
    title: 'Use the same Wi-Fi',
    subtitle: 'The devices talk directly, encrypted.',
  },
  {
    icon: Layers,
    accent: 'indigo',
    title: 'Each holds a complete copy',
    subtitle: 'Every profile, ready for an emergency.',
  },
  {
    icon: KeyRound,
    accent: 'rose',
    title: 'Each has its own PIN',
    subtitle: 'Profile PINs stay the same on all of them.',
  },
] as const;
