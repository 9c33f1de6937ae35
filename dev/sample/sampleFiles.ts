import { gzipSync, zlibSync } from 'fflate';

import { concatBytes, decodeHex, encodeUtf8 } from '../../src/core/encoding';
import type { FileContents } from '../fakes/fileContents';

/** A one-page PDF. `title` and `lines` must be ASCII without parentheses. */
export function createPdfFile(title: string, lines: string[]): FileContents {
  const body = lines.map((line) => `(${line}) '`).join(' ');
  const content = `BT /F1 24 Tf 72 700 Td (${title}) Tj /F1 12 Tf 0 -20 Td 22 TL ${body} ET`;
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    '<< /Type /Pages /Kids [3 0 R] /Count 1 >>',
    '<< /Type /Page /Parent 2 0 R /MediaBox [0 0 612 792] /Contents 4 0 R /Resources << /Font << /F1 5 0 R >> >> >>',
    `<< /Length ${content.length} >>\nstream\n${content}\nendstream`,
    '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>',
  ];
  let pdf = '%PDF-1.4\n';
  let crossReferences = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  objects.forEach((object, index) => {
    crossReferences += `${String(pdf.length).padStart(10, '0')} 00000 n \n`;
    pdf += `${index + 1} 0 obj\n${object}\nendobj\n`;
  });
  const trailer = `trailer\n<< /Size ${objects.length + 1} /Root 1 0 R >>\nstartxref\n${pdf.length}\n%%EOF\n`;
  const bytes = encodeUtf8(pdf + crossReferences + trailer);
  return { name: `${title}.pdf`, mimeType: 'application/pdf', bytes };
}

const IMAGE_WIDTH = 480;
const IMAGE_HEIGHT = 300;

/** `[paletteIndex, x, y, width, height]`: a header band, a portrait and lines of text. */
const CARD_RECTANGLES = [
  [1, 0, 0, 480, 56],
  [0, 24, 22, 150, 12],
  [2, 24, 80, 120, 150],
  [1, 62, 108, 44, 52],
  [1, 40, 170, 88, 60],
  [3, 168, 88, 220, 12],
  [2, 168, 124, 160, 10],
  [2, 168, 156, 260, 10],
  [2, 168, 188, 120, 10],
  [3, 24, 252, 432, 8],
  [3, 24, 270, 432, 8],
] as const;

function encodeUint32(value: number): Uint8Array {
  return decodeHex(value.toString(16).padStart(8, '0'));
}

function encodePngChunk(type: string, data: Uint8Array): Uint8Array {
  const body = concatBytes([encodeUtf8(type), data]);
  // fflate exports no CRC-32, but a gzip trailer starts with it, little-endian.
  const checksum = gzipSync(body).slice(-8, -4).reverse();
  return concatBytes([encodeUint32(data.length), body, checksum]);
}

/** A PNG drawing of an identity card. `accentColor` is six hex digits. */
export function createCardImageFile(name: string, accentColor: string): FileContents {
  // Each row starts with a filter byte, which stays 0.
  const rowLength = IMAGE_WIDTH + 1;
  const rows = new Uint8Array(rowLength * IMAGE_HEIGHT);
  for (const [paletteIndex, x, y, width, height] of CARD_RECTANGLES) {
    for (let row = y; row < y + height; row += 1) {
      const offset = row * rowLength + 1 + x;
      rows.fill(paletteIndex, offset, offset + width);
    }
  }
  const indexedColorFormat = Uint8Array.of(8, 3, 0, 0, 0);
  const header = [encodeUint32(IMAGE_WIDTH), encodeUint32(IMAGE_HEIGHT), indexedColorFormat];
  const bytes = concatBytes([
    decodeHex('89504e470d0a1a0a'),
    encodePngChunk('IHDR', concatBytes(header)),
    encodePngChunk('PLTE', decodeHex(`f7f4ec${accentColor}cfd3dc4a4741`)),
    encodePngChunk('IDAT', zlibSync(rows)),
    encodePngChunk('IEND', new Uint8Array()),
  ]);
  return { name: `${name}.png`, mimeType: 'image/png', bytes };
}
