import path from 'node:path';
import { parseArgs } from 'node:util';

import { DEVICE_SIZES, type DeviceSize } from '../../dev/previewProtocol';
import type { ColorScheme } from './captureScreen';

const SIZES = Object.keys(DEVICE_SIZES) as DeviceSize[];
const COLOR_SCHEMES: ColorScheme[] = ['light', 'dark'];

const USAGE = `Usage: npm run screenshots -- DIRECTORY [--only PATTERN] [--size ${SIZES.join('|')}] [--text-scale NUMBER] [--theme light|dark]`;

export interface ScreenshotOptions {
  outputDirectory: string;
  /** Tested against `FILE/SCENARIO`, where FILE is the scene file's name without extension. */
  scenarioPattern: RegExp;
  size: DeviceSize;
  textScale: number;
  colorSchemes: ColorScheme[];
}

export function parseScreenshotOptions(): ScreenshotOptions {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      only: { type: 'string', default: '' },
      size: { type: 'string', default: '390' },
      'text-scale': { type: 'string', default: '1' },
      theme: { type: 'string' },
    },
  });
  const [outputDirectory] = positionals;
  const size = SIZES.find((name) => name === values.size);
  const textScale = Number(values['text-scale']);
  const colorSchemes = COLOR_SCHEMES.filter((name) => name === (values.theme ?? name));
  if (!outputDirectory || !size || !(textScale > 0) || colorSchemes.length === 0) {
    throw new Error(USAGE);
  }
  return {
    outputDirectory: path.resolve(outputDirectory),
    scenarioPattern: new RegExp(values.only, 'i'),
    size,
    textScale,
    colorSchemes,
  };
}
