import jsQR from 'jsqr';

const QUIET_ZONE_PX = 32;
const MIN_QR_CODE_WIDTH_PX = 100;
const SVG_RASTER_SCALE = 4;

async function rasterizeImage(imageUrl: string, scale: number): Promise<ImageData> {
  const image = new Image();
  image.src = imageUrl;
  await image.decode();
  const width = image.width * scale;
  const height = image.height * scale;
  const canvas = new OffscreenCanvas(width + 2 * QUIET_ZONE_PX, height + 2 * QUIET_ZONE_PX);
  const context = canvas.getContext('2d')!;
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.drawImage(image, QUIET_ZONE_PX, QUIET_ZONE_PX, width, height);
  return context.getImageData(0, 0, canvas.width, canvas.height);
}

/** Resolves null when the image holds no QR code. */
export async function decodeQrCode(imageUrl: string): Promise<string | null> {
  const scale = imageUrl.startsWith('data:image/svg') ? SVG_RASTER_SCALE : 1;
  const { data, width, height } = await rasterizeImage(imageUrl, scale);
  return jsQR(data, width, height)?.data ?? null;
}

/** Resolves to a data URL of the first QR code that this page displays. */
export async function findDisplayedQrCode(): Promise<string | null> {
  for (const svg of document.querySelectorAll('svg')) {
    if (svg.getBoundingClientRect().width < MIN_QR_CODE_WIDTH_PX) continue;
    const markup = new XMLSerializer().serializeToString(svg);
    const imageUrl = `data:image/svg+xml,${encodeURIComponent(markup)}`;
    if ((await decodeQrCode(imageUrl)) !== null) return imageUrl;
  }
  return null;
}
