import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CategoryIcon } from '../../components/CategoryIcon';
import { Flag } from '../../components/Flag';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useToast } from '../../components/toast/useToast';
import { getLinkUrl } from '../../core/records/validation/contactDetails';
import type { SummarySection } from '../../core/summary/familySummary';
import type { Detail } from '../../core/summary/recordDetails';
import type { SummaryEntry } from '../../core/summary/summaryEntry';
import { useServices } from '../../state/hooks';
import { useAppNavigation } from '../../state/navigation';
import { createStyles } from '../../theme/createStyles';

function DetailLines({ details }: { details: readonly Detail[] }): ReactNode {
  if (details.length === 0) return null;
  return (
    <View>
      {details.map(({ label, text }) => (
        <Text key={label} variant="secondary" color="textMuted">
          {label}: <Text variant="secondary">{text}</Text>
        </Text>
      ))}
    </View>
  );
}

interface SummaryHeadingRowProps {
  section: SummarySection;
  areAmountsVisible: boolean;
}

export function SummaryHeadingRow({
  section,
  areAmountsVisible,
}: SummaryHeadingRowProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.heading}>
      <View style={styles.headingText}>
        <Text role="heading" variant="button">
          {section.title}
        </Text>
        <Text variant="secondary" color="textMuted">
          {section.advice}
        </Text>
        {areAmountsVisible && <DetailLines details={section.totals} />}
      </View>
      {section.country && <Flag country={section.country} />}
    </View>
  );
}

interface SummaryEntryRowProps {
  entry: SummaryEntry;
  areAmountsVisible: boolean;
}

export function SummaryEntryRow({ entry, areAmountsVisible }: SummaryEntryRowProps): ReactNode {
  const navigation = useAppNavigation();
  const { device } = useServices();
  const { showToast } = useToast();
  const { recordId, title, phone, amount } = entry;
  const phoneUrl = phone && getLinkUrl('phone', phone);
  const details = [
    ...(amount && areAmountsVisible ? [amount] : []),
    ...(phone ? [{ label: 'Phone', text: phone }] : []),
    ...entry.details,
  ];

  async function callPhone(url: string): Promise<void> {
    if (!(await device.openUrl(url)))
      showToast({ message: `This device can’t make calls. Dial ${phone}.` });
  }

  return (
    <Row
      title={title}
      subtitle={entry.subtitle}
      leading={<CategoryIcon category={entry.category} />}
      hasChevron={!phoneUrl}
      controls={
        phoneUrl && (
          <IconButton
            icon={Phone}
            label={`Call ${title}`}
            color="brand"
            onPress={() => callPhone(phoneUrl)}
          />
        )
      }
      onPress={() => navigation.navigate('RecordDetail', { recordId })}
    >
      <DetailLines details={details} />
    </Row>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  heading: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    padding: sizes.cardPadding,
  },
  headingText: { flex: 1, gap: 2 },
}));
