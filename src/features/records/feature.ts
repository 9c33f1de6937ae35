import type { Feature } from '../../state/feature';

export const recordsFeature: Feature = {};
