import { useMemo } from 'react';

import { listSafetyChecks } from '../../core/safety/safetyChecks';
import { readSafetyFacts, type SafetyFacts } from '../../core/safety/safetyFacts';
import { useSession } from '../../state/hooks';
import { useNow } from '../../state/useNow';
import type { Query } from '../../state/useQuery';
import { useVaultQuery } from '../../state/vaultHooks';
import { describeCheck, type SafetyStep } from './safetySteps';

export interface SafetyStatus {
  facts: SafetyFacts;
  steps: SafetyStep[];
}

export function useSafetySteps(): Query<SafetyStatus> {
  const { isOwner } = useSession();
  const nowMs = useNow();
  const query = useVaultQuery(readSafetyFacts);
  const facts = query.data;
  const data = useMemo(
    () =>
      facts && {
        facts,
        steps: listSafetyChecks(facts, nowMs).map((check) => describeCheck(check, facts, isOwner)),
      },
    [facts, nowMs, isOwner],
  );
  return { ...query, data };
}
