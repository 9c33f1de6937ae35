import type { ComponentProps, ReactNode } from 'react';

import { Card } from './Card';
import { IconTile } from './IconTile';
import { Row } from './Row';

interface Benefit extends Pick<ComponentProps<typeof IconTile>, 'icon' | 'accent'> {
  title: string;
  subtitle: string;
}

/** The card that introduces a flow. */
export function BenefitList({ benefits }: { benefits: readonly Benefit[] }): ReactNode {
  return (
    <Card>
      {benefits.map(({ icon, accent, ...text }) => (
        <Row
          key={text.title}
          {...text}
          isTitleStrong
          leading={<IconTile icon={icon} accent={accent} />}
        />
      ))}
    </Card>
  );
}
