import { useCallback, useMemo } from 'react';

import { createConverter, type Converter, type Rates } from '../core/money/converter';
import { listManualRates, readRateTable } from '../core/money/rateStore';
import type { Session } from '../core/profiles/session';
import type { RateTable } from '../core/services/rateSource';
import { areValuesEqual } from '../core/storage/entity';
import type { Vault } from '../core/vault/vault';
import { useSession } from './hooks';
import type { Query } from './useQuery';
import { useVaultQuery, useVaultSettings, useVaultValue } from './vaultHooks';

/** Lets a new screen convert on its first render, and keeps an unchanged table's identity. */
const lastTables = new WeakMap<Vault, RateTable | null>();

async function loadTable({ vault }: Session): Promise<RateTable | null> {
  const table = await readRateTable(vault);
  if (!areValuesEqual(lastTables.get(vault), table)) lastTables.set(vault, table);
  return lastTables.get(vault) ?? null;
}

export function useRates(): Query<Rates> {
  const { vault } = useSession();
  const query = useVaultQuery(loadTable, ['localSecret']);
  const table = query.data === undefined ? lastTables.get(vault) : query.data;
  const readManualRates = useCallback(() => listManualRates(vault), [vault]);
  const manualRates = useVaultValue(readManualRates, ['rate']);
  const data = useMemo(
    () => (table === undefined ? undefined : { table, manualRates }),
    [table, manualRates],
  );
  return { ...query, data };
}

/** Converts into the preferred currency. Null until the rates are read. */
export function useConverter(): Converter | null {
  const rates = useRates().data;
  const { preferredCurrency } = useVaultSettings();
  return useMemo(
    () => (rates ? createConverter(rates, preferredCurrency) : null),
    [rates, preferredCurrency],
  );
}
