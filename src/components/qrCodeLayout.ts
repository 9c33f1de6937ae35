/** The margin that the QR standard requires on each side. */
const QUIET_ZONE_MODULE_COUNT = 4;

interface QrCodeConstraints {
  /** Along one side of the symbol. */
  moduleCount: number;
  /** In points, with the quiet zone. */
  preferredSize: number;
  maxSize: number;
  pixelRatio: number;
}

/**
 * Gives each module a whole number of pixels, since anti-aliased edges make a dense code
 * unreadable. The result exceeds `preferredSize` where that is the nearest such size.
 */
export function computeQrCodeLayout({
  moduleCount,
  preferredSize,
  maxSize,
  pixelRatio,
}: QrCodeConstraints): { symbolSize: number; padding: number } {
  const totalModuleCount = moduleCount + 2 * QUIET_ZONE_MODULE_COUNT;
  const modulePixels = Math.min(
    Math.round((preferredSize * pixelRatio) / totalModuleCount),
    Math.floor((maxSize * pixelRatio) / totalModuleCount),
  );
  const symbolPixels = moduleCount * modulePixels;
  const paddingPixels = Math.max(
    QUIET_ZONE_MODULE_COUNT * modulePixels,
    Math.floor((preferredSize * pixelRatio - symbolPixels) / 2),
  );
  return { symbolSize: symbolPixels / pixelRatio, padding: paddingPixels / pixelRatio };
}
