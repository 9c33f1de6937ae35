import type { Feature } from '../../state/feature';
import { CreateVaultScreen } from './CreateVaultScreen';
import { WelcomeScreen } from './WelcomeScreen';

declare module '../../state/navigation' {
  interface RouteParams {
    CreateVault: undefined;
  }
}

export const onboardingFeature: Feature = {
  publicScreens: { Welcome: WelcomeScreen, CreateVault: CreateVaultScreen },
};
