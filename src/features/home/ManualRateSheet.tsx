import Big from 'big.js';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { useState, type ReactNode } from 'react';

import { Button } from '../../components/Button';
import { useLocale } from '../../components/componentContext';
import { IconButton } from '../../components/IconButton';
import { useToast } from '../../components/toast/useToast';
import type { Converter, ManualRate } from '../../core/money/converter';
import { getCurrencyName } from '../../core/money/currencies';
import { formatMoney } from '../../core/money/formatMoney';
import { clearManualRate, setManualRate } from '../../core/money/rateStore';
import { useSession } from '../../state/hooks';
import { AmountSheet } from './AmountSheet';

const EXAMPLE_AMOUNT = '100';
const FETCHED_RATE_DIGITS = 6;
/** Enough to give a typed rate back unchanged. */
const MANUAL_RATE_DIGITS = 14;

interface ManualRateSheetProps {
  isOpen: boolean;
  onClose: () => void;
  currency: string;
  converter: Converter;
  manualRate: ManualRate | undefined;
}

/** Key it by `currency`, since the direction that it asks in starts from that currency's rate. */
export function ManualRateSheet(props: ManualRateSheetProps): ReactNode {
  const { isOpen, onClose, currency, converter, manualRate } = props;
  const session = useSession();
  const locale = useLocale();
  const { showToast } = useToast();
  const price = converter.getRate(currency)?.price;
  const [isInverted, setIsInverted] = useState(price?.lt(1) ?? false);
  const referenceCurrency = converter.currency;
  const [unitCurrency, quoteCurrency] = isInverted
    ? [referenceCurrency, currency]
    : [currency, referenceCurrency];
  const currentRate = price && (isInverted ? Big(1).div(price) : price);

  function describeRate(rate: string): string {
    const unitText = formatMoney(EXAMPLE_AMOUNT, unitCurrency, locale, { form: 'whole' });
    return `${unitText} is ${formatMoney(Big(rate).times(EXAMPLE_AMOUNT), quoteCurrency, locale)}`;
  }

  async function saveRate(rate: string): Promise<void> {
    const [amount, referenceAmount] = isInverted ? [rate, '1'] : ['1', rate];
    await setManualRate(session, { currency, amount, referenceCurrency, referenceAmount });
    showToast({ message: `Rate for ${currency} saved`, tone: 'success' });
  }

  async function removeRate(rate: ManualRate): Promise<void> {
    await clearManualRate(session, currency);
    onClose();
    showToast({
      message: `Your rate for ${currency} was removed`,
      action: { label: 'Undo', onPress: () => setManualRate(session, rate) },
    });
  }

  return (
    <AmountSheet
      isOpen={isOpen}
      onClose={onClose}
      title={getCurrencyName(currency)}
      message="A rate that you set stays until you change or remove it."
      label={`1 ${unitCurrency} in ${quoteCurrency}`}
      initialAmount={
        currentRate?.prec(manualRate ? MANUAL_RATE_DIGITS : FETCHED_RATE_DIGITS).toFixed() ?? null
      }
      keyboardType="decimal-pad"
      describeAmount={describeRate}
      onSave={saveRate}
      errorMessages={{
        rateNotPositive: 'Enter a rate above zero.',
        rateOutOfRange: 'No currency has a rate like that. Check the number of zeros.',
      }}
      trailing={
        <IconButton
          variant="plain"
          icon={ArrowUpDown}
          label="Swap currencies"
          onPress={() => setIsInverted(!isInverted)}
        />
      }
    >
      {manualRate && (
        <Button label="Remove my rate" variant="outlined" onPress={() => removeRate(manualRate)} />
      )}
    </AmountSheet>
  );
}
