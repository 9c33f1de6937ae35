import type { Feature } from '../../state/feature';

export const settingsFeature: Feature = {};
