import type { Feature } from '../../state/feature';

export const syncFeature: Feature = {};
