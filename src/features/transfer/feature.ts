import type { Feature } from '../../state/feature';

export const transferFeature: Feature = {};
