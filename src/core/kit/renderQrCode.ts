import { create as createQrCode } from 'qrcode';

import { html, type SafeHtml } from '../text/escapeHtml';

const QUIET_ZONE_MODULE_COUNT = 4;

/** Inline SVG. Level Q still decodes with a quarter of the symbol lost to a fold or a stain. */
export function renderQrCode(text: string): SafeHtml {
  const { modules } = createQrCode(text, { errorCorrectionLevel: 'Q' });
  const squares: string[] = [];
  for (let row = 0; row < modules.size; row += 1) {
    for (let column = 0; column < modules.size; column += 1) {
      if (modules.get(row, column)) squares.push(`M${column} ${row}h1v1h-1z`);
    }
  }
  const origin = -QUIET_ZONE_MODULE_COUNT;
  const size = modules.size + 2 * QUIET_ZONE_MODULE_COUNT;
  return html`<svg
    class="qr"
    viewBox="${origin} ${origin} ${size} ${size}"
    role="img"
    aria-label="The recovery code as a QR code"
  >
    <path fill="#000" d="${squares.join('')}" />
  </svg>`;
}
