import { InstrumentSans_400Regular } from '@expo-google-fonts/instrument-sans/400Regular';
import { InstrumentSans_600SemiBold } from '@expo-google-fonts/instrument-sans/600SemiBold';
import type { TextStyle } from 'react-native';

// The build without ligatures: the standard one draws "!=" in a password as one glyph, and React
// Native cannot turn contextual alternates off.
import JetBrainsMonoNL_500Medium from '../../assets/fonts/JetBrainsMonoNL-Medium.ttf';

/** The argument of expo-font's `useFonts`. */
export const FONT_ASSETS = {
  InstrumentSans_400Regular,
  InstrumentSans_600SemiBold,
  JetBrainsMonoNL_500Medium,
};

// Each weight is its own family, because Android does not select a loaded font by `fontWeight`.
const FONT_FAMILIES = {
  regular: 'InstrumentSans_400Regular',
  semibold: 'InstrumentSans_600SemiBold',
  mono: 'JetBrainsMonoNL_500Medium',
} as const satisfies Record<string, keyof typeof FONT_ASSETS>;

const { regular, semibold, mono } = FONT_FAMILIES;

export const TEXT_STYLES = {
  display: { fontFamily: semibold, fontSize: 38, lineHeight: 44, letterSpacing: -0.8 },
  pageTitle: { fontFamily: semibold, fontSize: 34, lineHeight: 40, letterSpacing: -0.8 },
  flowTitle: { fontFamily: semibold, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  title: { fontFamily: semibold, fontSize: 24, lineHeight: 30, letterSpacing: -0.4 },
  heading: { fontFamily: semibold, fontSize: 20, lineHeight: 26, letterSpacing: -0.2 },
  button: { fontFamily: semibold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: regular, fontSize: 16, lineHeight: 21 },
  bodyStrong: { fontFamily: semibold, fontSize: 16, lineHeight: 21 },
  action: { fontFamily: semibold, fontSize: 15, lineHeight: 20 },
  callout: { fontFamily: regular, fontSize: 14, lineHeight: 18 },
  calloutStrong: { fontFamily: semibold, fontSize: 14, lineHeight: 18 },
  secondary: { fontFamily: regular, fontSize: 13, lineHeight: 17 },
  secondaryStrong: { fontFamily: semibold, fontSize: 13, lineHeight: 17 },
  label: { fontFamily: regular, fontSize: 12, lineHeight: 16 },
  caption: { fontFamily: regular, fontSize: 11, lineHeight: 14 },
  captionStrong: { fontFamily: semibold, fontSize: 11, lineHeight: 14 },
  mono: { fontFamily: mono, fontSize: 16, lineHeight: 21 },
  code: { fontFamily: mono, fontSize: 20, lineHeight: 26, letterSpacing: 2 },
  codeLarge: { fontFamily: mono, fontSize: 26, lineHeight: 32 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;
