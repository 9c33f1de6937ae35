import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Flag } from '../../components/Flag';
import { ProgressBar } from '../../components/ProgressBar';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import type { NetWorth } from '../../core/money/computeNetWorth';
import { getCountryName } from '../../core/money/countries';
import { useOpenFigure } from './routes';
import { useFormatTotal } from './useFormatTotal';

const COLLAPSED_ROW_COUNT = 6;

export function CountrySection({ netWorth }: { netWorth: NetWorth }): ReactNode {
  const { countries, currency } = netWorth;
  const openFigure = useOpenFigure();
  const formatTotal = useFormatTotal(currency);
  const [isExpanded, setIsExpanded] = useState(false);
  if (countries.length === 0) return null;

  const magnitudeSum = countries.reduce((sum, { amount }) => sum + amount.abs().toNumber(), 0);
  const toggleAction = {
    label: isExpanded ? 'Show fewer' : `Show all ${countries.length}`,
    onPress: () => setIsExpanded(!isExpanded),
  };
  return (
    <Section
      heading="By country"
      action={countries.length > COLLAPSED_ROW_COUNT ? toggleAction : undefined}
    >
      {countries
        .slice(0, isExpanded ? undefined : COLLAPSED_ROW_COUNT)
        .map(({ country, amount }) => {
          const name = country ? getCountryName(country) : 'No country';
          return (
            <Row
              key={name}
              aria-label={`${name}, ${formatTotal(amount)}`}
              leading={<Flag country={country} />}
              title={name}
              trailingText={formatTotal(amount)}
              onPress={() => openFigure({ kind: 'country', country })}
            >
              <View aria-hidden>
                <ProgressBar
                  fraction={amount.abs().toNumber() / magnitudeSum}
                  color={amount.lt(0) ? 'danger' : 'brand'}
                  accessibilityLabel={name}
                />
              </View>
            </Row>
          );
        })}
    </Section>
  );
}
