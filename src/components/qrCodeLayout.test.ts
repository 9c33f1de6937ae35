import { computeQrCodeLayout } from './qrCodeLayout';

// Version 30, which a share of 1,500 bytes needs.
const MODULE_COUNT = 137;

describe.each([
  { width: 320, pixelRatio: 2, expectedModulePixels: 4 },
  { width: 375, pixelRatio: 2, expectedModulePixels: 5 },
  { width: 360, pixelRatio: 3, expectedModulePixels: 7 },
  { width: 411, pixelRatio: 2.625, expectedModulePixels: 7 },
])('the densest code at $width points and $pixelRatio×', (screen) => {
  const { width, pixelRatio, expectedModulePixels } = screen;
  const { symbolSize, padding } = computeQrCodeLayout({
    moduleCount: MODULE_COUNT,
    preferredSize: width - 32,
    maxSize: width,
    pixelRatio,
  });

  test('has a whole number of pixels per module', () => {
    expect((symbolSize * pixelRatio) / MODULE_COUNT).toBeCloseTo(expectedModulePixels);
  });

  test('keeps a quiet zone of 4 modules', () => {
    expect(Math.round(padding * pixelRatio)).toBeGreaterThanOrEqual(4 * expectedModulePixels);
  });

  test('fits the screen', () => {
    expect(symbolSize + 2 * padding).toBeLessThanOrEqual(width);
  });
});
