import type { Feature } from '../../state/feature';

export const safetyFeature: Feature = {};
