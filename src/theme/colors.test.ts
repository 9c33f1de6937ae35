import {
  ACCENT_COLORS,
  COLORS_BY_SCHEME,
  FIXED_COLORS,
  NET_WORTH_COLORS,
  TONE_COLORS,
} from './colors';

// Relative luminance and contrast ratio as WCAG 2.2 defines them.
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hexByte) => {
    const channel = parseInt(hexByte, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_COLORS = ['text', 'textBody', 'textMuted', 'brand', 'danger', 'warning', 'success'];
const GROUND_COLORS = ['background', 'surface', 'surfaceVariant', 'surfaceRaised'];
const TEXT_PAIRS = [
  ...TEXT_COLORS.flatMap((text) => GROUND_COLORS.map((ground) => [text, ground])),
  ...Object.values(TONE_COLORS).flatMap(({ foreground, tint }) => [
    [foreground, tint],
    ['text', tint],
  ]),
  ['onPrimary', 'primary'],
  ['onPrimary', 'danger'],
];

describe.each(Object.entries(COLORS_BY_SCHEME))('the %s scheme', (_scheme, colors) => {
  test.each(TEXT_PAIRS)('%s text on %s has a contrast of at least 4.5', (text, ground) => {
    expect(getContrastRatio(colors[text], colors[ground])).toBeGreaterThanOrEqual(4.5);
  });

  test.each(['background', 'surface'])(
    'an outline on %s has a contrast of at least 3',
    (ground) => {
      expect(getContrastRatio(colors.outline, colors[ground])).toBeGreaterThanOrEqual(3);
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
