import FileInput from 'lucide-react-native/icons/file-input';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactNode } from 'react';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { IconTile } from '../../../components/IconTile';
import { Row } from '../../../components/Row';
import { DetailScreen } from '../../../components/screens/DetailScreen';
import { Section } from '../../../components/Section';
import { Sheet } from '../../../components/sheets/Sheet';
import { StatusHeader } from '../../../components/StatusHeader';
import { useSession } from '../../../state/hooks';
import { useAppNavigation } from '../../../state/navigation';
import { useOpenProfile, usePermission } from '../../../state/vaultHooks';
import { SOURCE_GUIDES, type SourceGuide } from './sources';
import { StepFooter } from './StepFooter';
import type { ImportFlow } from './useImportFlow';

function SourceRow({ guide }: { guide: SourceGuide }): ReactNode {
  const { title, subtitle, icon, accent, tips } = guide;
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Row
        leading={<IconTile icon={icon} accent={accent} />}
        title={title}
        subtitle={subtitle}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={title}
        message="Save a CSV file there, then choose it here."
      >
        <Card>
          {tips.map((tip) => (
            <Row key={tip.title} title={tip.title} subtitle={tip.text} />
          ))}
        </Card>
        <Button label="Close" variant="tonal" onPress={() => setIsOpen(false)} />
      </Sheet>
    </>
  );
}

export function StartStep({ flow }: { flow: ImportFlow }): ReactNode {
  const navigation = useAppNavigation();
  const { vault } = useSession();
  const profile = useOpenProfile();
  const canEdit = usePermission('canEdit');

  if (!canEdit) {
    return (
      <DetailScreen title="Import" onBack={navigation.goBack}>
        <EmptyState
          icon={Lock}
          title="Records can’t be added here"
          message={
            vault.isReadOnly
              ? 'Kinfolio is read-only on this device. Import on another of your devices.'
              : 'This profile isn’t allowed to edit. Ask the vault’s owner.'
          }
        />
      </DetailScreen>
    );
  }

  return (
    <DetailScreen
      title="Import"
      subtitle={`Into ${profile.name}’s records`}
      onBack={navigation.goBack}
      footer={
        <StepFooter flow={flow}>
          <Button label="Choose a CSV file" icon={FolderOpen} onPress={flow.chooseFile} />
        </StepFooter>
      }
    >
      <Card>
        <StatusHeader
          icon={FileInput}
          tone="brand"
          title="Bring in what you already have"
          message="The file is read on this device, and you review everything before it’s added."
        />
      </Card>
      <Section label="How to get the file" footer="A CSV that Kinfolio exported works too.">
        {SOURCE_GUIDES.map((guide) => (
          <SourceRow key={guide.title} guide={guide} />
        ))}
      </Section>
    </DetailScreen>
  );
}
