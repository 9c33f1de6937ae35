import type { ReactNode } from 'react';

import { ProgressBar } from '../../components/ProgressBar';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { FREE_LIMITS } from '../../core/profiles/freeLimits';
import type { PurchaseStatus } from '../../state/usePurchaseStatus';

function UsageRow(props: { title: string; count: number; limit: number }): ReactNode {
  const { title, count, limit } = props;
  // A restore or sync can bring more than the limit.
  const usage = count > limit ? `${count}, limit ${limit}` : `${count} of ${limit}`;
  return (
    <Row title={title} trailingText={usage} aria-label={`${title}, ${usage}`}>
      <ProgressBar
        fraction={count / limit}
        accessibilityLabel={`Free ${title.toLowerCase()} used`}
        color={count >= limit ? 'warning' : 'brand'}
      />
    </Row>
  );
}

export function FreeUsageSection({ status }: { status: PurchaseStatus }): ReactNode {
  return (
    <Section
      label="Your free version"
      footer="Limits apply only to adding more. Reading, editing, backups, exports and the Emergency Kit are always free."
    >
      <UsageRow title="Records" count={status.recordCount} limit={FREE_LIMITS.records} />
      <UsageRow title="Profiles" count={status.profileCount} limit={FREE_LIMITS.profiles} />
    </Section>
  );
}
