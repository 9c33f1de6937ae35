import { Platform } from 'react-native';

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADII = { badge: 6, tile: 10, banner: 14, card: 16, sheet: 32, pill: 999 } as const;

export const SIZES = {
  screenInset: 16,
  cardPadding: 14,
  cardGap: 10,
  touchTarget: Platform.OS === 'android' ? 48 : 44,
  button: 52,
  row: 56,
  tabBar: 56,
  maxContentWidth: 720,
  /** The cap for flows, sheets and toasts. */
  maxNarrowWidth: 480,
} as const;

export const DURATIONS_MS = { stateChange: 140, entrance: 280 } as const;

export const OPACITIES = { pressed: 0.6, disabled: 0.4 } as const;

export const FLOATING_SHADOW = '0 6px 20px rgba(0, 0, 0, 0.12)';
