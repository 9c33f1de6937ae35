import { useKeyboardState } from 'react-native-keyboard-controller';

/** 0 while the keyboard is hidden; the library keeps the last height. */
export function useKeyboardHeight(): number {
  return useKeyboardState((state) => (state.isVisible ? state.height : 0));
}
