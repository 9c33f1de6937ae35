export type ColorScheme = 'light' | 'dark';

const LIGHT_COLORS = {
  background: '#F4F2EE',
  surface: '#FFFFFF',
  surfaceVariant: '#E9E5DE',
  /** The background of the tab bar, which floats above cards. */
  surfaceRaised: '#FFFFFF',
  divider: '#EEEBE5',
  border: '#E4E0D8',
  outline: '#827D74',
  text: '#1C1B19',
  textBody: '#4A4741',
  textMuted: '#66625B',
  primary: '#141414',
  onPrimary: '#FDFDFC',
  brand: '#27388B',
  brandTint: '#ECEAF6',
  danger: '#B52F26',
  dangerTint: '#FDEDEB',
  warning: '#874300',
  warningTint: '#FFF6E8',
  success: '#26704A',
  successTint: '#E8F2EC',
  scrim: '#00000059',
};

export type ColorName = keyof typeof LIGHT_COLORS;
export type Colors = Readonly<Record<ColorName, string>>;

const DARK_COLORS: Colors = {
  background: '#0E0D0C',
  surface: '#1F1E1C',
  surfaceVariant: '#2A2826',
  surfaceRaised: '#2A2826',
  divider: '#2C2A27',
  border: '#3A3733',
  outline: '#7A756D',
  text: '#F2EFEA',
  textBody: '#C9C4BA',
  textMuted: '#A39E95',
  primary: '#EDEDEC',
  onPrimary: '#0E0E0E',
  brand: '#8FA6F7',
  brandTint: '#23264A',
  danger: '#F27A6D',
  dangerTint: '#44221D',
  warning: '#F2A64F',
  warningTint: '#44351D',
  success: '#62D092',
  successTint: '#1B3A29',
  scrim: '#000000A6',
};

export const COLORS_BY_SCHEME: Record<ColorScheme, Colors> = {
  light: LIGHT_COLORS,
  dark: DARK_COLORS,
};

export type Tone = 'neutral' | 'brand' | 'success' | 'warning' | 'danger';

export const TONE_COLORS: Record<Tone, { foreground: ColorName; tint: ColorName }> = {
  neutral: { foreground: 'textBody', tint: 'surfaceVariant' },
  brand: { foreground: 'brand', tint: 'brandTint' },
  success: { foreground: 'success', tint: 'successTint' },
  warning: { foreground: 'warning', tint: 'warningTint' },
  danger: { foreground: 'danger', tint: 'dangerTint' },
};

/** Backgrounds of icon tiles, avatars and chart segments in both schemes. Too light for small text. */
export const ACCENT_COLORS = {
  indigo: '#5873E8',
  teal: '#128BA5',
  rose: '#CC4268',
  gold: '#A67C05',
  purple: '#9A5FD6',
  blue: '#1E72DC',
  gray: '#6E6B66',
} as const;

export type AccentName = keyof typeof ACCENT_COLORS;

/** Colours that are the same in both schemes. */
export const FIXED_COLORS = {
  onAccent: '#FFFFFF',
  qrBackground: '#FFFFFF',
  qrModule: '#000000',
  cameraBackground: '#000000',
} as const;

export const NET_WORTH_COLORS = {
  gradientStart: '#2C3F9B',
  gradientEnd: '#18215A',
  text: '#FFFFFF',
  label: '#C9D0F5',
  gain: '#9BE7BC',
  loss: '#FFB4AB',
  marker: '#F5C25B',
  /** Translucent white for the Reveal button and the divider. */
  overlay: '#FFFFFF24',
} as const;
