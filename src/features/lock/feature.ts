import type { Feature } from '../../state/feature';

export const lockFeature: Feature = {};
