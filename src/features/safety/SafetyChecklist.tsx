import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';

import { Card } from '../../components/Card';
import { useLocale } from '../../components/componentContext';
import { StatusHeader } from '../../components/StatusHeader';
import { toCalendarDate } from '../../core/schedule/calendarDate';
import { formatShortDate, formatTimeAgo } from '../../core/schedule/formatDate';
import { useSession } from '../../state/hooks';
import { navigateToTarget, useAppNavigation } from '../../state/navigation';
import { useNow, useToday } from '../../state/useNow';
import { describeStepCount, describeUncopiedChanges, type SafetyStep } from './safetySteps';
import { StepRow } from './StepRow';
import type { SafetyStatus } from './useSafetySteps';

function SafetyAnswer({ facts, steps }: SafetyStatus): ReactNode {
  const locale = useLocale();
  const today = useToday();
  const missingSteps = steps.filter(({ check }) => check.problem !== null);
  if (missingSteps.length === 0 && facts.recoveryTest) {
    const date = formatShortDate(toCalendarDate(facts.recoveryTest.testedAt), locale, today);
    return (
      <StatusHeader
        icon={ShieldCheck}
        tone="success"
        title="Yes, they could"
        message={`Your code opened a backup on ${date}.`}
      />
    );
  }
  const isOnlyTestMissing = missingSteps.every(({ check }) => check.id === 'recoveryTest');
  return (
    <StatusHeader
      icon={ShieldAlert}
      tone="warning"
      title={isOnlyTestMissing ? 'Probably, but it’s untested' : 'Not yet'}
      message={`${describeStepCount(steps)}.`}
    />
  );
}

export function SafetyChecklist({ facts, steps }: SafetyStatus): ReactNode {
  const navigation = useAppNavigation();
  const locale = useLocale();
  const nowMs = useNow();
  const { isOwner } = useSession();

  function formatPassedAt({ check }: SafetyStep): string | undefined {
    if (check.problem !== null) return undefined;
    if (check.id === 'backup' || check.id === 'offDevice') {
      const text = formatTimeAgo(check.passedAt, nowMs);
      return text.charAt(0).toUpperCase() + text.slice(1);
    }
    return formatShortDate(toCalendarDate(check.passedAt), locale, toCalendarDate(nowMs));
  }

  function renderStep(step: SafetyStep): ReactNode {
    const { check, title, note, route } = step;
    const notes = [note, check.id === 'offDevice' && describeUncopiedChanges(facts, isOwner)];
    return (
      <StepRow
        key={check.id}
        title={title}
        isDone={check.problem === null}
        note={notes.filter(Boolean).join('\n')}
        trailingSubtext={formatPassedAt(step)}
        onPress={route ? () => navigateToTarget(navigation, route) : undefined}
      />
    );
  }

  return (
    <Card>
      <SafetyAnswer facts={facts} steps={steps} />
      {steps.map(renderStep)}
    </Card>
  );
}
