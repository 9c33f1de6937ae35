import type { Feature } from '../../state/feature';

export const profilesFeature: Feature = {};
