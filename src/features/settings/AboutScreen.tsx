import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Scale from 'lucide-react-native/icons/scale';
import Share from 'lucide-react-native/icons/share';
import Store from 'lucide-react-native/icons/store';
import Wifi from 'lucide-react-native/icons/wifi';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Logo } from '../../components/Logo';
import { Row } from '../../components/Row';
import { DetailScreen } from '../../components/screens/DetailScreen';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useAppSelector, useServices } from '../../state/hooks';
import { useAppNavigation } from '../../state/navigation';
import { createStyles } from '../../theme/createStyles';
import { useRateSourceName } from './useRateSourceName';

function describeRateRequest(sourceName: string | null, isRefreshEnabled: boolean): string {
  if (!sourceName) return 'No source is set, so Kinfolio makes no request.';
  const timing = isRefreshEnabled ? 'Once a day' : 'When you tap Refresh';
  return `${timing}, Kinfolio asks your rate source for its whole table. The source sees your internet address, and nothing from your vault.`;
}

export function AboutScreen(): ReactNode {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { appVersion } = useServices().device.getInfo();
  const sourceName = useRateSourceName();
  const isRefreshEnabled = useAppSelector((state) => state.deviceSettings.isRateRefreshEnabled);

  return (
    <DetailScreen backLabel="Settings" onBack={navigation.goBack}>
      <View style={styles.header}>
        <Logo size={64} />
        <Text role="heading" variant="title">
          Kinfolio
        </Text>
        <Text variant="callout" color="textMuted">
          Version {appVersion}
        </Text>
      </View>
      <Section
        label="What leaves this device"
        footer="That is all. There is no account, no cloud, no tracking and no usage data."
      >
        <Row
          leading={<IconTile icon={ArrowRightLeft} accent="teal" />}
          title="A request for exchange rates"
          subtitle={describeRateRequest(sourceName, isRefreshEnabled)}
        />
        <Row
          leading={<IconTile icon={Wifi} accent="blue" />}
          title="Sync with devices you pair"
          subtitle="Encrypted, directly over your Wi-Fi."
        />
        <Row
          leading={<IconTile icon={Share} accent="purple" />}
          title="What you send or save"
          subtitle="Backups and shared records are encrypted. Exports, printouts and files you save are not."
        />
        <Row
          leading={<IconTile icon={Store} accent="gold" />}
          title="Your purchase"
          subtitle="The app store handles it and sees nothing of your vault."
        />
      </Section>
      <Card>
        <Row
          leading={<IconTile icon={Scale} />}
          title="Licences"
          hasChevron
          onPress={() => navigation.navigate('Licences')}
        />
      </Card>
    </DetailScreen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  header: { alignItems: 'center', gap: spacing.xs, paddingBottom: spacing.sm },
}));
