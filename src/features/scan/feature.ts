import type { Feature } from '../../state/feature';

export const scanFeature: Feature = {};
