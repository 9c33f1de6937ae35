import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { useLocale } from '../../components/componentContext';
import { Row } from '../../components/Row';
import { FlowScreen } from '../../components/screens/FlowScreen';
import { Section } from '../../components/Section';
import type { RecoveryTestResult } from '../../core/backup/testRecovery';
import { formatDecimal } from '../../core/money/formatMoney';
import { formatDateTime } from '../../core/schedule/formatDate';
import { formatCount } from '../../core/text/formatCount';
import { useAppNavigation } from '../../state/navigation';

export function RecoveryTestResultScreen({ result }: { result: RecoveryTestResult }): ReactNode {
  const navigation = useAppNavigation();
  const locale = useLocale();
  const { kitId, backupCreatedAt, unreadableRecordCount, missingAttachmentCount } = result;
  const isComplete = unreadableRecordCount === 0 && missingAttachmentCount === 0;
  const countsByLabel = {
    Profiles: result.profileCount,
    Records: result.recordCount,
    Attachments: result.attachmentCount,
  };

  return (
    <FlowScreen
      status={{
        icon: isComplete ? ShieldCheck : ShieldAlert,
        tone: isComplete ? 'success' : 'warning',
      }}
      title={isComplete ? 'Your kit works' : 'Your kit works, but something is missing'}
      message={`Kit ${kitId} opened the backup from ${formatDateTime(backupCreatedAt, locale)}, without your PIN.`}
      footer={<Button label="Done" onPress={navigation.goBack} />}
    >
      {unreadableRecordCount > 0 && (
        <Banner
          tone="warning"
          title={`${formatCount(unreadableRecordCount, 'record')} couldn’t be read.`}
          message="An older backup may have a good copy."
        />
      )}
      {missingAttachmentCount > 0 && (
        <Banner
          tone="warning"
          title={`The backup lacks ${formatCount(missingAttachmentCount, 'attachment')}.`}
          message="Sync with your other devices, then test again."
        />
      )}
      <Section
        label="Opened and read"
        footer="Put the kit back where your family will find it. Kinfolio will ask again in a year."
      >
        {Object.entries(countsByLabel).map(([label, count]) => (
          <Row
            key={label}
            title={label}
            trailingText={formatDecimal(count, locale)}
            aria-label={`${label}: ${count}`}
          />
        ))}
      </Section>
    </FlowScreen>
  );
}
