import { AccessibilityInfo } from 'react-native';

/** react-native-web lacks `sendAccessibilityEvent`, and a page cannot move a screen reader's cursor. */
export function ignoreAccessibilityEvents(): void {
  AccessibilityInfo.sendAccessibilityEvent = () => undefined;
}
