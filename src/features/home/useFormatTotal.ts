import type Big from 'big.js';

import { useLocale } from '../../components/componentContext';
import { formatMoney } from '../../core/money/formatMoney';

/** Home shows totals in whole units. */
export function useFormatTotal(currency: string): (amount: Big) => string {
  const locale = useLocale();
  return (amount) => formatMoney(amount, currency, locale, { form: 'whole' });
}
