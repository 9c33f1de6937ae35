import { findRateUrlHost } from '../../core/money/parseRateUrlTemplate';
import { useAppSelector, useServices } from '../../state/hooks';

/** Null when rates are manual. */
export function useRateSourceName(): string | null {
  const { rateSource, device } = useServices();
  const urlTemplate = useAppSelector((state) => state.deviceSettings.rateUrlTemplate);
  if (!rateSource.isConfigured(urlTemplate)) return null;
  return findRateUrlHost(urlTemplate ?? device.getInfo().defaultRateUrl ?? '') ?? 'Default';
}
