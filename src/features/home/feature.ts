import type { Feature } from '../../state/feature';

export const homeFeature: Feature = {};
