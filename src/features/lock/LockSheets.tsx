import type { ReactNode } from 'react';

import { AuthenticationSheet } from './AuthenticationSheet';
import { BiometricsOfferSheet } from './BiometricsOfferSheet';

export function LockSheets(): ReactNode {
  return (
    <>
      <BiometricsOfferSheet />
      <AuthenticationSheet />
    </>
  );
}
