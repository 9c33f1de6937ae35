import type { Feature } from '../../state/feature';

export const sharingFeature: Feature = {};
