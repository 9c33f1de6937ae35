import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { useLocale } from '../../components/componentContext';
import { Row } from '../../components/Row';
import { FlowScreen } from '../../components/screens/FlowScreen';
import { Section } from '../../components/Section';
import { formatDecimal } from '../../core/money/formatMoney';
import { MAX_OFF_DEVICE_AGE_MS } from '../../core/safety/safetyChecks';
import type { BackupOrigin } from '../../core/safety/testedBackup';
import type { RecoveryTestResult } from '../../core/safety/testRecovery';
import { formatDateTime, formatTimeAgo } from '../../core/schedule/formatDate';
import { formatCount } from '../../core/text/formatCount';
import { useAppNavigation } from '../../state/navigation';
import { useNow } from '../../state/useNow';
import { BackupOriginIcon } from './BackupOriginIcon';

function describeOrigin(origin: BackupOrigin): { title: string; subtitle: string } {
  switch (origin.kind) {
    case 'location':
      return { title: `The newest copy in ${origin.locationName}`, subtitle: origin.fileName };
    case 'chosenFile':
      return { title: 'The file that you chose', subtitle: origin.fileName };
    case 'inApp':
      return {
        title: 'The backup on this device',
        subtitle: 'Your family needs a copy that is kept somewhere else, too.',
      };
  }
}

export function RecoveryTestResultScreen({ result }: { result: RecoveryTestResult }): ReactNode {
  const navigation = useAppNavigation();
  const locale = useLocale();
  const nowMs = useNow();
  const { origin, kitId, backupCreatedAt, unreadableRecordCount, missingAttachmentCount } = result;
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
      {nowMs - backupCreatedAt > MAX_OFF_DEVICE_AGE_MS && (
        <Banner
          tone="warning"
          title={`This backup was made ${formatTimeAgo(backupCreatedAt, nowMs)}.`}
          message="It lacks every change since, so save a new copy."
        />
      )}
      <Section label="What was tested">
        <Row {...describeOrigin(origin)} leading={<BackupOriginIcon kind={origin.kind} />} />
      </Section>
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
