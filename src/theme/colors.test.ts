import {
  ACCENT_COLORS,
  COLORS_BY_SCHEME,
  FIXED_COLORS,
  NET_WORTH_COLORS,
  TONE_COLORS,
} from './colors';
import { getRgbContrastRatio } from './testing/contrast';

function getContrastRatio(...hexColors) {
  return getRgbContrastRatio(...hexColors.map((color) => [...Buffer.from(color.slice(1), 'hex')]));
}

const TEXT_COLORS = ['text', 'textBody', 'textMuted', 'brand', 'danger', 'warning', 'success'];
const BACKGROUND_COLORS = ['background', 'surface', 'surfaceVariant', 'surfaceRaised'];
const TEXT_PAIRS = [
  ...TEXT_COLORS.flatMap((text) => BACKGROUND_COLORS.map((background) => [text, background])),
  ...Object.values(TONE_COLORS).flatMap(({ foreground, tint }) => [
    [foreground, tint],
    ['text', tint],
  ]),
  ['onPrimary', 'primary'],
  ['onPrimary', 'danger'],
];

describe.each(Object.entries(COLORS_BY_SCHEME))('the %s scheme', (_scheme, colors) => {
  test.each(TEXT_PAIRS)('%s text on %s has a contrast of at least 4.5', (text, background) => {
    expect(getContrastRatio(colors[text], colors[background])).toBeGreaterThanOrEqual(4.5);
  });

  test.each(['background', 'surface'])(
    'an outline on %s has a contrast of at least 3',
    (background) => {
      expect(getContrastRatio(colors.outline, colors[background])).toBeGreaterThanOrEqual(3);
    },
  );
});

test.each(Object.entries(ACCENT_COLORS))('an icon on %s has a contrast of at least 3', (_, hex) => {
  expect(getContrastRatio(FIXED_COLORS.onAccent, hex)).toBeGreaterThanOrEqual(3);
});

test.each(['text', 'label', 'gain', 'loss'])(
  'net worth %s has a contrast of at least 4.5 on the lightest part of the gradient',
  (name) => {
    const ratio = getContrastRatio(NET_WORTH_COLORS[name], NET_WORTH_COLORS.gradientStart);
    expect(ratio).toBeGreaterThanOrEqual(4.5);
  },
);
