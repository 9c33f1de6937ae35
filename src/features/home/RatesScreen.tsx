import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';

import { EmptyState } from '../../components/EmptyState';
import { SearchField } from '../../components/fields/SearchField';
import { CardList } from '../../components/screens/CardList';
import { DetailScreen } from '../../components/screens/DetailScreen';
import type { ManualRate } from '../../core/money/converter';
import { CURRENCIES, getCurrencyName } from '../../core/money/currencies';
import { normalizeText } from '../../core/text/normalizeText';
import { useAppNavigation, type ScreenProps } from '../../state/navigation';
import { useNow } from '../../state/useNow';
import { useConverter, useRates } from '../../state/useRates';
import { usePermission, useSummaries, useVaultSettings } from '../../state/vaultHooks';
import { ManualRateSheet } from './ManualRateSheet';
import { RateRow } from './RateRow';
import { RateSourceCard } from './RateSourceCard';
import { useNetWorth } from './useNetWorth';

function filterCurrencies(currencies: Iterable<string>, searchText: string): string[] {
  const term = normalizeText(searchText.trim());
  return [...currencies].filter((code) =>
    normalizeText(`${code} ${getCurrencyName(code)}`).includes(term),
  );
}

export function RatesScreen({ route }: ScreenProps<'Rates'>): ReactNode {
  const navigation = useAppNavigation();
  const query = useRates();
  const converter = useConverter();
  const nowMs = useNow();
  const canEdit = usePermission('canEdit');
  const { preferredCurrency } = useVaultSettings();
  const { foreignCurrencies: usedCurrencies = [], missingCurrencies = [] } =
    useNetWorth(useSummaries('family')).data ?? {};
  const [searchText, setSearchText] = useState('');
  const [selectedCurrency, setSelectedCurrency] = useState(route.params?.currency);
  const [isSheetOpen, setIsSheetOpen] = useState(canEdit && selectedCurrency !== undefined);

  const manualRates = query.data?.manualRates ?? [];
  const currencies = new Set([
    ...missingCurrencies,
    ...usedCurrencies,
    ...manualRates.map(({ currency }) => currency).sort(),
    ...CURRENCIES.map(({ code }) => code),
  ]);
  currencies.delete(preferredCurrency);

  function findManualRate(currency: string): ManualRate | undefined {
    return manualRates.find((rate) => rate.currency === currency);
  }

  function openSheet(currency: string): void {
    setSelectedCurrency(currency);
    setIsSheetOpen(true);
  }

  function renderRow(currency: string): ReactNode {
    if (!converter) return null;
    return (
      <RateRow
        currency={currency}
        converter={converter}
        manualRate={findManualRate(currency)}
        isInUse={usedCurrencies.includes(currency)}
        nowMs={nowMs}
        onPress={canEdit ? () => openSheet(currency) : undefined}
      />
    );
  }

  return (
    <>
      <DetailScreen
        title="Exchange rates"
        subtitle={`Totals are shown in ${preferredCurrency}`}
        onBack={navigation.goBack}
        list={
          <CardList
            query={query}
            items={converter ? filterCurrencies(currencies, searchText) : []}
            getKey={(currency) => currency}
            getSectionLabel={(currency) =>
              usedCurrencies.includes(currency) ? 'In your records' : 'Other currencies'
            }
            renderRow={renderRow}
            empty={
              <EmptyState
                icon={SearchX}
                title="No currency found"
                message="Try its name or its 3-letter code."
              />
            }
          />
        }
      >
        {query.data && <RateSourceCard table={query.data.table} />}
        <SearchField label="Search currencies" value={searchText} onChangeText={setSearchText} />
      </DetailScreen>
      {converter && selectedCurrency && (
        <ManualRateSheet
          key={selectedCurrency}
          isOpen={isSheetOpen}
          onClose={() => setIsSheetOpen(false)}
          currency={selectedCurrency}
          converter={converter}
          manualRate={findManualRate(selectedCurrency)}
        />
      )}
    </>
  );
}
