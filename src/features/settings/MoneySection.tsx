import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Coins from 'lucide-react-native/icons/coins';
import Globe from 'lucide-react-native/icons/globe';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState, type ReactNode } from 'react';

import { CURRENCY_OPTIONS } from '../../components/fields/CurrencyField';
import { IconTile } from '../../components/IconTile';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { SearchableOptionSheet } from '../../components/sheets/SearchableOptionSheet';
import { ToggleRow } from '../../components/ToggleRow';
import { setPreferredCurrency } from '../../core/vault/vaultSettings';
import { useAppDispatch, useAppSelector, useSession } from '../../state/hooks';
import { useAppNavigation } from '../../state/navigation';
import { usePermission, useVaultSettings } from '../../state/vaultHooks';
import { updateRateSettings } from './updateRateSettings';
import { useRateSourceName } from './useRateSourceName';

function describeSection(isReadOnly: boolean, canEdit: boolean, hasSource: boolean): string {
  if (isReadOnly) return 'These can’t be changed while Kinfolio is read-only.';
  if (!canEdit) return 'The family shares these, and this profile isn’t allowed to edit them.';
  return hasSource
    ? 'Totals for the whole family use the preferred currency.'
    : 'Rates are manual until you add a source.';
}

export function MoneySection(): ReactNode {
  const session = useSession();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const canEdit = usePermission('canEdit');
  const { preferredCurrency } = useVaultSettings();
  const sourceName = useRateSourceName();
  const isRefreshEnabled = useAppSelector((state) => state.deviceSettings.isRateRefreshEnabled);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <>
      <Section
        label="Money"
        footer={describeSection(session.vault.isReadOnly, canEdit, sourceName !== null)}
      >
        <Row
          leading={<IconTile icon={Coins} accent="gold" />}
          title="Preferred currency"
          trailingSubtext={preferredCurrency}
          hasChevron
          isDisabled={!canEdit}
          onPress={() => setIsPickerOpen(true)}
        />
        <Row
          leading={<IconTile icon={ArrowRightLeft} accent="teal" />}
          title="Exchange rates"
          hasChevron
          onPress={() => navigation.navigate('Rates')}
        />
        {sourceName && (
          <ToggleRow
            leading={<IconTile icon={RefreshCw} accent="blue" />}
            title="Refresh rates daily"
            isOn={isRefreshEnabled}
            isDisabled={!canEdit}
            onChange={(isOn) =>
              dispatch(updateRateSettings(session, { isRateRefreshEnabled: isOn }))
            }
          />
        )}
        <Row
          leading={<IconTile icon={Globe} accent="indigo" />}
          title="Rate source"
          trailingSubtext={sourceName ?? 'None'}
          hasChevron
          isDisabled={!canEdit}
          onPress={() => navigation.navigate('RateSource')}
        />
      </Section>
      <SearchableOptionSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        title="Preferred currency"
        searchLabel="Search currencies"
        options={CURRENCY_OPTIONS}
        selectedValue={preferredCurrency}
        onSelect={(currency) => setPreferredCurrency(session, currency)}
      />
    </>
  );
}
