import type { ReactNode } from 'react';

import { Card } from '../../../components/Card';
import { useLocale } from '../../../components/componentContext';
import { Row } from '../../../components/Row';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet';
import { formatAmount } from '../../../core/records/historyDescription';
import type { AffectedAmount } from '../../../core/records/listAffectedAmounts';

export interface CurrencyChange {
  currentCurrency: string | null;
  restoredCurrency: string;
  affectedAmounts: AffectedAmount[];
  restore: () => Promise<unknown>;
}

interface CurrencyChangeSheetProps {
  change: CurrencyChange | null;
  onClose: () => void;
}

export function CurrencyChangeSheet({ change, onClose }: CurrencyChangeSheetProps): ReactNode {
  const locale = useLocale();
  return (
    <ConfirmSheet
      isOpen={change !== null}
      onClose={onClose}
      title={`Change this record to ${change?.restoredCurrency}?`}
      message="A record has one currency. These amounts keep their numbers and aren’t converted."
      confirmLabel={`Put back in ${change?.restoredCurrency}`}
      onConfirm={async () => {
        await change?.restore();
        onClose();
      }}
    >
      <Card>
        {change?.affectedAmounts.map(({ registerName, label, amount }) => (
          <Row
            key={registerName}
            title={label}
            subtitle={`${formatAmount(amount, change.currentCurrency, locale)} becomes ${formatAmount(amount, change.restoredCurrency, locale)}`}
          />
        ))}
      </Card>
    </ConfirmSheet>
  );
}
