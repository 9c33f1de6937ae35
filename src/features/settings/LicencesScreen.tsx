import { useState, type ReactNode } from 'react';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Row } from '../../components/Row';
import { CardList } from '../../components/screens/CardList';
import { DetailScreen } from '../../components/screens/DetailScreen';
import { Sheet } from '../../components/sheets/Sheet';
import { Text } from '../../components/Text';
import { useAppNavigation } from '../../state/navigation';
import { listLicences, unwrapLicenceText, type Licence } from './licences';

export function LicencesScreen(): ReactNode {
  const navigation = useAppNavigation();
  const [licences] = useState(listLicences);
  const [openLicence, setOpenLicence] = useState<Licence | null>(null);

  return (
    <>
      <DetailScreen
        title="Licences"
        subtitle="Kinfolio is built on the work of these projects."
        backLabel="About"
        onBack={navigation.goBack}
        list={
          <CardList
            items={licences}
            getKey={(licence) => String(licences.indexOf(licence))}
            getSectionLabel={({ kind }) => (kind === 'font' ? 'Fonts' : 'Libraries')}
            renderRow={(licence) => (
              <Row
                title={licence.name}
                subtitle={licence.identifier}
                hasChevron
                onPress={() => setOpenLicence(licence)}
              />
            )}
          />
        }
      />
      <Sheet
        isOpen={openLicence !== null}
        onClose={() => setOpenLicence(null)}
        title={openLicence?.name ?? ''}
        message={openLicence?.identifier}
      >
        <Card isPadded>
          <Text variant="secondary" color="textBody">
            {unwrapLicenceText(openLicence?.text ?? 'This package includes no licence text.')}
          </Text>
        </Card>
        <Button label="Done" onPress={() => setOpenLicence(null)} />
      </Sheet>
    </>
  );
}
