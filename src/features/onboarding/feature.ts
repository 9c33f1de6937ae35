import type { Feature } from '../../state/feature';

export const onboardingFeature: Feature = {};
