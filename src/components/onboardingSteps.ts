import type { StepIndicatorProps } from './StepIndicator';

const ONBOARDING_STEPS = ['pin', 'biometrics', 'profile', 'kit', 'backupLocation'] as const;

export function getOnboardingStep(step: (typeof ONBOARDING_STEPS)[number]): StepIndicatorProps {
  return { stepNumber: ONBOARDING_STEPS.indexOf(step) + 1, stepCount: ONBOARDING_STEPS.length };
}
