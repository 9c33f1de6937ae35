import type { ReactNode } from 'react';

import { Card } from '../../components/Card';
import { ProgressBar } from '../../components/ProgressBar';
import { Row } from '../../components/Row';

export interface Progress {
  label: string;
  fraction: number;
}

/** Takes the place of a screen's main button while its work runs. */
export function TaskProgress({ label, fraction }: Progress): ReactNode {
  return (
    <Card>
      <Row title={label} trailingSubtext={`${Math.round(fraction * 100)}%`}>
        <ProgressBar fraction={fraction} accessibilityLabel={label} />
      </Row>
    </Card>
  );
}
